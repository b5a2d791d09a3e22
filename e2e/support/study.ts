import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { unwrapResponse } from '@/data/apiClient';

import type { Learner } from './Learner';

/** One option of each question of a scripted lesson. */
const OPTION_NAMES = {
  correct: /^(Apical pulse of 54|Asthma|Rebound tachycardia|A rapid pulse)$/,
  wrong: /^(Respiratory rate of 18|Migraine|Persistent dry cough|Confusion)$/,
};

export async function answerQuestions(page: Page, results: (keyof typeof OPTION_NAMES)[]) {
  for (const result of results) {
    await page.getByRole('button', { name: OPTION_NAMES[result] }).click();
    await page.getByRole('button', { name: /^(Next question|See results)$/ }).click();
  }
}

/** Completes a lesson as another device would. */
export async function completeLesson(learner: Learner, lessonId: string) {
  const now = new Date().toISOString();
  const record = { lessonId, positionSec: 0, speed: 1, completedAt: now, updatedAt: now };
  await unwrapResponse(
    learner.api.POST('/study/sync', {
      body: { writes: [{ id: randomUUID(), type: 'playbackState', record }] },
    }),
  );
}

export async function getServerCards(learner: Learner) {
  return (await unwrapResponse(learner.api.POST('/study/sync', { body: { writes: [] } }))).reviewCards;
}
