import { describe, expect, it } from 'vitest';
import { findEnumerations } from '../enumerations.ts';

describe('findEnumerations', () => {
  it.each([
    ['It is held by adhesives, magnets, or cables.', [['adhesives', 'magnets', 'cables']]],
    ['It is held by fasteners (e.g., adhesives, magnets).', [['adhesives', 'magnets']]],
    ['After surgery, patients are tired.', []],
  ])('finds the series in "%s"', (sentence, expected) => {
    expect(findEnumerations(sentence)).toEqual(expected);
  });
});
