import { and, eq, ne, sql } from 'drizzle-orm';
import type { Subscription } from '../../adapters/purchaseVerifier.ts';
import { entitlements } from '../../db/schema/credits.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { UserTransaction } from '../account/userTransaction.ts';
import { applyDueGrants } from './grants.ts';
import { getPeriodAt, PLAN_TERMS } from './plans.ts';
import { findEntitlementRow, isProActive } from './queries.ts';

async function assertNoOtherOwner({ db, user }: UserTransaction, storeTransactionId: string): Promise<void> {
  // Two accounts hold different user locks, so they need a common one to claim a subscription in turn.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${storeTransactionId}, 0))`);
  const otherOwnerCount = await db.$count(
    entitlements,
    and(eq(entitlements.storeTransactionId, storeTransactionId), ne(entitlements.userId, user.id)),
  );
  if (otherOwnerCount > 0) {
    throw new ApiError('subscriptionOwnedByAnotherAccount', 'storeTransactionId belongs to another account');
  }
}

/** Handles a first purchase, a change of plan and a restore alike. An expired subscription changes nothing. */
export async function attachSubscription(
  transaction: UserTransaction,
  subscription: Subscription,
): Promise<void> {
  const { db, user, now } = transaction;
  if (subscription.periodEnd <= now) return;
  await assertNoOtherOwner(transaction, subscription.storeTransactionId);

  const storedEntitlement = await findEntitlementRow(db, user.id);
  const activeEntitlement =
    storedEntitlement && isProActive(storedEntitlement, now) ? storedEntitlement : undefined;
  // A purchase that arrives late must not undo a newer change of plan.
  if (activeEntitlement && subscription.purchasedAt < activeEntitlement.purchasedAt) return;

  const grantPeriod = getPeriodAt(subscription.purchasedAt, PLAN_TERMS[subscription.plan].grantUnit, now);
  const nextGrantAt = activeEntitlement?.nextGrantAt ?? grantPeriod.start;
  const entitlement = { ...subscription, userId: user.id, active: true, nextGrantAt };
  await db
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: entitlements.userId, set: entitlement });
  await applyDueGrants(transaction, entitlement);
}
