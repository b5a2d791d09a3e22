import { describe, expect, it } from 'vitest';
import { createTestSentence } from '../../__tests__/fixtures.ts';
import { createPhraseKey } from '../stems.ts';
import { indexTerms, isEstablishedTerm, isRole, isVagueTerm } from '../terms.ts';

const termsByKey = indexTerms(
  [
    'The harbor officer inspects the bulkheads.',
    'The harbor officer keeps a brief report.',
    'A worker paints the area.',
  ].map(createTestSentence),
  new Set(),
);

function getTerm(text: string) {
  const term = termsByKey.get(createPhraseKey(text));
  if (!term) throw new Error(`termsByKey lacks "${text}"`);
  return term;
}

describe('isEstablishedTerm', () => {
  it.each([
    ['bulkhead', true],
    ['harbor officer', true],
    ['brief report', false],
  ])('judges %j: %j', (text, expected) => {
    expect(isEstablishedTerm(getTerm(text))).toBe(expected);
  });
});

describe('isVagueTerm', () => {
  it.each([
    ['area', true],
    ['bulkhead', false],
  ])('judges %j: %j', (text, expected) => {
    expect(isVagueTerm(getTerm(text))).toBe(expected);
  });
});

describe('isRole', () => {
  it.each([
    ['harbor officer', true],
    ['worker', false],
    ['bulkhead', false],
  ])('judges %j: %j', (text, expected) => {
    expect(isRole(getTerm(text))).toBe(expected);
  });
});
