import { describe, expect, it } from 'vitest';
import { shuffleOptions } from '../shuffleOptions.ts';

const question = {
  conceptName: 'Heparin antidote',
  prompt: 'What reverses heparin?',
  correctOption: 'Protamine',
  distractors: ['Atropine', 'Flumazenil', 'Naloxone'],
  explanation: 'Protamine reverses heparin.',
  blockIndexes: [0],
  turnIndex: 0,
};

describe('shuffleOptions', () => {
  it('returns each option once', () => {
    const { options } = shuffleOptions(question);

    expect(options.toSorted()).toEqual(['Atropine', 'Flumazenil', 'Naloxone', 'Protamine']);
  });

  it('points correctIndex at the correct option', () => {
    const { options, correctIndex } = shuffleOptions(question);

    expect(options[correctIndex]).toBe('Protamine');
  });

  it('puts the correct option at every index over 200 shuffles', () => {
    const correctIndexes = Array.from({ length: 200 }, () => shuffleOptions(question).correctIndex);

    expect(new Set(correctIndexes)).toEqual(new Set([0, 1, 2, 3]));
  });
});
