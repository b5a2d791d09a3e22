import { randomUUID } from 'node:crypto';

const UPDATED_AT = '2030-01-15T11:00:00.000Z';

export function createPlaybackWrite(lesson, overrides = {}) {
  const record = {
    lessonId: lesson.id,
    positionSec: 120,
    speed: 1,
    completedAt: null,
    updatedAt: UPDATED_AT,
  };
  return { id: randomUUID(), type: 'playbackState', record: { ...record, ...overrides } };
}

export function createCardWrite(lesson, overrides = {}) {
  const [{ conceptId, prompt, explanation }] = lesson.questions;
  const record = {
    conceptId,
    lessonId: lesson.id,
    front: prompt,
    back: explanation,
    ease: 2.5,
    intervalDays: 1,
    dueAt: '2030-01-16T04:00:00.000Z',
    reps: 0,
    lapses: 0,
    deletedAt: null,
    updatedAt: UPDATED_AT,
  };
  return { id: randomUUID(), type: 'reviewCard', record: { ...record, ...overrides } };
}

export function createAttemptWrite(lesson) {
  const record = { id: randomUUID(), lessonId: lesson.id, answers: [0, 1, 2, 3], score: 2, at: UPDATED_AT };
  return { id: randomUUID(), type: 'quizAttempt', record };
}

export async function syncWrites(user, writes, cursor = null) {
  return (await user.api.post('/study/sync').send({ writes, cursor }).expect(200)).body;
}
