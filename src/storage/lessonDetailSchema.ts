import { z } from 'zod';

import type { LessonDetail } from '@/data/types';

const segmentSchema = z.object({
  speaker: z.enum(['hostA', 'hostB']),
  startSec: z.number(),
  text: z.string(),
  blockIndex: z.int().nullable(),
});

const questionSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  conceptId: z.string(),
  conceptName: z.string(),
  prompt: z.string(),
  options: z.array(z.string()),
  correctIndex: z.int(),
  explanation: z.string(),
  blockIndex: z.int().nullable(),
  segmentIndex: z.int(),
  clipDurationSec: z.number().nullable(),
  clipByteCount: z.int().nullable(),
});

const passageSchema = z.object({ blockIndex: z.int(), pageNumber: z.int().nullable(), text: z.string() });

/** Only a ready lesson is stored. */
export const lessonDetailSchema: z.ZodType<LessonDetail> = z.object({
  id: z.string(),
  courseId: z.string(),
  documentId: z.string(),
  jobId: z.string().nullable(),
  index: z.int(),
  title: z.string(),
  state: z.literal('ready'),
  isFree: z.boolean(),
  estMinutes: z.number(),
  durationSec: z.number().nullable(),
  audioByteCount: z.int().nullable(),
  firstPageNumber: z.int().nullable(),
  lastPageNumber: z.int().nullable(),
  topics: z.array(z.string()),
  examples: z.array(z.string()),
  takeaways: z.array(z.string()),
  transcript: z.array(segmentSchema),
  questions: z.array(questionSchema),
  passages: z.array(passageSchema),
});
