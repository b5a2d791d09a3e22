import type { FakeStore, PurchaseOutcome } from '../../dev/FakeBilling';

export class InMemoryFakeStore implements FakeStore {
  /** The answer to every payment prompt. */
  outcome: PurchaseOutcome = 'Succeed';
  promptCount = 0;
  subscription: string | null = null;

  async promptForOutcome() {
    this.promptCount += 1;
    return this.outcome;
  }

  async readSubscription() {
    return this.subscription;
  }

  async writeSubscription(storeTransactionId: string) {
    this.subscription = storeTransactionId;
  }
}
