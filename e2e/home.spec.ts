import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { apiUrl } from './support/servers';

const SIX_WEEKS_MS = 42 * 24 * 60 * 60 * 1000;

test('a new account is invited to create its first course', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Create your first course' })).toBeEnabled();
});

test('a cold start with no network after six weeks opens Home from the cache', async ({ page, learner }) => {
  await learner.createOutlinedCourse({ title: 'Fluids and Electrolytes' });
  const courseTile = page.getByRole('button', { name: /^Fluids and Electrolytes/ });
  await page.goto('/');
  await courseTile.waitFor();

  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + SIX_WEEKS_MS);
  await page.reload();

  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(courseTile).toBeVisible();
});

test('reconnecting after an offline start shows a course created meanwhile', async ({ page, learner }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create your first course' }).waitFor();
  await goOffline(page);
  await page.reload();
  await learner.createOutlinedCourse({ title: 'Delegation' });

  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Delegation/ })).toBeVisible();
});

test('a network that never answers times out into the Offline banner', async ({ page }) => {
  await page.clock.install();
  await page.route(`${apiUrl}/**`, () => undefined);
  const coursesRequest = page.waitForRequest(`${apiUrl}/courses`);
  await page.goto('/');
  await coursesRequest;

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
});
