import { describe, expect, it } from 'vitest';
import { createTestSentence } from '../../__tests__/fixtures.ts';
import { proposeFullNames } from '../fullNameQuestions.ts';

describe('proposeFullNames', () => {
  it('asks what an abbreviation stands for', () => {
    expect(proposeFullNames(createTestSentence('Compare each annual percentage rate (APR).'))).toMatchObject([
      { prompt: 'What does APR stand for?', correctOption: 'annual percentage rate' },
    ]);
  });

  it.each([
    [
      'annual percentage rate (APR)',
      ['advanced percentage rate', 'annual performance rate', 'advanced performance rate'],
    ],
    ['stroke volume (SV)', ['system volume', 'stroke value', 'system value']],
    ['red tag sale (RTS)', []],
  ])('varies two words of "%s" and keeps their initials', (name, expected) => {
    const [proposal] = proposeFullNames(createTestSentence(`Compare each ${name}.`));

    expect(proposal?.listAlternatives()).toEqual(expected);
  });
});
