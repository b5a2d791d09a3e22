import { buildLessonDetail, buildQuestion } from '@test/builders';
import { buildReviewCard } from '@test/studyBuilders';

import { getResultsByLesson, orderPracticeLessons, selectPracticeQuestions } from '../practiceTest';

/** With equal draws, only the weights decide. */
const drawConstant = () => 0.5;

function buildQuestions(lessonCount: number) {
  return Array.from(
    { length: lessonCount },
    (_lesson, index) => buildLessonDetail({ index }).questions,
  ).flat();
}

function createRandomSequence(values: number[]) {
  return () => values.shift() ?? 0.5;
}

describe('selectPracticeQuestions', () => {
  it.each([
    [0, 0],
    [4, 1],
    [20, 5],
    [20, 10],
  ])('selects %i different questions from %i lessons', (expected, lessonCount) => {
    const questions = selectPracticeQuestions(buildQuestions(lessonCount), [], Math.random);

    expect(new Set(questions.map(({ id }) => id)).size).toBe(expected);
  });

  it('prefers a missed concept when the draws are equal', () => {
    const card = buildReviewCard({ conceptId: 'lesson-9-concept-3' });

    const questions = selectPracticeQuestions(buildQuestions(10), [card], drawConstant);

    expect(questions.map(({ conceptId }) => conceptId)).toContain('lesson-9-concept-3');
  });

  it('can still select a concept that was never missed over missed ones', () => {
    const allQuestions = buildQuestions(10);
    const cards = allQuestions.slice(1).map(({ conceptId }) => buildReviewCard({ conceptId }));

    const questions = selectPracticeQuestions(allQuestions, cards, createRandomSequence([0.9]));

    expect(questions.map(({ conceptId }) => conceptId)).toContain('lesson-0-concept-0');
  });

  it('does not put the missed concepts first', () => {
    const allQuestions = ['missed', 'known'].map((conceptId) => buildQuestion({ conceptId }));
    const random = createRandomSequence([0.5, 0.5, 0.4, 0.6]);

    const questions = selectPracticeQuestions(
      allQuestions,
      [buildReviewCard({ conceptId: 'missed' })],
      random,
    );

    expect(questions.map(({ conceptId }) => conceptId)).toEqual(['known', 'missed']);
  });
});

it('orders lessons by their misses when the draws are equal', () => {
  const cards = [
    buildReviewCard({ lessonId: 'lesson-1' }),
    buildReviewCard({ lessonId: 'lesson-2', lapses: 1 }),
  ];

  const lessonIds = orderPracticeLessons(['lesson-0', 'lesson-1', 'lesson-2'], cards, drawConstant);

  expect(lessonIds).toEqual(['lesson-2', 'lesson-1', 'lesson-0']);
});

it('groups the results by lesson, the weakest first', () => {
  const answers = [
    { question: buildQuestion({ lessonId: 'lesson-0' }), optionIndex: 0 },
    { question: buildQuestion({ lessonId: 'lesson-1' }), optionIndex: 0 },
    { question: buildQuestion({ lessonId: 'lesson-1' }), optionIndex: 3 },
  ];

  expect(getResultsByLesson(answers)).toEqual([
    { lessonId: 'lesson-1', score: 1, questionCount: 2 },
    { lessonId: 'lesson-0', score: 1, questionCount: 1 },
  ]);
});
