import type { Page } from '@playwright/test';

import { readSignInCode } from './support/controlApi';
import { expect, test } from './support/fixtures';
import { createUniqueEmail, Learner } from './support/Learner';

test.use({ isSignedIn: false });

async function requestCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  return readSignInCode(email);
}

test('a first sign-in leads through Onboarding, which saves the exam', async ({ page }) => {
  const email = createUniqueEmail();
  const code = await requestCode(page, email);

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Exam name').fill('NCLEX-RN');
  await page.getByRole('button', { name: 'Exam date' }).click();
  await page.getByRole('textbox', { name: 'Exam date' }).fill('2040-01-12');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Start studying' }).click();
  await page.getByRole('heading', { name: 'Today' }).waitFor();

  expect((await Learner.create(email)).user).toMatchObject({ examName: 'NCLEX-RN', examDate: '2040-01-12' });
});

test('a wrong code is refused with the tries that are left', async ({ page, learner }) => {
  const code = await requestCode(page, learner.user.email);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code isn’t right. You have 4 tries left.');
});

test('the link in the e-mail signs a returning learner in from a cold start', async ({ page, learner }) => {
  const { email } = learner.user;
  await learner.api.POST('/auth/request', { body: { email } });

  await page.goto(`/sign-in?${new URLSearchParams({ email, code: await readSignInCode(email) })}`);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
