import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { indexDocument } from '../indexDocument.ts';
import { scoreOptions } from '../scoreOptions.ts';
import { createQuestion, createStatement, indexTexts } from './fixtures.ts';

const question = createQuestion({
  prompt: 'What drives wooden pegs without denting?',
  correctOption: 'A mallet',
  distractors: ['A chisel', 'A lathe', 'A trowel'],
});
const LIST_TEXT = 'Buy a chisel, a mallet, a lathe, and a trowel.';

describe('scoreOptions', () => {
  it.each([
    ['a neutral document', ['Glue dries.'], 0],
    ['a document that opens with the answer', ['A mallet is wooden.'], -22],
    ['a document that keeps naming the answer', range(15).map(() => 'Use a mallet.'), -32],
    ['a document that made the statement before', ['Drive wooden pegs with a mallet.'], -30],
  ])('scores the options in %s', (_, texts, expected) => {
    expect(scoreOptions(question, indexTexts([...texts, LIST_TEXT]))).toBeCloseTo(expected);
  });

  it.each([
    ['rule', -80],
    ['statement', 0],
  ] as const)('scores a dated figure among facts of kind %s', (kind, expected) => {
    const fact = createStatement('By 2010, the yard had built 40 boats.');
    const document = indexDocument([{ ...createStatement('Hulls are sealed.'), kind }], []);

    expect(scoreOptions(createQuestion({ technique: 'quantity', fact }), document)).toBe(expected);
  });

  it('penalizes distractors that the document does not contrast with the answer', () => {
    expect(scoreOptions(question, indexTexts(['Oil the chisel.', 'Oil the lathe.', 'Oil the trowel.']))).toBe(
      -52,
    );
  });
});
