import { describe, expect, it } from 'vitest';
import { createTestSentence } from '../../__tests__/fixtures.ts';
import { findDesignationBlanks } from '../designationBlanks.ts';

const documentSentences = ['Partnerships file Form 1065.', 'Rule 144 covers resales.'].map(
  createTestSentence,
);

describe('findDesignationBlanks', () => {
  it.each([
    ['Charities file Form 990.', ['Form 1065']],
    ['Charities file Form 990 or a postcard.', []],
    ['Charities file a return (Form 990).', []],
  ])('offers the designations of the same kind for "%s"', (sentence, expected) => {
    const blanks = findDesignationBlanks(sentence, documentSentences);

    expect(blanks.flatMap((blank) => blank.listAlternatives())).toEqual(expected);
  });
});
