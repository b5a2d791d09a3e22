import { describe, expect, it } from 'vitest';
import { findAgencies, findFullNames } from '../abbreviations.ts';

describe('findFullNames', () => {
  it.each([
    ['Compare each annual percentage rate (APR) first.', [['APR', 'annual percentage rate']]],
    ['It has a high return on investment (ROI).', [['ROI', 'return on investment']]],
    ['Ask the Bureau of Land Management (BLM).', [['BLM', 'Bureau of Land Management']]],
    ['Give the drug twice a day (BID).', []],
  ])('finds the full names in "%s"', (text, expected) => {
    expect(findFullNames(text)).toEqual(expected);
  });
});

describe('findAgencies', () => {
  it.each([
    ['Ask the Harbor Safety Board (HSB).', ['HSB']],
    ['Ask the FBI.', ['FBI']],
    ['Compare each annual percentage rate (APR).', []],
  ])('finds the agencies in "%s"', (text, expected) => {
    expect(findAgencies(text, new Map(findFullNames(text)))).toEqual(expected);
  });
});
