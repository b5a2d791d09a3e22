import { describe, expect, it } from 'vitest';
import { findFullNames, isAcronym } from '../abbreviations.ts';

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

describe('isAcronym', () => {
  it.each([
    ['ELT', true],
    ['ELTs', true],
    ['S3', true],
    ['Elt', false],
    ['A', false],
  ])('judges %j: %j', (text, expected) => {
    expect(isAcronym(text)).toBe(expected);
  });
});
