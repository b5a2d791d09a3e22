import { describe, expect, it } from 'vitest';
import { isDescriptiveWord, isVagueNoun } from '../genericWords.ts';

describe('isVagueNoun', () => {
  it.each([
    ['aspect', true],
    ['rudder', false],
  ])('judges %j: %j', (lemma, expected) => {
    expect(isVagueNoun(lemma)).toBe(expected);
  });
});

describe('isDescriptiveWord', () => {
  it.each([
    ['Typical', true],
    ['nautical', false],
  ])('judges %j: %j', (word, expected) => {
    expect(isDescriptiveWord(word)).toBe(expected);
  });
});
