import type { Course } from '@/data/types';

import { pressButton } from '../support/actions';
import { goOffline, suspendApi } from '../support/network';
import type { Scene } from './Scene';

/** The screens that have nothing to show until a request succeeds. */
const SCREEN_PATHS: Record<string, (course: Course) => string> = {
  home: () => '/',
  review: () => '/review',
  plan: () => '/plan',
  account: () => '/account',
  outline: ({ id }) => `/courses/${id}/outline`,
  course: ({ id }) => `/courses/${id}`,
  player: () => '/player',
  quiz: ({ lessons }) => `/lessons/${lessons[0].id}/quiz`,
  'practice-test': () => '/practice-test',
  ask: ({ documentId }) => `/documents/${documentId}/ask`,
  source: ({ documentId }) => `/documents/${documentId}/source`,
  downloads: () => '/downloads',
  'credit-history': () => '/credit-history',
  'credit-pack': () => '/credit-pack',
};

export function createRequestScene(screenName: string): Scene {
  return {
    name: `${screenName} with an empty cache`,
    async visitStates({ page, learner, captureState }) {
      const course = await learner.createOutlinedCourse();
      const failRequests = await suspendApi(page);
      await page.goto(SCREEN_PATHS[screenName](course));
      await captureState(`${screenName}-loading`, /^Loading/);
      failRequests();
      await captureState(`${screenName}-error`, 'Something went wrong on our side');
      await goOffline(page);
      await page.unrouteAll();
      await pressButton(page, 'Try again');
      await captureState(`${screenName}-offline-uncached`, 'We can’t reach Rehear');
    },
  };
}

export const REQUEST_SCENES = Object.keys(SCREEN_PATHS).map(createRequestScene);
