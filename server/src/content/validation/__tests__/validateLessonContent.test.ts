import { describe, expect, it } from 'vitest';
import { createLessonContent, SAMPLE_LESSON_REQUEST } from '../../../../test/mocks/sampleLesson.ts';
import type { DraftQuestion, ScriptTurn } from '../../types.ts';
import { validateLessonContent } from '../validateLessonContent.ts';

describe('validateLessonContent', () => {
  it.each<[string, Partial<ScriptTurn>]>([
    ['a quantity from the cited block', { text: 'Start with 0.5 mg.' }],
    ['a number from the heading above', { text: 'Adults over 65 start with 0.5 mg.' }],
    ['quantities from two cited blocks', { text: 'Give 0.5 mg above 60 bpm.', blockIndexes: [1, 2] }],
    ['framing with no citation', { role: 'framing', text: 'This is lesson 1.', blockIndexes: [] }],
  ])('accepts %s', (_name, turn) => {
    expect(() => validateLessonContent(createLessonContent({ turn }), SAMPLE_LESSON_REQUEST)).not.toThrow();
  });

  it.each<[Partial<ScriptTurn>, string]>([
    [
      { text: 'The starting dose is 5 mg.' },
      'turns[1]: the quantity at index 0 does not occur in blocks [1]',
    ],
    [
      { role: 'recap', text: 'Hold below 60.' },
      'turns[1]: the quantity at index 0 does not occur in blocks [1]',
    ],
    [{ text: 'Give it with food.', blockIndexes: [] }, 'turns[1]: blockIndexes is empty'],
    [{ text: 'Keep it cold.', blockIndexes: [4] }, "turns[1]: block 4 is outside the lesson's blocks 0 to 2"],
    [{ blockIndexes: [1, 4] }, 'turns[1]: block 4 is neither in the lesson nor before it'],
    [{ text: ' ' }, 'turns[1]: text is empty'],
  ])('rejects the turn %j with a message that holds no document text', (turn, message) => {
    expect(() => validateLessonContent(createLessonContent({ turn }), SAMPLE_LESSON_REQUEST)).toThrow(
      expect.objectContaining({ message }),
    );
  });

  it.each<[Partial<DraftQuestion>, string]>([
    [{ correctOption: '0.25 mg' }, 'questions[0].correctOption: the quantity'],
    [{ explanation: 'It starts at 0.5 g.' }, 'questions[0].explanation: the quantity'],
    [{ prompt: 'What is the dose over 75?' }, 'questions[0].prompt: the quantity'],
    [{ prompt: 'Start with ____ g.', correctOption: '0.5' }, 'questions[0].prompt: the quantity'],
    [{ blockIndexes: [] }, 'questions[0]: blockIndexes is empty'],
    [{ distractors: ['0.5 MG', '5 mg', '50 mg'] }, 'questions[0]: expected exactly 4 distinct options'],
    [{ distractors: ['5 mg', '50 mg'] }, 'questions[0]: expected exactly 4 distinct options'],
    [{ turnIndex: 4 }, 'questions[0]: turnIndex 4 is outside turns 0 to 3'],
    [{ conceptName: 'first dose' }, 'questions: expected 4 distinct concept names, received 3'],
  ])('rejects the question %j', (question, message) => {
    expect(() => validateLessonContent(createLessonContent({ question }), SAMPLE_LESSON_REQUEST)).toThrow(
      message,
    );
  });

  it('rejects a quiz of three questions', () => {
    const { turns, questions } = createLessonContent();

    expect(() =>
      validateLessonContent({ turns, questions: questions.slice(1) }, SAMPLE_LESSON_REQUEST),
    ).toThrow('questions: expected 4 questions, received 3');
  });
});
