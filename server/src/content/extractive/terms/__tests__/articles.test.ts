import { describe, expect, it } from 'vitest';
import { chooseIndefiniteArticle, removeArticle } from '../articles.ts';

describe('chooseIndefiniteArticle', () => {
  it.each([
    ['easement', 'an'],
    ['lien', 'a'],
    ['user', 'a'],
    ['hour', 'an'],
    ['MRI', 'an'],
    ['UPS', 'a'],
    ['80', 'an'],
  ])('chooses the article for "%s"', (phrase, expected) => {
    expect(chooseIndefiniteArticle(phrase)).toBe(expected);
  });
});

describe('removeArticle', () => {
  it.each([
    ['The rudder', 'rudder'],
    ['an aileron', 'aileron'],
    ['Theory of flight', 'Theory of flight'],
  ])('shortens %j to %j', (text, expected) => {
    expect(removeArticle(text)).toBe(expected);
  });
});
