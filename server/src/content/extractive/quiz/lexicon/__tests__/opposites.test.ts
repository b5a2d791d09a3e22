import { describe, expect, it } from 'vitest';
import { areOpposedTerms } from '../opposites.ts';

describe('areOpposedTerms', () => {
  it.each([
    ['secured loan', 'unsecured loan', true],
    ['air-cooled engine', 'water-cooled engine', true],
    ['acute pain', 'chronic pain', true],
    ['acute pain', 'chronic cough', false],
    ['non-sterile gauze', 'nonsterile gauze', false],
    ['secured loan', 'personal loan', false],
  ])('compares "%s" with "%s"', (term, otherTerm, expected) => {
    expect(areOpposedTerms(term, otherTerm)).toBe(expected);
  });
});
