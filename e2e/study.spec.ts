import { expect, test } from './support/fixtures';
import type { Learner } from './support/Learner';
import { goOffline, goOnline } from './support/network';
import { answerQuestions, completeLesson, getServerCards } from './support/study';

async function createCompletedLesson(learner: Learner) {
  const { lessons } = await learner.createReadyCourse({ lessons: [{ title: 'Beta blockers' }] });
  await Promise.all(lessons.map(({ id }) => completeLesson(learner, id)));
}

test('two wrong answers at the end of a lesson create two cards that are due tomorrow', async ({
  page,
  learner,
}) => {
  await learner.createReadyCourse({ lessons: [{ title: 'Beta blockers', durationSec: 4 }] });
  await page.goto('/review');
  await page.getByRole('button', { name: 'Continue listening' }).click();

  await answerQuestions(page, ['correct', 'wrong', 'wrong', 'correct']);

  await expect(page.getByRole('heading', { name: '2 new review cards · due tomorrow' })).toBeVisible();
  await page.goto('/plan');
  await expect(page.getByRole('img', { name: '2 reviews tomorrow' })).toBeVisible();
});

test('12 unfinished lessons and an exam in 4 days give a target of 3 lessons a day on Home', async ({
  page,
  learner,
}) => {
  const lessons = Array.from({ length: 12 }, (_lesson, index) => ({ title: `Topic ${index + 1}` }));
  await learner.createOutlinedCourse({ lessons });
  await page.clock.install({ time: new Date('2027-01-08T15:00') });
  await page.goto('/plan');

  await page.getByRole('button', { name: 'Add your exam date' }).click();
  await page.getByRole('textbox', { name: 'Exam date' }).fill('2027-01-12');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /4 days to go/ })).toContainText('Target: 3 lessons a day');
});

test('a quiz taken offline reaches a second device after reconnection', async ({
  page,
  learner,
  secondDevice,
}) => {
  await createCompletedLesson(learner);
  await page.goto('/');
  await page.getByRole('button', { name: /^1 quiz waiting/ }).click();
  await page.getByRole('heading', { name: 'Question 1 of 4' }).waitFor();
  await goOffline(page);
  await answerQuestions(page, ['correct', 'wrong', 'correct', 'correct']);

  await goOnline(page);
  await expect.poll(() => getServerCards(learner)).toHaveLength(1);
  await secondDevice.goto('/plan');

  await expect(secondDevice.getByText('Quiz accuracy 75%')).toBeVisible();
  await expect(secondDevice.getByRole('img', { name: '1 review tomorrow' })).toBeVisible();
});

test('a wrong answer in a practice test creates a card', async ({ page, learner }) => {
  await createCompletedLesson(learner);
  await page.goto('/plan');
  await page.getByRole('button', { name: /^Practice test/ }).click();

  await answerQuestions(page, ['wrong', 'correct', 'correct', 'correct']);

  await expect(page.getByRole('heading', { name: '1 new review card · due tomorrow' })).toBeVisible();
  await expect.poll(() => getServerCards(learner)).toMatchObject([{ intervalDays: 1, ease: 2.5 }]);
});
