import { describe, expect, it } from 'vitest';
import { areOpposites } from '../opposites.ts';

describe('areOpposites', () => {
  it.each([
    ['secured', 'unsecured', true],
    ['air-cooled', 'water-cooled', true],
    ['acute', 'chronic', true],
    ['non-sterile', 'nonsterile', false],
    ['secured', 'personal', false],
  ])('compares "%s" with "%s"', (word, otherWord, expected) => {
    expect(areOpposites(word, otherWord)).toBe(expected);
  });
});
