import { describe, expect, it } from 'vitest';
import { createTestSentence, indexTexts } from '../../__tests__/fixtures.ts';
import { proposeSingleBlanks } from '../blankQuestions.ts';

function proposeFirstBlank(text: string, precedingText = '') {
  return proposeSingleBlanks({ ...createTestSentence(text), precedingText }, indexTexts([]))[0];
}

describe('proposeSingleBlanks', () => {
  it.each([
    ['The limit is 50 knots (58 mph) at sea.', 'The limit is ____ knots at sea.'],
    ['A disk holds 8TB.', 'A disk holds ____ TB.'],
    ['Keep 20 feet ahead and 20 feet behind.', 'Keep ____ feet ahead and ____ feet behind.'],
  ])('words the prompt for "%s"', (text, expected) => {
    expect(proposeFirstBlank(text)?.prompt).toBe(expected);
  });

  it('keeps the sentence that a pronoun refers to', () => {
    expect(proposeFirstBlank('It lasts 3 years.', 'A permit is needed.')?.prompt).toBe(
      'A permit is needed. It lasts ____.',
    );
  });

  it.each([
    ['A mooring permit lasts 3 years.', 'Mooring permit: 3 years'],
    ['Morphine is held when the respiratory rate is below 12.', 'Morphine: respiratory rate'],
    ['Bile is made in the liver.', 'Bile: liver'],
  ])('names the concept of "%s"', (text, expected) => {
    expect(proposeFirstBlank(text)?.conceptName).toBe(expected);
  });
});
