import { pressButton } from '../support/actions';
import { goOffline } from '../support/network';
import { CARDIAC_COURSE } from './sampleCourses';
import type { Scene } from './Scene';

export const ACCOUNT_SCENES: Scene[] = [
  {
    name: 'a free account',
    async visitStates({ page, captureState }) {
      await page.goto('/account');
      await captureState('account-free', 'Credits that you get or spend');
      await pressButton(page, 'See all credit history');
      await captureState('credit-history-empty', 'No credits yet');
      await pressButton(page, 'Back');
      await pressButton(page, /^Downloads/);
      await captureState('downloads-empty', 'No downloads yet');
      await pressButton(page, 'Back');
      await pressButton(page, 'About and notices');
      await captureState('about', 'Good to know');
      await pressButton(page, /^App libraries/);
      await captureState('about-libraries', 'date-fns');
    },
  },
  {
    name: 'the paywall',
    async visitStates({ page, captureState }) {
      await page.goto('/paywall');
      await captureState('paywall', 'Subscribe for');
      await pressButton(page, /^Subscribe/);
      await pressButton(page, 'Fail');
      await captureState('paywall-failed', 'The purchase didn’t go through');
      await goOffline(page);
      await page.reload();
      await captureState('paywall-offline', 'Offline');
    },
  },
  {
    name: 'a Pro account',
    async visitStates({ page, learner, captureState }) {
      await learner.grantPro();
      await learner.createReadyCourse(CARDIAC_COURSE);
      await page.goto('/account');
      await pressButton(page, 'Buy 100 credits');
      await captureState('credit-pack', 'Buy 100 credits for');
      await pressButton(page, /^Buy 100 credits for/);
      await pressButton(page, 'Succeed');
      await captureState('account', '100 purchased');
      await pressButton(page, 'See all credit history');
      await captureState('credit-history', 'Audio made for');
      await pressButton(page, 'Back');
      await pressButton(page, /^Change plan/);
      await page.getByRole('radio', { name: 'Annual' }).click();
      await captureState('paywall-plan-change', 'Switch for');
    },
  },
];
