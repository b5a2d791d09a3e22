import type { ProductId, Products } from '@/domain/products';

export type BillingErrorCode = 'storeUnavailable' | 'purchaseFailed';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

/** The app store. A method that fails rejects with BillingError. */
export interface Billing {
  getProducts(): Promise<Products>;
  /** Resolves to the store transaction id, or to null when the learner cancels. */
  purchase(productId: ProductId): Promise<string | null>;
  /** Asks the store account for its subscription. Resolves to the store transaction id, or to null for none. */
  restore(): Promise<string | null>;
  /** Resolves to the store transaction id of the subscription that this installation knows, without any prompt. */
  currentEntitlement(): Promise<string | null>;
}
