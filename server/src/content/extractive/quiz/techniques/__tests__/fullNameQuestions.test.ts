import { describe, expect, it } from 'vitest';
import { createTestSentence, indexTexts } from '../../__tests__/fixtures.ts';
import { proposeFullNames } from '../fullNameQuestions.ts';

const TEXT = 'Compare each annual percentage rate (APR).';

describe('proposeFullNames', () => {
  it('asks what an abbreviation stands for', () => {
    expect(proposeFullNames(createTestSentence(TEXT), indexTexts([TEXT]))).toMatchObject([
      { prompt: 'What does APR stand for?', correctOption: 'annual percentage rate' },
    ]);
  });

  it.each([
    ['keeps using', ['The APR includes fees.', 'A low APR saves money.'], 0],
    ['never uses again', [], -14],
  ])('scores an abbreviation that the document %s', (_, otherTexts, expected) => {
    const [proposal] = proposeFullNames(createTestSentence(TEXT), indexTexts([TEXT, ...otherTexts]));

    expect(proposal?.bonus).toBe(expected);
  });
});
