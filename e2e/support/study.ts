import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { PlaybackState, QuizQuestion } from '@/data/types';
import { createMissedConcept } from '@/domain/quiz';
import { buildPlaybackState, buildQuizAttempt, buildReviewCard } from '@test/studyBuilders';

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

export async function savePlaybackState(learner: Learner, state: Partial<PlaybackState>) {
  const record = buildPlaybackState({ updatedAt: new Date().toISOString(), ...state });
  await learner.syncStudyRecords([{ id: randomUUID(), type: 'playbackState', record }]);
}

export function completeLesson(learner: Learner, lessonId: string, completedAt = new Date()) {
  return savePlaybackState(learner, { lessonId, completedAt: completedAt.toISOString() });
}

export async function saveQuizAttempt(learner: Learner, lessonId: string, score: number) {
  const record = buildQuizAttempt({ id: randomUUID(), lessonId, score });
  await learner.syncStudyRecords([{ id: randomUUID(), type: 'quizAttempt', record }]);
}

export async function createCard(learner: Learner, question: QuizQuestion, dueAt = new Date()) {
  const { card } = createMissedConcept(question, undefined, new Date());
  const record = buildReviewCard({ ...card, intervalDays: 3, reps: 1, dueAt: dueAt.toISOString() });
  await learner.syncStudyRecords([{ id: randomUUID(), type: 'reviewCard', record }]);
}

export async function getServerCards(learner: Learner) {
  return (await learner.syncStudyRecords()).reviewCards;
}
