import { describe, expect, it } from 'vitest';
import { createTestSentence, indexTexts } from '../../__tests__/fixtures.ts';
import { proposeSubjectQuestion } from '../subjectQuestions.ts';

const document = indexTexts(['Inflation erodes savings.', 'A chisel is used for joints.']);

describe('proposeSubjectQuestion', () => {
  it.each([
    ['A rasp removes wood quickly.', 'What removes wood quickly?'],
    ['Clamps apply steady pressure.', 'What applies steady pressure?'],
    ['After the work, the inspector must sign the form.', 'After the work, who must sign the form?'],
    ['Ada Lovelace wrote the first program.', '____ wrote the first program.'],
  ])('asks for the subject of "%s"', (text, expected) => {
    expect(proposeSubjectQuestion(createTestSentence(text), document)[0]?.prompt).toBe(expected);
  });

  it.each([
    'It removes wood quickly.',
    'Other tools remove wood quickly.',
    'A rasp is coarse, so it leaves marks.',
    'Remove the wood quickly.',
  ])('skips "%s"', (text) => {
    expect(proposeSubjectQuestion(createTestSentence(text), document)).toEqual([]);
  });

  it('offers first a subject of the same kind', () => {
    const [proposal] = proposeSubjectQuestion(createTestSentence('A mallet is used for pegs.'), document);

    expect(proposal?.listAlternatives()[0]).toBe('A chisel');
  });
});
