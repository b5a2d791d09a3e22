import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { indexDocument } from '../indexDocument.ts';
import { scoreOptions } from '../scoreOptions.ts';
import { createQuestion, createStatement, indexTexts } from './fixtures.ts';

const question = createQuestion({
  prompt: 'What drives wooden pegs without denting?',
  correctOption: 'A mallet',
  distractors: ['A chisel', 'A lathe', 'A clamp'],
});
const DISTRACTOR_TEXTS = ['A chisel is a blade.', 'A lathe is a machine.', 'A clamp is a holder.'];

describe('scoreOptions', () => {
  it.each([
    ['a neutral document', ['Glue dries.'], 0],
    ['a document that opens with the answer', ['A mallet is wooden.'], -22],
    ['a document that keeps naming the answer', range(16).map(() => 'Buy a mallet.'), -24],
    ['a document that made the statement before', ['Drive wooden pegs with a mallet.'], -30],
    ['a document that lists the answer with a distractor', ['Buy a mallet or a chisel.'], 3],
  ])('scores the options in %s', (_, texts, expected) => {
    expect(scoreOptions(question, indexTexts([...texts, ...DISTRACTOR_TEXTS]))).toBeCloseTo(expected);
  });

  it.each([
    ['rule', -80],
    ['statement', 0],
  ] as const)('scores a dated figure among facts of kind %s', (kind, expected) => {
    const fact = createStatement('By 2010, the yard had built 40 boats.');
    const document = indexDocument([{ ...createStatement('Hulls are sealed.'), kind }], []);

    expect(scoreOptions(createQuestion({ technique: 'quantity', fact }), document)).toBe(expected);
  });

  it('penalizes distractors of another kind that the document does not teach', () => {
    const distractors = ['Honesty', 'Tinnitus', 'A decade'];

    expect(scoreOptions({ ...question, distractors }, indexTexts([]))).toBe(-78);
  });
});
