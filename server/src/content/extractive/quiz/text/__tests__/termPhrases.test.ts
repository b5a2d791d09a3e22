import { describe, expect, it } from 'vitest';
import { findTermPhrases, isDefined, isWholePhrase } from '../termPhrases.ts';

function listTexts(sentence: string, test: typeof isDefined) {
  return findTermPhrases(sentence)
    .filter((phrase) => test(sentence, phrase))
    .map(({ text }) => text);
}

describe('findTermPhrases', () => {
  it.each([
    ['It is known as the bill of lading.', ['bill of lading']],
    ['A letter of credit is costly.', ['letter of credit']],
    ['It is in the hold of the ship.', ['hold', 'ship']],
  ])('finds the terms of "%s"', (sentence, expected) => {
    expect(findTermPhrases(sentence).map(({ text }) => text)).toEqual(expected);
  });
});

describe('isDefined', () => {
  it.each([
    ['Bulkheads are walls that divide a hull.', ['Bulkheads']],
    ['The wall is called a bulkhead.', ['bulkhead']],
    ['Bulkheads are painted.', []],
  ])('selects the defined terms of "%s"', (sentence, expected) => {
    expect(listTexts(sentence, isDefined)).toEqual(expected);
  });
});

describe('isWholePhrase', () => {
  it.each([
    ['It is in the ship.', ['ship']],
    ['It is a pair of gloves.', []],
    ['It is a fairly large ship.', []],
  ])('selects the whole phrases of "%s"', (sentence, expected) => {
    expect(listTexts(sentence, isWholePhrase)).toEqual(expected);
  });
});
