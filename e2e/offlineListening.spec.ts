import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { Learner } from './support/Learner';
import {
  downloadCourse,
  getPositionSec,
  lockPhone,
  observeAudio,
  playLesson,
  waitForClips,
} from './support/listening';
import { goOffline } from './support/network';
import { completeLesson, createCard } from './support/study';

async function createCourse(learner: Learner, durationSec = 60) {
  await learner.grantPro();
  return learner.createReadyCourse({
    lessons: [
      { title: 'Beta blockers', durationSec },
      { title: 'ACE inhibitors', durationSec: 60 },
    ],
  });
}

/** Counts the files of the preview's file store. */
function countStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('rehear');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('files').objectStore('files').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

test('downloaded lesson 2 keeps playing at 1.5× offline on a locked phone', async ({ page, learner }) => {
  await downloadCourse(page, await createCourse(learner));
  await goOffline(page);
  await page.reload();
  const getAudioState = await observeAudio(page);
  await playLesson(page, 'ACE inhibitors');
  await page.getByRole('button', { name: /^Speed/ }).click();
  await page.getByRole('radio', { name: '1.5×' }).click();
  const startSec = await getPositionSec(page);

  await lockPhone(page);

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(startSec + 2);
  expect(await getAudioState()).toEqual({ paused: false, playbackRate: 1.5 });
});

test('the next downloaded lesson plays when one ends on a locked phone', async ({ page, learner }) => {
  await downloadCourse(page, await createCourse(learner, 16));
  await goOffline(page);
  await playLesson(page, 'Beta blockers');
  await lockPhone(page);

  await page.getByRole('button', { name: 'Forward 15 seconds' }).click();

  await expect(page.getByRole('heading', { name: 'ACE inhibitors' })).toBeVisible();
});

test('a lesson that is not downloaded says why it cannot play offline', async ({ page, learner }) => {
  const course = await createCourse(learner);
  await page.goto(`/courses/${course.id}`);
  const lessonRow = page.getByRole('button').filter({ hasText: 'Beta blockers' });
  await lessonRow.waitFor();
  await goOffline(page);

  await lessonRow.click();

  await expect(page.getByRole('alertdialog')).toContainText('This lesson isn’t downloaded');
});

test('a course that is deleted on another device has its files freed', async ({ page, learner }) => {
  const course = await createCourse(learner);
  await downloadCourse(page, course);
  expect(await countStoredFiles(page)).toBeGreaterThan(0);

  await learner.api.DELETE('/courses/{id}', { params: { path: { id: course.id } } });
  await page.goto('/');

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a session plays offline from a card clip into a lesson with no interaction', async ({
  page,
  learner,
}) => {
  const course = await createCourse(learner);
  const [question] = await waitForClips(learner, course.lessons[0].id);
  await completeLesson(learner, question.lessonId);
  await createCard(learner, question);
  await downloadCourse(page, course);
  await goOffline(page);
  await page.goto('/');

  await page.getByRole('button', { name: 'Start a 10 min session' }).click();

  await expect(page.getByRole('heading', { name: question.prompt })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'ACE inhibitors' })).toBeVisible();
});
