import { describe, expect, it } from 'vitest';
import { chooseDistractors } from '../chooseDistractors.ts';
import { createProposal, indexTexts } from './fixtures.ts';

const document = indexTexts(['Bronze resists salt water too.']);

describe('chooseDistractors', () => {
  it.each([
    ['overlaps the answer', 'naval brass'],
    ['is named in the prompt', 'salt'],
    ['is much longer than the answer', 'cold-rolled galvanized steel'],
    ['the document shows to be true', 'bronze'],
  ])('passes over an alternative that %s', (_, alternative) => {
    const proposal = createProposal({
      prompt: '____ resists salt water.',
      correctOption: 'brass',
      listAlternatives: () => [alternative, 'iron', 'zinc', 'tin', 'silver'],
    });

    expect(chooseDistractors(proposal, document)).toEqual(['iron', 'zinc', 'tin']);
  });
});
