import { describe, expect, it } from 'vitest';
import { composeQuestion } from '../composeQuestion.ts';
import { createProposal } from './fixtures.ts';

describe('composeQuestion', () => {
  it('moves an article that fits only some options into them', () => {
    const proposal = createProposal({ prompt: 'An ____ grants a right of way.', correctOption: 'easement' });

    expect(composeQuestion(proposal, ['lien', 'deed', 'option'], [])).toMatchObject({
      prompt: '____ grants a right of way.',
      correctOption: 'An easement',
      distractors: ['A lien', 'A deed', 'An option'],
    });
  });

  it('words a hidden label as a question', () => {
    const proposal = createProposal({ prompt: '____: Grants a right of way.', correctOption: 'Easement' });

    expect(composeQuestion(proposal, ['Lien', 'Deed', 'Option'], []).prompt).toBe(
      'Which term fits this description: “Grants a right of way”?',
    );
  });

  it('names the next topic out when the innermost one is the answer', () => {
    const question = composeQuestion(
      createProposal(),
      ['Naloxone', 'Atropine', 'Glucagon'],
      ['Protamine', 'Antidotes'],
    );

    expect(question.prompt).toBe('Antidotes: What reverses heparin?');
  });

  it.each([
    ['Protamine reverses heparin.', 'Surgery', 'Protamine reverses heparin.'],
    ['Protamine reverses heparin.', 'Adults', 'Adults: Protamine reverses heparin.'],
    ['Give protamine slowly.', 'Surgery', 'Surgery: Give protamine slowly.'],
  ])('scopes the explanation "%s" under "%s"', (explanation, topic, expected) => {
    const question = composeQuestion(
      createProposal({ explanation }),
      ['Naloxone', 'Atropine', 'Glucagon'],
      [topic],
    );

    expect(question.explanation).toBe(expected);
  });

  it('gives no topic to an explanation that starts with the answer as its label', () => {
    const explanation = 'Rx: a written order for a drug.';
    const proposal = createProposal({ prompt: '____: a written order for a drug.', explanation });

    expect(composeQuestion(proposal, ['Dx', 'Hx', 'Tx'], ['Surgery']).explanation).toBe(explanation);
  });

  it('gives every name title case when one has it', () => {
    const proposal = createProposal({ technique: 'definition', correctOption: 'Gate Valve' });

    const { distractors } = composeQuestion(proposal, ['ball valve', 'point of entry', 'tap'], []);

    expect(distractors).toEqual(['Ball Valve', 'Point of Entry', 'Tap']);
  });
});
