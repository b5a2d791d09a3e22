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

  it('takes only alternatives that echo the prompt as much as the answer does', () => {
    const proposal = createProposal({
      prompt: 'The ____ signs each safety report.',
      correctOption: 'safety officer',
      listAlternatives: () => ['site foreman', 'safety engineer'],
    });

    expect(chooseDistractors(proposal, document)).toEqual(['safety engineer']);
  });

  it('keeps an opposite term whose definition has nearly the same words', () => {
    const proposal = createProposal({
      prompt: '____ are debts that have collateral.',
      correctOption: 'Secured loans',
      listAlternatives: () => ['unsecured loans'],
    });

    const distractors = chooseDistractors(
      proposal,
      indexTexts(['Unsecured loans are debts that lack collateral.']),
    );

    expect(distractors).toEqual(['unsecured loans']);
  });
});
