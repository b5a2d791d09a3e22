import { z } from 'zod';
import { lessons } from '../../db/schema/courses.ts';
import { idSchema } from '../../http/schemas.ts';
import { SPEAKERS } from '../../speech/types.ts';

export const lessonSummarySchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    index: z.int(),
    title: z.string(),
    state: z.enum(lessons.state.enumValues).meta({ id: 'LessonState' }),
    estMinutes: z.number(),
    durationSec: z.int().nullable(),
    audioByteCount: z.int().nullable(),
  })
  .meta({ id: 'LessonSummary' });

export const lessonSchema = lessonSummarySchema
  .extend({
    topics: z.array(z.string()),
    examples: z.array(z.string()),
    takeaways: z.array(z.string()),
    firstPageNumber: z.int().nullable(),
    lastPageNumber: z.int().nullable(),
    isFree: z.boolean(),
    jobId: idSchema.nullable().describe('The job to retry when state is "failed".'),
  })
  .meta({ id: 'Lesson' });

const passageReferenceSchema = z.int().nullable().describe("The blockIndex of one of the lesson's passages.");

const segmentSchema = z
  .object({
    speaker: z.enum(SPEAKERS),
    startSec: z.number(),
    text: z.string(),
    blockIndex: passageReferenceSchema,
  })
  .meta({ id: 'Segment' });

const questionSchema = z
  .object({
    id: idSchema,
    lessonId: idSchema,
    conceptId: idSchema,
    conceptName: z.string(),
    prompt: z.string(),
    options: z.array(z.string()),
    correctIndex: z.int(),
    explanation: z.string(),
    blockIndex: passageReferenceSchema,
    segmentIndex: z.int().describe('The transcript segment that teaches the answer.'),
    clipDurationSec: z
      .int()
      .nullable()
      .describe('Null until the spoken clip is made, soon after the lesson.'),
    clipByteCount: z.int().nullable(),
  })
  .meta({ id: 'QuizQuestion' });

const passageSchema = z
  .object({ blockIndex: z.int(), pageNumber: z.int().nullable(), text: z.string() })
  .meta({ id: 'Passage' });

export const lessonDetailSchema = lessonSchema
  .extend({
    documentId: idSchema,
    transcript: z.array(segmentSchema).describe('Empty until state is "ready", like questions and passages.'),
    questions: z.array(questionSchema),
    passages: z.array(passageSchema),
  })
  .meta({ id: 'LessonDetail' });

export type LessonSummary = z.output<typeof lessonSummarySchema>;
export type Lesson = z.output<typeof lessonSchema>;
export type LessonDetail = z.output<typeof lessonDetailSchema>;
