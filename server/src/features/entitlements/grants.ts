import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { entitlements, redemptions, type EntitlementRow } from '../../db/schema/credits.ts';
import type { UserTransaction } from '../account/userTransaction.ts';
import { addPurchasedCredits, grantSubscriptionCredits } from '../credits/service.ts';
import { CREDITS_PER_PACK, getPeriodAt, PLAN_TERMS } from './plans.ts';

/** Resolves with true only the first time that any account presents `key`. */
async function claimRedemption(db: Database, key: string): Promise<boolean> {
  const { rowCount } = await db
    .insert(redemptions)
    .values({ keyHash: hash('sha256', key) })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function redeemPack(transaction: UserTransaction, storeTransactionId: string): Promise<void> {
  if (await claimRedemption(transaction.db, `pack:${storeTransactionId}`)) {
    await addPurchasedCredits(transaction, CREDITS_PER_PACK);
  }
}

/** Grants each scheduled date that has come and is paid for, and advances nextGrantAt past them. */
export async function applyDueGrants(
  transaction: UserTransaction,
  entitlement: EntitlementRow,
): Promise<void> {
  const { db, now } = transaction;
  const { userId, plan, storeTransactionId, purchasedAt, periodStart, periodEnd } = entitlement;
  const { grantCredits, grantUnit } = PLAN_TERMS[plan];
  // The store's clock can be ahead of the server's, and a new subscriber must not wait for the first grant.
  const dueTime = now > periodStart ? now : periodStart;

  let { nextGrantAt } = entitlement;
  while (nextGrantAt <= dueTime && nextGrantAt < periodEnd) {
    const grantPeriod = getPeriodAt(purchasedAt, grantUnit, nextGrantAt);
    if (await claimRedemption(db, `grant:${grantPeriod.start.toISOString()}:${storeTransactionId}`)) {
      await grantSubscriptionCredits(transaction, grantCredits);
    }
    nextGrantAt = grantPeriod.end;
  }
  await db.update(entitlements).set({ nextGrantAt }).where(eq(entitlements.userId, userId));
}
