import { z } from 'zod';

import { BillingError, type Billing } from '@/dependencies/Billing';
import type { DialogMessage } from '@/dependencies/Dialogs';
import type { ProductId, Products } from '@/domain/products';
import { StoredValue } from '@/storage/StoredValue';

const PRODUCTS: Products = {
  weekly: { price: 4.99, formattedPrice: '$4.99' },
  monthly: { price: 12.99, formattedPrice: '$12.99' },
  annual: { price: 89.99, formattedPrice: '$89.99' },
  pack: { price: 5.99, formattedPrice: '$5.99' },
};

export const PURCHASE_OUTCOMES = ['Cancel', 'Fail', 'Succeed'] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

/** The parts of a store that are outside the app: its payment prompt and the account's subscription. */
export interface FakeStore {
  promptForOutcome(prompt: DialogMessage): Promise<PurchaseOutcome>;
  readSubscription(): Promise<string | null>;
  writeSubscription(storeTransactionId: string): Promise<void>;
}

/** The server's FakePurchaseVerifier reads the product and the purchase time from this format. */
function createTransactionId(productId: ProductId): string {
  return `fake:${productId}:${Date.now()}:${Math.random()}`;
}

export class FakeBilling implements Billing {
  /** Part of the app's data, so it is lost in a reinstall until `restore` is called. */
  private readonly receipt = new StoredValue('fakeBillingReceipt', z.string().nullable());

  constructor(private readonly store: FakeStore) {}

  async getProducts(): Promise<Products> {
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<string | null> {
    const outcome = await this.store.promptForOutcome({
      title: 'Test store',
      message: `Choose the outcome of buying "${productId}" for ${PRODUCTS[productId].formattedPrice}. Nothing is charged.`,
    });
    if (outcome === 'Cancel') {
      return null;
    }
    if (outcome === 'Fail') {
      throw new BillingError('purchaseFailed', `FakeStore declined productId ${productId}`);
    }

    const storeTransactionId = createTransactionId(productId);
    if (productId !== 'pack') {
      await this.store.writeSubscription(storeTransactionId);
      await this.receipt.writeValue(storeTransactionId);
    }
    return storeTransactionId;
  }

  async restore(): Promise<string | null> {
    const storeTransactionId = await this.store.readSubscription();
    await this.receipt.writeValue(storeTransactionId);
    return storeTransactionId;
  }

  async currentEntitlement(): Promise<string | null> {
    return (await this.receipt.readValue()) ?? null;
  }
}
