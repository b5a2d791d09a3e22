import { describe, expect, it } from 'vitest';
import { createTestSentence } from '../../__tests__/fixtures.ts';
import { findTimingBlanks } from '../timingBlanks.ts';

const documentSentences = [createTestSentence('Sand the wood before painting.')];

describe('findTimingBlanks', () => {
  it.each([
    ['Fit the handles after painting the door.', ['before', 'while', 'instead of']],
    ['Fit the handles after drilling the door.', []],
    ['Fit the handles 2 days after painting the door.', []],
    ['Wipe the door before and after painting.', []],
  ])('asks only for a timing that the document contrasts: "%s"', (sentence, expected) => {
    const blanks = findTimingBlanks(sentence, documentSentences);

    expect(blanks.flatMap((blank) => blank.listAlternatives())).toEqual(expected);
  });
});
