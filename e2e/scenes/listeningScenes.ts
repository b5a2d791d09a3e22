import { openTab, pressButton } from '../support/actions';
import { goOffline } from '../support/network';
import { createCourseInProgress } from './sampleCourses';
import type { Scene } from './Scene';

const LESSON_AUDIO_URL = '**/lessons/*/audio';

export const LISTENING_SCENES: Scene[] = [
  {
    name: 'Home and the player',
    async visitStates({ page, learner, captureState }) {
      await createCourseInProgress(learner);
      await page.goto('/');
      await captureState('home', 'Continue listening');
      await page.route(LESSON_AUDIO_URL, (route) => route.fulfill({ status: 500 }));
      await pressButton(page, /^Continue listening/);
      await captureState('player-failed', 'Retry');
      await page.unroute(LESSON_AUDIO_URL);
      await pressButton(page, 'Retry');
      await captureState('player', /^2:5[1-9]$/);
      await pressButton(page, /^Speed/);
      await captureState('player-speed', '1.5×');
      await page.getByRole('radio', { name: '1.5×' }).click();
      await pressButton(page, /^Sleep timer/);
      await captureState('player-sleep-timer', 'End of lesson');
      await page.getByRole('radio', { name: '15 minutes' }).click();
      await pressButton(page, 'Lesson options');
      await captureState('player-menu', 'Mark as done');
      await pressButton(page, 'Dismiss');
      await page.getByRole('switch', { name: 'Transcript' }).click();
      await captureState('player-transcript', 'Maya');
      await pressButton(page, 'Close');
      await captureState('home-playing', 'Your courses');
    },
  },
  {
    name: 'downloads, then no network',
    async visitStates({ page, learner, captureState }) {
      const course = await createCourseInProgress(learner);
      await page.goto(`/courses/${course.id}`);
      await pressButton(page, /^Download: How the heart responds/);
      await captureState('course', '1 of 5 downloaded');
      await goOffline(page);
      await captureState('course-offline', 'Offline');
      await pressButton(page, 'Back');
      await captureState('home-offline', 'Your courses');
      await openTab(page, 'Account');
      await captureState('account-offline', 'when you’re back online');
      await pressButton(page, /^Downloads/);
      await captureState('downloads', 'On this phone');
    },
  },
  {
    name: 'a study session',
    async visitStates({ page, learner, captureState }) {
      await createCourseInProgress(learner);
      await page.goto('/');
      await page.getByText('2 reviews due').waitFor();
      await pressButton(page, 'Start a 20 min session');
      await pressButton(page, 'Pause');
      await captureState('session-question', 'Due for review');
      await pressButton(page, 'Skip to next');
      await captureState('session-lesson', 'Lesson 3 of 5');
      await pressButton(page, 'Close');
      await captureState('home-in-session', 'Study session in progress');
      await pressButton(page, /^Study session in progress/);
      await pressButton(page, 'End session');
      await captureState('session-summary', 'When your hands are free');
    },
  },
];
