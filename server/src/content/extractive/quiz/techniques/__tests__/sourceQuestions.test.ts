import { describe, expect, it } from 'vitest';
import type { KeyedQuestionFact } from '../../../facts/types.ts';
import { SCOPE } from '../../__tests__/fixtures.ts';
import { proposeSourceQuestion } from '../sourceQuestions.ts';

function createKeyedQuestion(prompt: string, answer: string, distractors: string[] = []): KeyedQuestionFact {
  return { ...SCOPE, kind: 'keyedQuestion', text: `${prompt} ${answer}.`, prompt, answer, distractors };
}

const documentFacts = [
  createKeyedQuestion('Why is a keel heavy?', 'To resist heeling'),
  createKeyedQuestion('Which part holds a boat in place?', 'The anchor'),
  createKeyedQuestion('What shows north?', 'The compass'),
];

describe('proposeSourceQuestion', () => {
  it.each([
    [
      'its own distractors',
      'The rudder',
      ['The keel', 'The mast', 'The boom'],
      ['The keel', 'The mast', 'The boom'],
    ],
    [
      'variants in place of "all of the above"',
      '2 kg',
      ['9 kg', 'All of the above'],
      ['9 kg', '3 kg', '4 kg', '5 kg'],
    ],
    [
      'the most closely related other answers',
      'The tiller',
      [],
      ['The anchor', 'The compass', 'To resist heeling'],
    ],
  ])('offers %s', (_, answer, distractors, expected) => {
    const fact = createKeyedQuestion('Which part steers a boat?', answer, distractors);

    expect(proposeSourceQuestion(fact, documentFacts)[0]?.listAlternatives()).toEqual(expected);
  });

  it('hides the number in a long answer', () => {
    const fact = createKeyedQuestion(
      'When is a hull inspected?',
      'Every 5 years and after each serious grounding',
    );

    expect(proposeSourceQuestion(fact, documentFacts)).toMatchObject([
      { prompt: 'When is a hull inspected? Every ____ and after each serious grounding.' },
    ]);
  });

  it.each([
    ['Which statement about a keel is true?', 'It is heavy'],
    ['Which speed has the lowest drag?', '5 knots'],
    ['What does a keel do?', 'Adds weight; resists drift'],
  ])('skips "%s" with the answer "%s"', (prompt, answer) => {
    expect(proposeSourceQuestion(createKeyedQuestion(prompt, answer), documentFacts)).toEqual([]);
  });
});
