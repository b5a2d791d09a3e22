import type { Page } from '@playwright/test';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import type { PurchaseOutcome } from '../dev/FakeBilling';
import { expect, test } from './support/fixtures';
import { Learner } from './support/Learner';

// The server counts anniversaries in UTC.
test.use({ timezoneId: 'UTC' });

async function purchaseAnnualPlan(page: Page, outcome: PurchaseOutcome) {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Get Pro' }).click();
  await page.getByRole('radio', { name: 'Annual' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: outcome }).click();
}

/** Replaces the app's data with nothing but a session. The fake store's account is a cookie, so it remains. */
async function reinstallApp(page: Page, learner: Learner) {
  const entries = learner.getStorageState().origins.flatMap((origin) => origin.localStorage);
  await page.evaluate((sessionEntries) => {
    localStorage.clear();
    sessionEntries.forEach(({ name, value }) => localStorage.setItem(name, value));
  }, entries);
  await page.reload();
}

test('grants 240 credits for Annual, with the next grant one month later', async ({ page }) => {
  const utcToday = new Date(`${new Date().toISOString().slice(0, 10)}T12:00`);

  await purchaseAnnualPlan(page, 'Succeed');

  await expect(page.getByText('240 credits', { exact: true })).toBeVisible();
  await expect(page.getByText(`240 more on ${format(addMonths(utcToday, 1), 'd MMM')}`)).toBeVisible();
});

test('grants nothing when the purchase fails', async ({ page, learner }) => {
  await purchaseAnnualPlan(page, 'Fail');
  await page.getByText('The purchase didn’t go through').waitFor();

  expect((await learner.getAccount()).balance.availableCredits).toBe(0);
});

test('activates Pro on Restore after a reinstall', async ({ page, learner }) => {
  await purchaseAnnualPlan(page, 'Succeed');
  await page.getByText('Pro credits').waitFor();
  // Without the deletion the account would still have Pro on the server, and Restore would prove nothing.
  await learner.api.DELETE('/account');
  await reinstallApp(page, await Learner.create(learner.user.email));
  await page.getByText('Free plan').waitFor();

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('Pro Annual')).toBeVisible();
});
