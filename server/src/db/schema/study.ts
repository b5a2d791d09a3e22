import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { createTimestampColumn } from './columns.ts';
import { lessons, questions } from './courses.ts';

const syncColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  lessonId: uuid()
    .notNull()
    .references(() => lessons.id, { onDelete: 'cascade' }),
  /** The user's studyRevision at the latest write to the row. */
  revision: bigint({ mode: 'number' }).notNull(),
};

export const playbackStates = pgTable(
  'playback_states',
  {
    ...syncColumns,
    positionSec: doublePrecision().notNull(),
    speed: doublePrecision().notNull(),
    completedAt: createTimestampColumn(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lessonId] }), index().on(table.userId, table.revision)],
);

export const reviewCards = pgTable(
  'review_cards',
  {
    ...syncColumns,
    conceptId: uuid()
      .primaryKey()
      .references(() => questions.conceptId, { onDelete: 'cascade' }),
    front: text().notNull(),
    back: text().notNull(),
    ease: doublePrecision().notNull(),
    intervalDays: integer().notNull(),
    dueAt: createTimestampColumn().notNull(),
    reps: integer().notNull(),
    lapses: integer().notNull(),
    deletedAt: createTimestampColumn(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.revision), index().on(table.lessonId)],
);

export const quizAttempts = pgTable(
  'quiz_attempts',
  {
    ...syncColumns,
    id: uuid().notNull(),
    answers: integer().array().notNull(),
    score: integer().notNull(),
    at: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lessonId, table.id] }), index().on(table.userId, table.revision)],
);

/** Writes that arrived with a timestamp from the future. */
export const clampedWrites = pgTable(
  'clamped_writes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    writeId: uuid().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.writeId] })],
);
