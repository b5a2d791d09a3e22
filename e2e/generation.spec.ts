import { unwrapResponse } from '@/data/apiClient';

import { expect, test } from './support/fixtures';
import type { Learner } from './support/Learner';

/** Estimated at 30 minutes; the audio lasts 27. */
const LESSONS = ['Preparation', 'Detection', 'Recovery'].map((title) => ({
  title,
  estMinutes: 10,
  durationSec: 540,
}));
/** Three attempts and the back-off between them take about 14 seconds. */
const AUTOMATIC_RETRIES_TIMEOUT_MS = 40_000;

async function getLedgerRows(learner: Learner) {
  const { entries } = await unwrapResponse(learner.api.GET('/account/ledger'));
  return entries.map(({ type, amount }) => `${type} ${amount}`).reverse();
}

test.beforeEach('use the free lesson', ({ learner }) =>
  learner.createReadyCourse({ lessons: [{ title: 'Beta blockers' }] }),
);

test('opens the Paywall for a second course without Pro', async ({ page, learner }) => {
  const course = await learner.createOutlinedCourse({ lessons: LESSONS });
  await page.goto(`/courses/${course.id}/outline`);

  await page.getByRole('button', { name: 'Generate (≈10 credits)' }).click();

  await expect(page.getByRole('heading', { name: 'Rehear Pro' })).toBeVisible();
});

test('returns to the estimate after Pro is bought', async ({ page, learner }) => {
  const course = await learner.createOutlinedCourse({ lessons: LESSONS });
  await page.goto(`/courses/${course.id}/outline`);
  await page.getByRole('button', { name: 'Generate rest of course' }).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Succeed' }).click();

  await expect(page.getByLabel('Balance afterwards: 210 credits')).toBeVisible();
});

test('returns to the estimate after a pack covers the missing credits', async ({ page, learner }) => {
  await learner.grantPro(20);
  const course = await learner.createOutlinedCourse({ lessons: LESSONS });
  await page.goto(`/courses/${course.id}`);
  await page.getByRole('button', { name: 'Generate rest of course' }).click();
  await page.getByRole('button', { name: 'Get more credits' }).click();

  await page.getByRole('button', { name: 'Buy 100 credits' }).click();
  await page.getByRole('button', { name: 'Succeed' }).click();

  await expect(page.getByLabel('Balance afterwards: 90 credits')).toBeVisible();
});

test('reserves 30 of 100 credits, then settles 27 and releases 3', async ({ page, learner }) => {
  await learner.grantPro(100);
  const course = await learner.createOutlinedCourse({ lessons: LESSONS });
  await page.goto(`/courses/${course.id}/outline`);
  await page.getByRole('button', { name: 'Generate rest of course' }).click();
  await expect(page.getByLabel('Balance afterwards: 70 credits')).toBeVisible();

  await page.getByRole('button', { name: 'Confirm 30 credits' }).click();
  await page.getByRole('button', { name: /Recovery.*Ready/ }).waitFor();

  expect(await getLedgerRows(learner)).toEqual(['grant 100', 'reserve -30', 'settle -27', 'release 3']);
});

test('generates a failed lesson on Retry with no new ledger row', async ({ page, learner }) => {
  test.slow();
  await learner.grantPro(100);
  const course = await learner.createOutlinedCourse({
    lessons: [{ title: 'Digoxin' }, { title: 'Nitrates', failureCount: 3 }],
  });
  await learner.startJob(
    course.id,
    course.lessons.map(({ id }) => id),
  );
  await page.goto(`/courses/${course.id}`);

  await page.getByRole('button', { name: 'Retry Nitrates' }).click({ timeout: AUTOMATIC_RETRIES_TIMEOUT_MS });
  await page.getByRole('button', { name: /Nitrates.*Ready/ }).waitFor();

  expect(await getLedgerRows(learner)).toEqual(['grant 100', 'reserve -12', 'release 6', 'settle -6']);
});
