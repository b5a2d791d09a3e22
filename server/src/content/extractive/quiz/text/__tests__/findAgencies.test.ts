import { describe, expect, it } from 'vitest';
import { findFullNames } from '../../../terms/abbreviations.ts';
import { findAgencies } from '../findAgencies.ts';

describe('findAgencies', () => {
  it.each([
    ['Ask the Harbor Safety Board (HSB).', ['HSB']],
    ['Ask the FBI.', ['FBI']],
    ['Compare each annual percentage rate (APR).', []],
  ])('finds the agencies in "%s"', (text, expected) => {
    expect(findAgencies(text, new Map(findFullNames(text)))).toEqual(expected);
  });
});
