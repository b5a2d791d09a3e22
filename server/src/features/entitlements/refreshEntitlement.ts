import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { AppContext } from '../../context.ts';
import { entitlements, type EntitlementRow } from '../../db/schema/credits.ts';
import { tryUserTransaction } from '../account/userTransaction.ts';
import { applyDueGrants } from './grants.ts';
import { findEntitlementRow } from './queries.ts';

/** Follows consecutive renewals up to the present. The result is inactive if the store does not confirm one. */
async function followRenewals(context: AppContext, entitlement: EntitlementRow): Promise<EntitlementRow> {
  let { periodStart, periodEnd } = entitlement;
  while (periodEnd <= context.clock.now()) {
    const verification = await context.purchaseVerifier.verifyTransaction(
      entitlement.storeTransactionId,
      periodEnd,
    );
    const isRenewed = verification.kind === 'subscription' && verification.subscription.periodEnd > periodEnd;
    if (!isRenewed) return { ...entitlement, periodStart, periodEnd, active: false };
    ({ periodStart, periodEnd } = verification.subscription);
  }
  return { ...entitlement, periodStart, periodEnd };
}

/** Renews or ends the user's subscription if its period is over, and applies the grants that are due. */
export async function refreshEntitlement(context: AppContext, userId: string): Promise<void> {
  const entitlement = await findEntitlementRow(context.db, userId);
  if (!entitlement?.active) return;
  // The store is called before the transaction, so that a slow store holds no lock.
  const refreshedEntitlement = await followRenewals(context, entitlement);

  await tryUserTransaction(context, userId, async (transaction) => {
    const hasChangedMeanwhile = !isEqual(await findEntitlementRow(transaction.db, userId), entitlement);
    if (hasChangedMeanwhile) return;
    await transaction.db
      .update(entitlements)
      .set(refreshedEntitlement)
      .where(eq(entitlements.userId, userId));
    await applyDueGrants(transaction, refreshedEntitlement);
  });
}
