import { bigint, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns.ts';

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerPoolId: text().primaryKey(),
  updatedAt: createTimestampColumn().notNull().defaultNow(),
});
