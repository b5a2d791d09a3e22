import { describe, expect, it } from 'vitest';
import { splitClauses } from '../splitClauses.ts';

describe('splitClauses', () => {
  it.each([
    ['Yeast consumes sugar and produces gas.', ['Yeast consumes sugar.', 'Yeast produces gas.']],
    ['Oak is hard, while pine is soft.', ['Oak is hard.', 'Pine is soft.']],
    ['Salt kills yeast, which spoils dough.', ['Salt kills yeast.', 'Salt kills yeast, which spoils dough.']],
  ])('splits "%s"', (sentence, expected) => {
    expect(splitClauses(sentence)).toEqual(expected);
  });

  it.each([
    'Dough contains flour and water.',
    'If it is warm, yeast consumes sugar and produces gas.',
    'Bakers must not open the oven and remove the loaf.',
  ])('keeps "%s" whole', (sentence) => {
    expect(splitClauses(sentence)).toEqual([sentence]);
  });
});
