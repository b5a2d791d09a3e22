import { describe, expect, it } from 'vitest';
import { announcesMissingList, isBareCitation, isTruncated } from '../completeness.ts';

describe('isTruncated', () => {
  it.each([
    ['Do not wear one gown for the', true],
    ['The mean is computed as follows.', true],
    ['Know what the drug is for.', false],
    ['Give vitamin A.', false],
  ])('%j gives %s', (text, expected) => {
    expect(isTruncated(text)).toBe(expected);
  });
});

describe('announcesMissingList', () => {
  it.each([
    ['Take the following steps for each patient.', true],
    ['Take the following drugs: aspirin and heparin.', false],
    ['The king died the following year.', false],
  ])('%j gives %s', (sentence, expected) => {
    expect(announcesMissingList(sentence)).toBe(expected);
  });
});

describe('isBareCitation', () => {
  it.each([
    ['A lease must meet the requirements of § 12.3(a).', true],
    ['Sales are prohibited unless the seller meets the requirements of § 12.3.', false],
    ['Sample forms are provided in ISO 9001.', true],
    ['Under § 12.3, a lease must be in writing.', false],
  ])('finds whether %j only cites a rule: %s', (statement, expected) => {
    expect(isBareCitation(statement)).toBe(expected);
  });
});
