import { z, type ZodType } from 'zod';

import type { CourseSummary } from '@/data/types';

export const lessonSummarySchema = z.object({
  id: z.string(),
  courseId: z.string(),
  index: z.int(),
  title: z.string(),
  state: z.enum(['outlined', 'queued', 'generating', 'ready', 'failed']),
  estMinutes: z.number(),
  durationSec: z.number().nullable(),
  audioByteCount: z.int().nullable(),
});

export const courseListSchema: ZodType<CourseSummary[]> = z.array(
  z.object({
    id: z.string(),
    documentId: z.string(),
    documentKind: z.enum(['pdf', 'paste', 'url']),
    title: z.string(),
    status: z.enum(['outlining', 'outlined', 'generating', 'ready', 'partial', 'failed']),
    paletteIndex: z.int(),
    createdAt: z.string(),
    lessons: z.array(lessonSummarySchema),
  }),
);
