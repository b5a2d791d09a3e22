import { describe, expect, it } from 'vitest';
import { selectQuestions } from '../selectQuestions.ts';
import type { Candidate } from '../types.ts';
import { createQuestion, createStatement } from './fixtures.ts';

function createCandidate(explanation: string, correctOption: string, score: number): Candidate {
  const prompt = explanation.replace(correctOption, '____');
  return {
    score,
    question: createQuestion({ fact: createStatement(explanation), prompt, correctOption, explanation }),
  };
}

function selectAnswers(candidates: Candidate[]) {
  const lessonFacts = candidates.map(({ question }) => question.fact);
  return selectQuestions(candidates, lessonFacts).map(({ correctOption }) => correctOption);
}

const candidates = [
  createCandidate('Oak makes barrels.', 'Oak', 60),
  createCandidate('Ash absorbs shock.', 'Ash', 70),
  createCandidate('Cedar repels moths.', 'Cedar', 80),
  createCandidate('Teak resists rot.', 'Teak', 100),
];

describe('selectQuestions', () => {
  it('returns the four best in the order of the lesson', () => {
    const answers = selectAnswers([createCandidate('Pine grows fast.', 'Pine', 10), ...candidates]);

    expect(answers).toEqual(['Oak', 'Ash', 'Cedar', 'Teak']);
  });

  it.each([
    [
      'shows the answer to a better one',
      createCandidate('Teak resists rot, so it suits decks.', 'decks', 90),
    ],
    ['has the same answer as a better one', createCandidate('Teak blunts saws.', 'Teak', 90)],
  ])('passes over a question that %s', (_, candidate) => {
    expect(selectAnswers([...candidates, candidate])).toEqual(['Oak', 'Ash', 'Cedar', 'Teak']);
  });
});
