import { BillingError, type Billing } from '@/dependencies/Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('storeUnavailable', 'This build has no store adapter'));
}

/** Production has no App Store or Google Play adapter, so it reports the store as unreachable. */
export class UnavailableBilling implements Billing {
  readonly getProducts = rejectAsUnavailable;
  readonly purchase = rejectAsUnavailable;
  readonly restore = rejectAsUnavailable;

  async currentEntitlement(): Promise<null> {
    return null;
  }
}
