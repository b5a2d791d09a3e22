import { describe, expect, it } from 'vitest';
import { measureQuizFigures } from '../quizFigures.ts';

const question = { conceptName: '', prompt: '', explanation: '', blockIndexes: [0], turnIndex: 0 };
const questions = [
  { ...question, technique: 'definition', correctOption: 'Easement', distractors: ['Lien', 'Deed', 'Title'] },
  { ...question, technique: 'quantity', correctOption: '20', distractors: ['10', '30', '40'] },
];

describe('measureQuizFigures', () => {
  it.each([
    'Always the longest option scores: 62.5%',
    'Always the shortest option scores: 12.5%',
    'Always the lowest, second, third or highest number scores: 0.0%, 100.0%, 0.0%, 0.0%',
    'Questions by technique: definition 1, quantity 1',
  ])('reports "%s"', (line) => {
    expect(measureQuizFigures(questions)).toContain(line);
  });
});
