import type { FileChooser, Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function choosePdf(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a PDF/);
  await (await fileChooser).setFiles(file);
}

export async function submitMaterial(page: Page) {
  await page.getByRole('checkbox', { name: 'I own this material' }).click();
  await pressButton(page, 'Submit');
}

export async function askQuestion(page: Page, question: string) {
  await page.getByLabel('Your question').fill(question);
  await pressButton(page, 'Send');
}
