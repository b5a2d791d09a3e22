import { describe, expect, it } from 'vitest';
import { scoreProposal } from '../scoreProposal.ts';
import { createProposal } from './fixtures.ts';

describe('scoreProposal', () => {
  it.each([
    ['a plain statement', 'A loan lasts ____.', 80],
    ['a hypothetical case', 'Suppose a loan lasts ____.', 10],
    ['a restatement', 'A loan lasts a year, i.e. ____.', 25],
    ['a dated statistic', 'In 2009, loans lasted ____.', 55],
    ['a detail of a study', 'The survey ran for ____.', 60],
    ['a sentence that is cut off', 'A loan lasts ____ and.', 40],
  ])('scores %s', (_, prompt, expected) => {
    expect(scoreProposal(createProposal({ technique: 'quantity', prompt }))).toBe(expected);
  });

  it.each([
    ['says little', '____: full control.', 48],
    ['is specific', '____: full control over servers that one company owns and runs alone.', 78],
  ])('scores a prompt for a name that %s', (_, prompt, expected) => {
    expect(scoreProposal(createProposal({ technique: 'category', prompt }))).toBe(expected);
  });
});
