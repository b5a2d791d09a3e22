import { askQuestion, pressButton } from '../support/actions';
import { goOffline, overrideResponse } from '../support/network';
import { CARDIAC_COURSE, LONG_COURSE } from './sampleCourses';
import type { Scene } from './Scene';

const QUESTION = 'Why not stop a beta blocker suddenly?';
const LESSON_STATES = ['generating', 'queued', 'failed', 'outlined', 'outlined'];

export const COURSE_SCENES: Scene[] = [
  {
    name: 'outline and estimate',
    async visitStates({ page, learner, captureState }) {
      await learner.grantPro(100);
      const course = await learner.createOutlinedCourse(CARDIAC_COURSE);
      await page.goto(`/courses/${course.id}/outline`);
      await captureState('outline', 'Generate free lesson');
      await pressButton(page, /How the heart responds/);
      await captureState('outline-expanded', 'Takeaways');
      await pressButton(page, 'Generate rest of course');
      await captureState('estimate', 'Balance afterwards');
    },
  },
  {
    name: 'generation in progress',
    async visitStates({ page, learner, captureState }) {
      const course = await learner.createOutlinedCourse(CARDIAC_COURSE);
      const lessons = course.lessons.map((lesson) => ({ ...lesson, state: LESSON_STATES[lesson.index] }));
      await overrideResponse(page, `/courses/${course.id}`, { status: 'generating', lessons });
      await page.goto(`/courses/${course.id}/outline`);
      await captureState('outline-generating', 'Making your lesson');
      await pressButton(page, 'Open course');
      await captureState('course-generating', 'No credits used');
      await pressButton(page, 'Course options');
      await captureState('course-menu', 'Delete course');
    },
  },
  {
    name: '50 lessons with long titles',
    async visitStates({ page, learner, captureState }) {
      await learner.grantPro(100);
      await learner.createOutlinedCourse();
      const course = await learner.createOutlinedCourse(LONG_COURSE);
      await learner.generateLessons(course.id, [course.lessons[0].id]);
      await page.goto('/');
      await captureState('home-long', 'Up next');
      await pressButton(page, /^Infection Prevention/);
      await captureState('course-long', 'Generate rest of course');
      await pressButton(page, 'Generate rest of course');
      await captureState('estimate-short-of-credits', 'You’re short by');
      await pressButton(page, /^Choose lessons/);
      await captureState('estimate-lesson-selection', 'Clear selection');
      await pressButton(page, 'Dismiss');
      await pressButton(page, 'Listen');
      await captureState('player-long', 'Lesson 1 of 50');
      await pressButton(page, 'Close');
      await pressButton(page, 'Course options');
      await pressButton(page, 'View outline');
      await captureState('outline-long', 'Play lesson');
    },
  },
  {
    name: 'Ask AI and the source',
    async visitStates({ page, learner, captureState }) {
      const { documentId } = await learner.createOutlinedCourse();
      await page.goto(`/documents/${documentId}/ask`);
      await captureState('ask-empty', 'Ask about your material');
      await askQuestion(page, QUESTION);
      await captureState('ask', '9 of 10');
      await pressButton(page, 'Source');
      await captureState('source-passage', 'From your material');
      await pressButton(page, 'Open in source');
      await captureState('source-text', 'Cited passage');
      await pressButton(page, 'Back');
      await goOffline(page);
      await captureState('ask-offline', 'Offline');
    },
  },
  {
    name: 'the free limit of Ask AI',
    async visitStates({ page, learner, captureState }) {
      const { documentId } = await learner.createOutlinedCourse();
      await learner.askQuestions(documentId, Array(10).fill(QUESTION));
      await page.goto(`/documents/${documentId}/ask`);
      await captureState('ask-limit', 'Get Pro');
    },
  },
];
