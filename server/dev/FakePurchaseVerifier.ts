import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { PRO_PLANS, type PurchaseVerifier, type Verification } from '../src/adapters/purchaseVerifier.ts';
import { getPeriodAt, PLAN_TERMS } from '../src/features/entitlements/plans.ts';

const productIdSchema = z.enum([...PRO_PLANS, 'pack']);

/** The app's FakeBilling writes ids of the form fake:<productId>:<purchase time in Unix milliseconds>:<nonce>. */
const transactionIdPartsSchema = z.tuple([
  z.literal('fake'),
  productIdSchema,
  z
    .string()
    .regex(/^\d{13}$/)
    .transform((milliseconds) => new Date(Number(milliseconds))),
  z.string().min(1),
]);

export function createFakeTransactionId(
  productId: z.output<typeof productIdSchema>,
  purchasedAt: Date,
): string {
  return `fake:${productId}:${purchasedAt.getTime()}:${randomUUID()}`;
}

/** Accepts any well-formed id. A subscription renews until cancelSubscription is called. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  private readonly cancellationTimes = new Map<string, Date>();

  cancelSubscription(storeTransactionId: string, time: Date): void {
    this.cancellationTimes.set(storeTransactionId, time);
  }

  async verifyTransaction(storeTransactionId: string, time: Date): Promise<Verification> {
    const parts = transactionIdPartsSchema.safeParse(storeTransactionId.split(':')).data;
    if (!parts) return { kind: 'invalid' };
    const [, productId, purchasedAt] = parts;
    if (productId === 'pack') return { kind: 'pack' };

    const cancelledAt = this.cancellationTimes.get(storeTransactionId);
    const paidTime = cancelledAt && cancelledAt < time ? cancelledAt : time;
    const { start, end } = getPeriodAt(purchasedAt, PLAN_TERMS[productId].billingUnit, paidTime);
    return {
      kind: 'subscription',
      subscription: { storeTransactionId, plan: productId, purchasedAt, periodStart: start, periodEnd: end },
    };
  }
}
