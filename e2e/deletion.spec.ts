import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function confirmDeletion(page: Page) {
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
}

async function deleteOpenCourse(page: Page) {
  await page.getByRole('button', { name: 'Course options' }).click();
  await page.getByRole('button', { name: 'Delete course' }).click();
  await confirmDeletion(page);
}

test('removes a deleted course from Home', async ({ page, learner }) => {
  const course = await learner.createOutlinedCourse();
  await page.goto(`/courses/${course.id}`);

  await deleteOpenCourse(page);

  await expect(page.getByRole('button', { name: 'Create your first course' })).toBeVisible();
});

test('frees the downloads of a deleted course', async ({ page, learner }) => {
  const course = await learner.createReadyCourse({ lessons: [{ title: 'Beta blockers' }] });
  await page.goto(`/courses/${course.id}`);
  await page.getByRole('button', { name: 'Download all' }).click();
  await page.getByText('1 of 1 downloaded').waitFor();

  await deleteOpenCourse(page);
  await page.getByRole('tab', { name: 'Account' }).click();

  await expect(page.getByRole('button', { name: 'Downloads, None' })).toBeVisible();
});

test('deletes the account and returns to sign-in', async ({ page, learner }) => {
  await page.goto('/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await confirmDeletion(page);
  await page.getByRole('button', { name: 'Send me a code' }).waitFor();

  await expect(learner.getAccount()).rejects.toMatchObject({ status: 401 });
});
