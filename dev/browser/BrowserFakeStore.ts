import type { DialogMessage } from '@/dependencies/Dialogs';

import { PURCHASE_OUTCOMES, type FakeStore, type PurchaseOutcome } from '../FakeBilling';
import { showDialog } from './BrowserDialogs';

const COOKIE_PREFIX = 'fakeStoreSubscription=';
const COOKIE_MAX_AGE_SEC = 365 * 24 * 60 * 60;

/** The preview keeps the app's data in localStorage, so a cookie outlives it. */
export class BrowserFakeStore implements FakeStore {
  async promptForOutcome(prompt: DialogMessage): Promise<PurchaseOutcome> {
    const buttonLabel = await showDialog(prompt, [...PURCHASE_OUTCOMES]);
    return PURCHASE_OUTCOMES.find((outcome) => outcome === buttonLabel) ?? 'Cancel';
  }

  async readSubscription(): Promise<string | null> {
    const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(COOKIE_PREFIX));
    return cookie?.slice(COOKIE_PREFIX.length) ?? null;
  }

  async writeSubscription(storeTransactionId: string): Promise<void> {
    document.cookie = `${COOKIE_PREFIX}${storeTransactionId}; path=/; max-age=${COOKIE_MAX_AGE_SEC}`;
  }
}
