import { describe, expect, it } from 'vitest';
import { isEverydayWord, isPerson, listKinds } from '../nounKinds.ts';

describe('listKinds', () => {
  it.each([
    ['tinnitus', ['condition']],
    ['clopidogrel', ['drug']],
    ['steel forceps', ['object']],
    ['The arteries of the leg', ['bodyPart', 'object']],
    ['XYZ', []],
  ])('classifies "%s"', (phrase, expected) => {
    expect(listKinds(phrase)).toEqual(expected);
  });
});

describe('isPerson', () => {
  it.each([
    ['The external auditors', true],
    ['a nurse', true],
    ['a web server', false],
    ['beta blockers', false],
  ])('judges "%s"', (phrase, expected) => {
    expect(isPerson(phrase)).toBe(expected);
  });
});

describe('isEverydayWord', () => {
  it.each([
    ['Prices', true],
    ['escrow', false],
    ['market price', false],
  ])('judges "%s"', (text, expected) => {
    expect(isEverydayWord(text)).toBe(expected);
  });
});
