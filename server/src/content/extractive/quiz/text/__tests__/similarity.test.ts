import { describe, expect, it } from 'vitest';
import { scoreNameSimilarity } from '../similarity.ts';

describe('scoreNameSimilarity', () => {
  it.each([
    ['atenolol', 'warfarin', 'surgeon'],
    ['controlled airspace', 'uncontrolled airspace', 'busy airspace'],
    ['ELT', 'GPS', 'radio'],
  ])('finds %j more like %j than %j', (name, similarName, otherName) => {
    expect(scoreNameSimilarity(name, similarName)).toBeGreaterThan(scoreNameSimilarity(name, otherName));
  });
});
