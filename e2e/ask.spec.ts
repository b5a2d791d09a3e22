import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const QUESTION = 'Why not stop a beta blocker suddenly?';

async function askQuestion(page: Page) {
  await page.getByLabel('Your question').fill(QUESTION);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('an answer cites a passage that one tap shows', async ({ page, learner }) => {
  const { documentId } = await learner.createOutlinedCourse();
  await page.goto(`/documents/${documentId}/ask`);
  await askQuestion(page);

  await page.getByRole('button', { name: 'Source' }).click();

  await expect(page.getByRole('dialog')).toContainText('rebound tachycardia');
});

test('an eleventh free question is blocked with a Pro prompt', async ({ page, learner }) => {
  const { documentId } = await learner.createOutlinedCourse();
  for (let questionCount = 0; questionCount < 9; questionCount++) {
    await learner.api.POST('/documents/{id}/ask', {
      params: { path: { id: documentId } },
      body: { question: QUESTION },
    });
  }
  await page.goto(`/documents/${documentId}/ask`);

  await askQuestion(page);

  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
  await expect(page.getByLabel('Your question')).not.toBeEditable();
});
