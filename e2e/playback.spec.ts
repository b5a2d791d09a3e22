import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { Learner } from './support/Learner';
import { getPositionSec, playLesson } from './support/listening';

async function playNewLesson(page: Page, learner: Learner, durationSec: number) {
  const course = await learner.createReadyCourse({ lessons: [{ title: 'Beta blockers', durationSec }] });
  await page.goto(`/courses/${course.id}`);
  await playLesson(page, 'Beta blockers');
}

async function getServerPositionSec(learner: Learner) {
  const { playbackStates } = await learner.syncStudyRecords();
  return playbackStates[0]?.positionSec ?? 0;
}

/** The sixth of the eight equal lines of a 400 s lesson starts at 4:10. */
async function stopAtFourMinutesTen(page: Page, learner: Learner) {
  await playNewLesson(page, learner, 400);
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('switch', { name: 'Transcript' }).click();
  await page.getByRole('button', { name: /^Maya: Stopping suddenly/ }).click();
  await expect.poll(() => getPositionSec(page)).toBe(250);
}

test('the position of a streamed lesson advances', async ({ page, learner }) => {
  await playNewLesson(page, learner, 60);

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(1);
});

test('a lesson that was stopped at 4:10 resumes there when the app is reopened', async ({
  page,
  learner,
}) => {
  await stopAtFourMinutesTen(page, learner);

  await page.goto('/');
  await page.getByRole('button', { name: 'Continue listening: Beta blockers, 4:10 of 6:40' }).click();

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(250);
});

test('another device offers the lesson at the same position', async ({ page, learner, secondDevice }) => {
  await stopAtFourMinutesTen(page, learner);
  // A launch sends the outbox at once.
  await page.reload();
  await expect.poll(() => getServerPositionSec(learner)).toBeCloseTo(250, 0);

  await secondDevice.goto('/');

  await expect(secondDevice.getByRole('button', { name: /^Continue listening.*4:10/ })).toBeVisible();
});
