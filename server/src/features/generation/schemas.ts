import { z } from 'zod';
import { jobs } from '../../db/schema/courses.ts';
import { idSchema } from '../../http/schemas.ts';

const lessonIdsSchema = z.array(idSchema).min(1).max(1000).describe('Outlined lessons of one course.');

export const estimateRequestSchema = z.object({ lessonIds: lessonIdsSchema });

export const estimateSchema = z
  .object({
    estimatedMinutes: z.number(),
    estimatedCredits: z.int().describe('Excludes lesson 0 while the free lesson is unused.'),
    availableCredits: z.int(),
    affordableLessonIds: z.array(idSchema).describe('The leading lessons that availableCredits covers.'),
  })
  .meta({ id: 'Estimate' });

export const createJobSchema = z.object({ lessonIds: lessonIdsSchema, confirmedCredits: z.int().min(0) });

export const jobSchema = z
  .object({
    id: idSchema,
    courseId: idSchema.nullable(),
    lessonIds: z.array(idSchema),
    estimatedCredits: z.int(),
    reservedCredits: z.int(),
    settledCredits: z.int().nullable(),
    state: z
      .enum(jobs.state.enumValues)
      .describe('A finished job is "failed" if none of its lessons is ready.'),
    attempts: z.int(),
  })
  .meta({ id: 'GenerationJob' });

export type Estimate = z.output<typeof estimateSchema>;
export type JobRequest = z.output<typeof createJobSchema>;
export type GenerationJob = z.output<typeof jobSchema>;
