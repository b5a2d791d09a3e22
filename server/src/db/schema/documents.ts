import { bigint, index, integer, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { MATERIAL_ERROR_CODES } from '../../extraction/MaterialError.ts';
import type { SourceBlock } from '../../extraction/types.ts';
import { users } from './accounts.ts';
import { createTimestampColumn } from './columns.ts';

export interface Citation {
  blockIndex: number;
  pageNumber: number | null;
  lessonId: string | null;
  lessonIndex: number | null;
  quote: string;
}

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['pdf', 'paste', 'url'] }).notNull(),
    /** The file name or host name until the document is ready, then the title of its course. */
    title: text(),
    /** The media key of the uploaded PDF or the pasted text. */
    storagePath: text(),
    sourceUrl: text(),
    textLength: integer().notNull().default(0),
    pageCount: integer(),
    status: text({ enum: ['uploading', 'extracting', 'ready', 'failed'] }).notNull(),
    failureReason: text({ enum: [...MATERIAL_ERROR_CODES, 'processingFailed'] }),
    askCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Apart from `documents`, so that reading a document's status does not load megabytes of text. */
export const documentContents = pgTable('document_contents', {
  documentId: uuid()
    .primaryKey()
    .references(() => documents.id, { onDelete: 'cascade' }),
  blocks: json().$type<SourceBlock[]>().notNull(),
});

export const askMessages = pgTable(
  'ask_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    citations: jsonb().$type<Citation[]>().notNull(),
    at: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.documentId, table.sequenceNumber)],
);

export type DocumentRow = typeof documents.$inferSelect;
export type AskMessageRow = typeof askMessages.$inferSelect;
