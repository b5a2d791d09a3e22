import { bigint, boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: createTimestampColumn().notNull(),
  isOnboarded: boolean().notNull().default(false),
  freeLessonUsed: boolean().notNull().default(false),
  examName: text(),
  examDate: date(),
  /** HH:mm in the phone's time zone. */
  notifyTime: text().notNull().default('19:30'),
  /** Incremented by each sync that writes. A sync cursor is a value of this counter. */
  studyRevision: bigint({ mode: 'number' }).notNull().default(0),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
