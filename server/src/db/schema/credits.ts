import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PRO_PLANS } from '../../adapters/purchaseVerifier.ts';
import { users } from './accounts.ts';
import { createTimestampColumn } from './columns.ts';
import { jobs } from './courses.ts';

/** An account that has never had Pro has no row. */
export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: text({ enum: PRO_PLANS }).notNull(),
  active: boolean().notNull(),
  storeTransactionId: text().notNull().unique('entitlements_store_transaction_id_unique'),
  purchasedAt: createTimestampColumn().notNull(),
  periodStart: createTimestampColumn().notNull(),
  periodEnd: createTimestampColumn().notNull(),
  nextGrantAt: createTimestampColumn().notNull(),
});

/** Packs and scheduled grants that have been credited. Rows name no user, so they outlive account deletion. */
export const redemptions = pgTable('redemptions', {
  keyHash: text().primaryKey(),
});

export const creditBalances = pgTable(
  'credit_balances',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    subscriptionCredits: integer().notNull().default(0),
    purchasedCredits: integer().notNull().default(0),
    reservedCredits: integer().notNull().default(0),
  },
  () => [
    check(
      'credits_are_not_negative',
      sql`least(subscription_credits, purchased_credits, reserved_credits) >= 0`,
    ),
    check('reservation_is_covered', sql`reserved_credits <= subscription_credits + purchased_credits`),
  ],
);

export const ledgerEntries = pgTable(
  'credit_ledger',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text({ enum: ['grant', 'purchase', 'reserve', 'settle', 'release', 'expireRollover'] }).notNull(),
    amount: integer().notNull(),
    relatedJobId: uuid().references(() => jobs.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.sequenceNumber), index().on(table.relatedJobId)],
);

export type EntitlementRow = typeof entitlements.$inferSelect;
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;
