export const PRO_PLANS = ['weekly', 'monthly', 'annual'] as const;

export type ProPlan = (typeof PRO_PLANS)[number];

export interface Subscription {
  /** The id of the first purchase, which stays the same across renewals. */
  storeTransactionId: string;
  plan: ProPlan;
  purchasedAt: Date;
  periodStart: Date;
  periodEnd: Date;
}

export type Verification =
  | { kind: 'subscription'; subscription: Subscription }
  | { kind: 'pack' }
  | { kind: 'invalid' }
  | { kind: 'storeUnavailable' };

export interface PurchaseVerifier {
  /** For a subscription, reports the latest paid period that had started at `time`. */
  verifyTransaction(storeTransactionId: string, time: Date): Promise<Verification>;
}

/** No store adapter exists yet, so production accepts no transaction id. */
export const unavailablePurchaseVerifier: PurchaseVerifier = {
  verifyTransaction: async () => ({ kind: 'storeUnavailable' }),
};
