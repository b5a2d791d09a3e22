import { choosePdf, openTab, pressButton, submitMaterial } from '../support/actions';
import { readSignInCode } from '../support/controlApi';
import { createUniqueEmail } from '../support/Learner';
import { goOffline, goOnline, overrideResponse } from '../support/network';
import { INVALID_PDF } from '../support/samples';
import type { Scene } from './Scene';

export const START_SCENES: Scene[] = [
  {
    name: 'sign-in and onboarding',
    startsSignedOut: true,
    async visitStates({ page, captureState }) {
      const email = createUniqueEmail();
      await page.goto('/');
      await captureState('sign-in', 'Send me a code');
      await page.getByLabel('E-mail address').fill(email);
      await goOffline(page);
      await captureState('sign-in-offline', 'You’re offline');
      await goOnline(page);
      await pressButton(page, 'Send me a code');
      await captureState('sign-in-code', 'Check your e-mail');
      const code = await readSignInCode(email);
      await page.getByLabel('Six-digit code').fill(code === '204816' ? '102408' : '204816');
      await captureState('sign-in-wrong-code', 'That code isn’t right');
      await page.getByLabel('Six-digit code').fill(code);
      await captureState('onboarding-notices', 'Before you start');
      await pressButton(page, 'Continue');
      await captureState('onboarding-exam', 'When is your exam?');
    },
  },
  {
    name: 'a new account',
    async visitStates({ page, captureState }) {
      await page.goto('/no-such-page');
      await captureState('not-found', 'Nothing here');
      await pressButton(page, 'Continue to Rehear');
      await captureState('home-empty', 'Create your first course');
      await openTab(page, 'Review');
      await captureState('review-empty', 'No review cards yet');
      await openTab(page, 'Plan');
      await captureState('plan-empty', 'No lessons yet');
      await pressButton(page, /^Practice test/);
      await captureState('practice-test-empty', 'Finish a lesson first');
      await page.goto('/player');
      await captureState('player-empty', 'Nothing is playing');
      await page.goto('/session');
      await captureState('session-empty', 'No session is playing');
    },
  },
  {
    name: 'course creation',
    async visitStates({ page, captureState }) {
      await page.goto('/create');
      await captureState('create', 'Choose a PDF');
      await openTab(page, 'Paste');
      await pressButton(page, 'Submit');
      await captureState('create-paste-invalid', 'This text is too short');
      await openTab(page, 'Web article');
      await goOffline(page);
      await captureState('create-article-offline', 'Offline');
      await goOnline(page);
      await openTab(page, 'PDF');
      await choosePdf(page, INVALID_PDF);
      await submitMaterial(page);
      await captureState('create-refused', 'This file isn’t a PDF');
      await overrideResponse(page, '/documents/*', {
        status: 'extracting',
        pageCount: 24,
        courseId: 'course',
      });
      await pressButton(page, 'Submit');
      await captureState('create-in-progress', '24 pages');
    },
  },
];
