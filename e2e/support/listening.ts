import { expect, type Page } from '@playwright/test';

import type { Course } from '@/data/types';

import type { Learner } from './Learner';

export async function getPositionSec(page: Page) {
  return Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));
}

/** Plays a lesson from the open Course screen. */
export async function playLesson(page: Page, title: string) {
  await page.getByRole('button').filter({ hasText: title }).click();
  await page.getByRole('slider', { name: 'Position' }).waitFor();
}

export async function downloadCourse(page: Page, { id, lessons }: Course) {
  await page.goto(`/courses/${id}`);
  await page.getByRole('button', { name: 'Download all' }).click();
  await page.getByText(`${lessons.length} of ${lessons.length} downloaded`).waitFor();
}

/** A hidden page is what AppState reports as 'background' in the preview. */
export function lockPhone(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** The audio element is not in the document, so this records it when it plays. Call it before playback starts. */
export async function observeAudio(page: Page) {
  const elements = await page.evaluateHandle(() => {
    const playedElements: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      playedElements.push(this);
      return play.call(this);
    };
    return playedElements;
  });
  return () => elements.evaluate(([{ paused, playbackRate }]) => ({ paused, playbackRate }));
}

/** Resolves to the lesson's questions once the server has made their clips. */
export async function waitForClips(learner: Learner, id: string) {
  const getQuestions = async () => (await learner.getLesson(id)).questions;
  await expect
    .poll(async () => (await getQuestions()).every(({ clipByteCount }) => clipByteCount !== null))
    .toBe(true);
  return getQuestions();
}
