import { randomUUID } from 'node:crypto';
import type { ProPlan } from '../../adapters/purchaseVerifier.ts';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { runUserTransaction, type TransactionContext } from '../account/userTransaction.ts';
import { attachSubscription } from './attachSubscription.ts';
import { redeemPack } from './grants.ts';
import { getPeriodAt, PLAN_TERMS } from './plans.ts';
import { refreshEntitlement } from './refreshEntitlement.ts';

export async function verifyPurchase(
  context: AppContext,
  userId: string,
  storeTransactionId: string,
): Promise<void> {
  const verification = await context.purchaseVerifier.verifyTransaction(
    storeTransactionId,
    context.clock.now(),
  );
  switch (verification.kind) {
    case 'storeUnavailable':
      throw new ApiError('storeUnavailable', 'The store cannot be reached to verify storeTransactionId');
    case 'invalid':
      throw new ApiError('purchaseInvalid', 'The store does not know storeTransactionId');
    case 'pack':
      return runUserTransaction(context, userId, (transaction) =>
        redeemPack(transaction, storeTransactionId),
      );
    case 'subscription':
      await refreshEntitlement(context, userId);
      return runUserTransaction(context, userId, (transaction) =>
        attachSubscription(transaction, verification.subscription),
      );
  }
}

/** Gives Pro without a purchase. No store knows the transaction id, so it lasts one period. */
export function grantPro(context: TransactionContext, userId: string, plan: ProPlan): Promise<void> {
  return runUserTransaction(context, userId, (transaction) => {
    const { start, end } = getPeriodAt(transaction.now, PLAN_TERMS[plan].billingUnit, transaction.now);
    return attachSubscription(transaction, {
      storeTransactionId: `support:${randomUUID()}`,
      plan,
      purchasedAt: start,
      periodStart: start,
      periodEnd: end,
    });
  });
}
