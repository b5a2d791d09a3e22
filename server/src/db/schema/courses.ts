import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { SkippedPage } from '../../extraction/types.ts';
import type { Speaker } from '../../speech/types.ts';
import { users } from './accounts.ts';
import { createTimestampColumn } from './columns.ts';
import { documents } from './documents.ts';

export interface Segment {
  speaker: Speaker;
  startSec: number;
  text: string;
  blockIndex: number | null;
}

export interface Passage {
  blockIndex: number;
  pageNumber: number | null;
  text: string;
}

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    documentId: uuid()
      .notNull()
      .unique('courses_document_id_unique')
      .references(() => documents.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    paletteIndex: integer().notNull(),
    skippedPages: jsonb().$type<SkippedPage[]>().notNull().default([]),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const jobs = pgTable(
  'generation_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null once the course is deleted. The job stays, because the ledger refers to it. */
    courseId: uuid().references(() => courses.id, { onDelete: 'set null' }),
    lessonIds: uuid().array().notNull(),
    estimatedCredits: integer().notNull(),
    reservedCredits: integer().notNull(),
    /** Null until the job has settled, which happens once. */
    settledCredits: integer(),
    state: text({ enum: ['reserved', 'running', 'settled', 'failed'] }).notNull(),
    /** The most attempts that one of its lessons has needed. */
    attempts: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.courseId)],
);

export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    title: text().notNull(),
    topics: text().array().notNull(),
    examples: text().array().notNull(),
    takeaways: text().array().notNull(),
    estMinutes: doublePrecision().notNull(),
    firstBlockIndex: integer().notNull(),
    lastBlockIndex: integer().notNull(),
    firstPageNumber: integer(),
    lastPageNumber: integer(),
    state: text({ enum: ['outlined', 'queued', 'generating', 'ready', 'failed'] })
      .notNull()
      .default('outlined'),
    jobId: uuid().references(() => jobs.id, { onDelete: 'cascade' }),
    isFree: boolean().notNull().default(false),
    /** Whether the lesson counts in its job's reservation and settlement. A failure clears it for good. */
    isBillable: boolean().notNull().default(false),
    audioPath: text(),
    audioByteCount: integer(),
    durationSec: integer(),
  },
  (table) => [
    unique('lessons_course_id_index_unique').on(table.courseId, table.index),
    index().on(table.jobId),
  ],
);

/** Apart from `lessons`, so that no list of lessons loads a transcript. */
export const lessonTranscripts = pgTable('lesson_transcripts', {
  lessonId: uuid()
    .primaryKey()
    .references(() => lessons.id, { onDelete: 'cascade' }),
  segments: jsonb().$type<Segment[]>().notNull(),
  /** The source blocks that the segments and the quiz cite. */
  passages: jsonb().$type<Passage[]>().notNull(),
});

export const questions = pgTable(
  'quiz_questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    conceptId: uuid().notNull().unique('quiz_questions_concept_id_unique').defaultRandom(),
    conceptName: text().notNull(),
    prompt: text().notNull(),
    options: text().array().notNull(),
    correctIndex: integer().notNull(),
    explanation: text().notNull(),
    blockIndex: integer(),
    segmentIndex: integer().notNull(),
    clipPath: text(),
    clipByteCount: integer(),
    clipDurationSec: integer(),
  },
  (table) => [unique('quiz_questions_lesson_id_index_unique').on(table.lessonId, table.index)],
);

export type CourseRow = typeof courses.$inferSelect;
export type JobRow = typeof jobs.$inferSelect;
export type LessonRow = typeof lessons.$inferSelect;
export type QuestionRow = typeof questions.$inferSelect;
