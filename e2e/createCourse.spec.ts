import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import { unwrapResponse } from '@/data/apiClient';

import { expect, test } from './support/fixtures';
import { apiUrl } from './support/servers';

const GENERATION_TIMEOUT_MS = 120_000;

async function choosePdf(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a PDF' }).click();
  await (await fileChooser).setFiles(file);
}

async function confirmAndSubmit(page: Page) {
  await page.getByRole('checkbox', { name: 'I own this material' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
}

test('an uploaded 10-page PDF gives a free lesson that costs no credits', async ({ page, learner }) => {
  test.slow();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create your first course' }).click();
  await choosePdf(page, 'server/dev/samples/cardiac-pharmacology.pdf');
  await confirmAndSubmit(page);

  await page.getByRole('button', { name: 'Generate free lesson' }).click();

  const getFirstLessonState = async () =>
    (await unwrapResponse(learner.api.GET('/courses'))).courses[0]?.lessons[0]?.state;
  await expect.poll(getFirstLessonState, { timeout: GENERATION_TIMEOUT_MS }).toBe('ready');
  expect(await learner.getAccount()).toMatchObject({
    user: { freeLessonUsed: true },
    balance: { subscriptionCredits: 0, purchasedCredits: 0, reservedCredits: 0 },
  });
});

test('pasted notes lead to their outline', async ({ page }) => {
  await page.goto('/create');
  await page.getByRole('tab', { name: 'Paste' }).click();
  await page.getByLabel('Your notes').fill(await readFile('server/dev/samples/incident-response.md', 'utf8'));

  await confirmAndSubmit(page);

  await expect(page.getByRole('button', { name: 'Generate free lesson' })).toBeVisible();
});

test('a file that is not a PDF is refused with that reason', async ({ page }) => {
  await page.goto('/create');
  await choosePdf(page, {
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Plain text'),
  });

  await confirmAndSubmit(page);

  await expect(page.getByRole('alert')).toContainText('This file isn’t a PDF');
});

test('an address that needs a login gives "Could not read this page"', async ({ page }) => {
  await page.goto('/create');
  await page.getByRole('tab', { name: 'Web article' }).click();
  await page.getByLabel('Article address').fill(`${apiUrl}/account`);

  await confirmAndSubmit(page);

  await expect(page.getByRole('alert')).toContainText('Could not read this page');
});
