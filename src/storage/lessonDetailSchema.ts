import { z } from 'zod';

import type { LessonDetail } from '@/data/types';

import { lessonSummarySchema } from './courseListSchema';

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

export const lessonDetailSchema: z.ZodType<LessonDetail> = lessonSummarySchema.extend({
  documentId: z.string(),
  jobId: z.string().nullable(),
  isFree: z.boolean(),
  firstPageNumber: z.int().nullable(),
  lastPageNumber: z.int().nullable(),
  topics: z.array(z.string()),
  examples: z.array(z.string()),
  takeaways: z.array(z.string()),
  transcript: z.array(segmentSchema),
  questions: z.array(questionSchema),
  passages: z.array(passageSchema),
});
