import { z } from 'zod';
import { SKIP_REASONS } from '../../extraction/types.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { documentKindSchema } from '../documents/schemas.ts';
import { lessonSchema, lessonSummarySchema } from '../lessons/schemas.ts';

const courseStatusSchema = z
  .enum(['outlining', 'outlined', 'generating', 'ready', 'partial', 'failed'])
  .meta({ id: 'CourseStatus' });

const courseFields = {
  id: idSchema,
  documentId: idSchema,
  documentKind: documentKindSchema,
  title: z.string(),
  status: courseStatusSchema,
  paletteIndex: z.int().describe("One more than that of the account's previous course."),
  createdAt: timestampSchema,
};

const courseSummarySchema = z
  .object({ ...courseFields, lessons: z.array(lessonSummarySchema) })
  .meta({ id: 'CourseSummary' });

export const courseListSchema = z.object({ courses: z.array(courseSummarySchema).describe('Newest first.') });

const skippedPageSchema = z
  .object({ pageNumber: z.int(), reason: z.enum(SKIP_REASONS) })
  .meta({ id: 'SkippedPage' });

export const courseSchema = z
  .object({
    ...courseFields,
    pageCount: z.int().nullable(),
    skippedPages: z.array(skippedPageSchema),
    lessons: z.array(lessonSchema),
  })
  .meta({ id: 'Course' });

export type CourseStatus = z.output<typeof courseStatusSchema>;
export type CourseSummary = z.output<typeof courseSummarySchema>;
export type Course = z.output<typeof courseSchema>;
