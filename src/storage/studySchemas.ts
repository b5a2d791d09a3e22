import { z, type ZodType } from 'zod';

import type { PlaybackState, QuizAttempt, ReviewCard } from '@/data/types';

const timestampSchema = z.iso.datetime();

export const playbackStateSchema: ZodType<PlaybackState> = z.object({
  lessonId: z.string(),
  positionSec: z.number(),
  speed: z.number(),
  completedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const reviewCardSchema: ZodType<ReviewCard> = z.object({
  conceptId: z.string(),
  lessonId: z.string(),
  front: z.string(),
  back: z.string(),
  ease: z.number(),
  intervalDays: z.int(),
  dueAt: timestampSchema,
  reps: z.int(),
  lapses: z.int(),
  deletedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const quizAttemptSchema: ZodType<QuizAttempt> = z.object({
  id: z.string(),
  lessonId: z.string(),
  answers: z.array(z.int()),
  score: z.int(),
  at: timestampSchema,
});
