import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { z } from 'zod';

import { accountQueryKey, getAccountQueryOptions } from '@/data/account';
import { unwrapResponse, type ApiClient } from '@/data/apiClient';
import { hasErrorCode } from '@/data/errors';
import { ledgerQueryKey } from '@/data/ledger';
import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { Account } from '@/data/types';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import type { ProductId } from '@/domain/products';
import { StoredValue } from '@/storage/StoredValue';

import type { Connectivity } from '../connectivity/Connectivity';
import type { UserService } from '../session/UserService';

const pendingPurchasesSchema = z.array(z.object({ userId: z.string(), storeTransactionId: z.string() }));

type PendingPurchases = z.infer<typeof pendingPurchasesSchema>;

/** 'pending' means that the store has been paid and the server has not confirmed it yet. */
export type PurchaseStatus = 'completed' | 'pending' | 'cancelled' | 'proRequired';
export type RestoreStatus = 'restored' | 'notFound';

interface PurchaseServiceOptions extends Pick<AppDependencies, 'billing' | 'errorReporter'> {
  api: ApiClient;
  connectivity: Connectivity;
  queryClient: QueryClient;
}

/** After any other error, a later attempt can still credit the purchase. */
function isFinalRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'purchaseInvalid') || hasErrorCode(error, 'subscriptionOwnedByAnotherAccount');
}

/** Carries store transactions to the server. A purchase stays on the device until the server accepts or refuses it. */
export class PurchaseService implements UserService {
  private readonly storedPurchases = new StoredValue('pendingPurchases', pendingPurchasesSchema);
  private pendingPurchases: PendingPurchases = [];
  private userId: string | null = null;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(private readonly options: PurchaseServiceOptions) {}

  async start(userId: string): Promise<void> {
    this.userId = userId;
    this.pendingPurchases = (await this.storedPurchases.readValue()) ?? [];
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        void this.sendPendingPurchases();
      }
    });
    this.unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      this.options.connectivity.addReconnectListener(() => this.syncPurchases()),
    ];
    void this.syncPurchases();
  }

  stop(): void {
    this.userId = null;
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** A pending purchase is paid for, so it stays in storage until its buyer signs in again. */
  clearUserData(): void {}

  async purchaseProduct(productId: ProductId): Promise<PurchaseStatus> {
    const { userId } = this;
    if (userId === null) {
      throw new Error('purchaseProduct requires a signed-in user');
    }
    if (productId === 'pack' && !(await this.fetchAccount()).entitlement.active) {
      return 'proRequired';
    }
    const storeTransactionId = await this.options.billing.purchase(productId);
    if (storeTransactionId === null) {
      return 'cancelled';
    }
    await this.setPendingPurchases([...this.pendingPurchases, { userId, storeTransactionId }]);
    return this.sendPurchase(storeTransactionId);
  }

  async restoreSubscription(): Promise<RestoreStatus> {
    const storeTransactionId = await this.options.billing.restore();
    if (storeTransactionId === null) {
      return 'notFound';
    }
    const { entitlement } = await this.verifyTransaction(storeTransactionId);
    return entitlement.active ? 'restored' : 'notFound';
  }

  private async syncPurchases(): Promise<void> {
    await this.sendPendingPurchases();
    await this.sendCurrentEntitlement().catch(this.handleError);
  }

  private async sendPendingPurchases(): Promise<void> {
    for (const { userId, storeTransactionId } of this.pendingPurchases) {
      if (userId === this.userId) {
        await this.sendPurchase(storeTransactionId).catch(this.handleError);
      }
    }
  }

  /** Reactivates Pro when the store renewed it after the server had ended it. */
  private async sendCurrentEntitlement(): Promise<void> {
    const storeTransactionId = await this.options.billing.currentEntitlement();
    // A pending purchase may be another user's, and the server gives a subscription to the first who sends it.
    const isPending = this.pendingPurchases.some(
      (purchase) => purchase.storeTransactionId === storeTransactionId,
    );
    if (storeTransactionId !== null && !isPending) {
      await this.verifyTransaction(storeTransactionId);
    }
  }

  private async sendPurchase(storeTransactionId: string): Promise<PurchaseStatus> {
    try {
      await this.verifyTransaction(storeTransactionId);
    } catch (error) {
      if (isFinalRefusal(error)) {
        await this.removePendingPurchase(storeTransactionId);
        throw error;
      }
      this.handleError(error);
      return 'pending';
    }
    await this.removePendingPurchase(storeTransactionId);
    return 'completed';
  }

  private async verifyTransaction(storeTransactionId: string): Promise<Account> {
    const { api, queryClient } = this.options;
    const account = await unwrapResponse(api.POST('/entitlements/verify', { body: { storeTransactionId } }));
    // The learner may have signed out while the request was in flight.
    if (account.user.id === this.userId) {
      await queryClient.cancelQueries({ queryKey: accountQueryKey });
      queryClient.setQueryData(accountQueryKey, account);
      void queryClient.invalidateQueries({ queryKey: ledgerQueryKey });
    }
    return account;
  }

  private fetchAccount(): Promise<Account> {
    const { api, queryClient } = this.options;
    return queryClient.fetchQuery({ ...getAccountQueryOptions(api), staleTime: 0 });
  }

  private removePendingPurchase(storeTransactionId: string): Promise<void> {
    return this.setPendingPurchases(
      this.pendingPurchases.filter((purchase) => purchase.storeTransactionId !== storeTransactionId),
    );
  }

  /** A failed write is only reported, because it must not keep a paid purchase from being sent. */
  private async setPendingPurchases(purchases: PendingPurchases): Promise<void> {
    this.pendingPurchases = purchases;
    await this.storedPurchases.writeValue(purchases).catch(this.options.errorReporter.captureError);
  }

  private readonly handleError = (error: unknown): void => {
    reportUnexpectedError(this.options.errorReporter, error);
  };
}
