import { z } from 'zod';
import { QUIZ_QUESTION_COUNT } from '../../content/types.ts';
import { idSchema, timestampSchema, userTextSchema } from '../../http/schemas.ts';

export const MAX_WRITES_PER_SYNC = 200;
const MAX_CARD_TEXT_LENGTH = 4000;

const counterSchema = z.int32().min(0);

const playbackStateSchema = z
  .object({
    lessonId: idSchema,
    positionSec: z.number().min(0),
    speed: z.number().min(0.5).max(3),
    completedAt: timestampSchema.nullable().describe('Merged on its own: the earliest wins.'),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'PlaybackState' });

const reviewCardSchema = z
  .object({
    conceptId: idSchema.describe('Identifies the card.'),
    lessonId: idSchema,
    front: userTextSchema.max(MAX_CARD_TEXT_LENGTH),
    back: userTextSchema.max(MAX_CARD_TEXT_LENGTH),
    ease: z.number().min(1),
    intervalDays: counterSchema,
    dueAt: timestampSchema,
    reps: counterSchema,
    lapses: counterSchema,
    deletedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ReviewCard' });

const quizAttemptSchema = z
  .object({
    id: idSchema,
    lessonId: idSchema,
    answers: z.array(z.int().min(0).max(3)).min(QUIZ_QUESTION_COUNT).max(QUIZ_QUESTION_COUNT),
    score: z.int().min(0).max(QUIZ_QUESTION_COUNT),
    at: timestampSchema,
  })
  .meta({ id: 'QuizAttempt' });

const studyWriteSchema = z
  .discriminatedUnion('type', [
    z.object({ id: idSchema, type: z.literal('playbackState'), record: playbackStateSchema }),
    z.object({ id: idSchema, type: z.literal('reviewCard'), record: reviewCardSchema }),
    z.object({ id: idSchema, type: z.literal('quizAttempt'), record: quizAttemptSchema }),
  ])
  .meta({ id: 'StudyWrite' });

export const syncRequestSchema = z.object({
  writes: z
    .array(studyWriteSchema)
    .max(MAX_WRITES_PER_SYNC)
    .describe('A write for an unknown lesson or concept is ignored.'),
  cursor: z
    .int()
    .min(0)
    .nullish()
    .describe('From the previous response. Without it, every record is returned.'),
});

export const syncResponseSchema = z
  .object({
    playbackStates: z.array(playbackStateSchema),
    reviewCards: z.array(reviewCardSchema),
    quizAttempts: z.array(quizAttemptSchema),
    cursor: z.int(),
  })
  .meta({ id: 'StudyChanges' });

export type PlaybackState = z.output<typeof playbackStateSchema>;
export type ReviewCard = z.output<typeof reviewCardSchema>;
export type QuizAttempt = z.output<typeof quizAttemptSchema>;
export type StudyWrite = z.output<typeof studyWriteSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type StudyChanges = z.output<typeof syncResponseSchema>;
