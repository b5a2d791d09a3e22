import { readFile } from 'node:fs/promises';

import { choosePdf, submitMaterial } from './support/actions';
import { expect, test } from './support/fixtures';
import { GENERATION_TIMEOUT_MS, INVALID_PDF, SAMPLE_NOTES_PATH, SAMPLE_PDF_PATH } from './support/samples';
import { apiUrl } from './support/servers';

test('an uploaded 10-page PDF gives a free lesson that costs no credits', async ({ page, learner }) => {
  test.slow();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create your first course' }).click();
  await choosePdf(page, SAMPLE_PDF_PATH);
  await submitMaterial(page);

  await page.getByRole('button', { name: 'Generate free lesson' }).click();

  const getFirstLessonState = async () => (await learner.listCourses())[0]?.lessons[0]?.state;
  await expect.poll(getFirstLessonState, { timeout: GENERATION_TIMEOUT_MS }).toBe('ready');
  expect(await learner.getAccount()).toMatchObject({
    user: { freeLessonUsed: true },
    balance: { subscriptionCredits: 0, purchasedCredits: 0, reservedCredits: 0 },
  });
});

test('pasted notes lead to their outline', async ({ page }) => {
  await page.goto('/create');
  await page.getByRole('tab', { name: 'Paste' }).click();
  await page.getByLabel('Your notes').fill(await readFile(SAMPLE_NOTES_PATH, 'utf8'));

  await submitMaterial(page);

  await expect(page.getByRole('button', { name: 'Generate free lesson' })).toBeVisible();
});

test('a file that is not a PDF is refused with that reason', async ({ page }) => {
  await page.goto('/create');
  await choosePdf(page, INVALID_PDF);

  await submitMaterial(page);

  await expect(page.getByRole('alert')).toContainText('This file isn’t a PDF');
});

test('an address that needs a login gives "Could not read this page"', async ({ page }) => {
  await page.goto('/create');
  await page.getByRole('tab', { name: 'Web article' }).click();
  await page.getByLabel('Article address').fill(`${apiUrl}/account`);

  await submitMaterial(page);

  await expect(page.getByRole('alert')).toContainText('Could not read this page');
});
