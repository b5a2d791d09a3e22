import { openTab, pressButton } from '../support/actions';
import { answerQuestions } from '../support/study';
import { createCourseInProgress, setExamDate } from './sampleCourses';
import type { Scene } from './Scene';

export const STUDY_SCENES: Scene[] = [
  {
    name: 'a quiz',
    async visitStates({ page, learner, captureState }) {
      const { lessons } = await createCourseInProgress(learner);
      await page.goto(`/lessons/${lessons[1].id}/quiz`);
      await captureState('quiz', 'Question 1 of 4');
      await pressButton(page, 'Respiratory rate of 18');
      await captureState('quiz-answered', 'Hear it at');
      await pressButton(page, 'Next question');
      await answerQuestions(page, ['correct', 'wrong', 'correct']);
      await captureState('quiz-summary', 'Halfway there');
    },
  },
  {
    name: 'reviews',
    async visitStates({ page, learner, captureState }) {
      await createCourseInProgress(learner);
      await page.goto('/review');
      await captureState('review', 'Show answer');
      await pressButton(page, 'Show answer');
      await pressButton(page, /^Good/);
      await pressButton(page, 'Show answer');
      await captureState('review-revealed', 'Hear it at');
      await pressButton(page, /^Again/);
      await captureState('review-nothing-due', 'You’re caught up');
      await pressButton(page, 'Start final review');
      await captureState('final-review', 'Show answer');
    },
  },
  {
    name: 'the plan and a practice test',
    async visitStates({ page, learner, captureState }) {
      await createCourseInProgress(learner);
      await page.goto('/plan');
      await captureState('plan', '2 reviews due');
      await pressButton(page, /^Exam,/);
      await captureState('plan-exam-name', 'Your exam');
      await pressButton(page, 'Done');
      await page.getByRole('button', { name: /^Replay/ }).scrollIntoViewIfNeeded();
      await captureState('plan-progress', 'Weakest lessons');
      await pressButton(page, /^Practice test/);
      await captureState('practice-test', 'Question 1 of 8');
      await answerQuestions(page, ['wrong', ...Array(7).fill('correct')]);
      await captureState('practice-test-summary', 'Results by lesson');
    },
  },
  {
    name: 'a past exam date',
    async visitStates({ page, learner, captureState }) {
      await learner.createOutlinedCourse();
      await setExamDate(learner, -2);
      await page.goto('/');
      await captureState('home-past-date', 'Exam date passed');
      await openTab(page, 'Plan');
      await captureState('plan-past-date', 'Change date');
      await pressButton(page, 'Clear date');
      await captureState('plan-no-date', /^Add your exam date$/);
    },
  },
];
