import { describe, expect, it } from 'vitest';
import { isSynonymOf } from '../synonyms.ts';

describe('isSynonymOf', () => {
  it.each([
    ['risks', 'a hazard', true],
    ['upkeep', 'maintenance', true],
    ['alimony', 'maintenance', false],
    ['valve', 'pump', false],
    ['zorbit', 'zorbit', false],
  ])('compares "%s" with "%s"', (candidate, noun, expected) => {
    expect(isSynonymOf(candidate, noun)).toBe(expected);
  });
});
