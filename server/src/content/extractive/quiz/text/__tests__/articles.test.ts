import { describe, expect, it } from 'vitest';
import { chooseIndefiniteArticle } from '../articles.ts';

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
