import { askQuestion } from './support/actions';
import { expect, test } from './support/fixtures';

const QUESTION = 'Why not stop a beta blocker suddenly?';

test('an answer cites a passage that one tap shows', async ({ page, learner }) => {
  const { documentId } = await learner.createOutlinedCourse();
  await page.goto(`/documents/${documentId}/ask`);
  await askQuestion(page, QUESTION);

  await page.getByRole('button', { name: 'Source' }).click();

  await expect(page.getByRole('dialog')).toContainText('rebound tachycardia');
});

test('an eleventh free question is blocked with a Pro prompt', async ({ page, learner }) => {
  const { documentId } = await learner.createOutlinedCourse();
  await learner.askQuestions(documentId, Array(9).fill(QUESTION));
  await page.goto(`/documents/${documentId}/ask`);

  await askQuestion(page, QUESTION);

  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
  await expect(page.getByLabel('Your question')).not.toBeEditable();
});
