import { describe, expect, it } from 'vitest';
import { calculateCoverage, createPhraseKey, listRoots } from '../stems.ts';

describe('createPhraseKey', () => {
  it.each([
    ['The Anchors', 'anchor', true],
    ['matrices', 'matrix', true],
    ['semi-rigid hull', 'semirigid hull', true],
    ['anchor chain', 'anchor', false],
  ])('matches %j with %j: %j', (text, otherText, expected) => {
    expect(createPhraseKey(text) === createPhraseKey(otherText)).toBe(expected);
  });
});

describe('listRoots', () => {
  it.each([
    ['The inspector inspects.', ['inspe']],
    ['5 boats', ['boat']],
  ])('lists the roots of %j', (text, expected) => {
    expect(listRoots(text)).toEqual(expected);
  });
});

describe('calculateCoverage', () => {
  it.each([
    [['hull', 'mast'], ['hull', 'keel'], 0.5],
    [['hull', 'hull'], ['hull'], 1],
    [[], ['hull'], 0],
  ])('covers %j with %j: %j', (stems, otherStems, expected) => {
    expect(calculateCoverage(stems, otherStems)).toBe(expected);
  });
});
