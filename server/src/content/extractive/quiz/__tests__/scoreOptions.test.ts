import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { scoreOptions } from '../scoreOptions.ts';
import { createQuestion, indexTexts } from './fixtures.ts';

const question = createQuestion({
  prompt: 'What drives wooden pegs without denting?',
  correctOption: 'A mallet',
  distractors: ['A chisel', 'A lathe', 'A clamp'],
});

describe('scoreOptions', () => {
  it.each([
    ['a neutral document', ['Glue dries.'], 0],
    ['a document that opens with the answer', ['A mallet is wooden.'], -22],
    ['a document that keeps naming the answer', range(16).map(() => 'Buy a mallet.'), -24],
    ['a document that keeps using the words of the prompt', range(5).map(() => 'Drive wooden pegs.'), -10],
  ])('scores the options in %s', (_, texts, expected) => {
    expect(scoreOptions(question, indexTexts(texts))).toBeCloseTo(expected);
  });

  it('penalizes distractors of another kind', () => {
    const distractors = ['Honesty', 'Tinnitus', 'A decade'];

    expect(scoreOptions({ ...question, distractors }, indexTexts([]))).toBe(-20);
  });
});
