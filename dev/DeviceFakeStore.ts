import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Alert } from 'react-native';

import type { DialogMessage } from '@/dependencies/Dialogs';

import { PURCHASE_OUTCOMES, type FakeStore, type PurchaseOutcome } from './FakeBilling';

const SUBSCRIPTION_KEY = 'fakeStoreSubscription';

/** Secure storage outlives AsyncStorage and, on iOS, a reinstall. Android erases it with the app. */
export class DeviceFakeStore implements FakeStore {
  promptForOutcome({ title, message }: DialogMessage): Promise<PurchaseOutcome> {
    return new Promise((resolve) => {
      const buttons = PURCHASE_OUTCOMES.map((outcome) => ({
        text: outcome,
        onPress: () => resolve(outcome),
      }));
      Alert.alert(title, message, buttons);
    });
  }

  readSubscription(): Promise<string | null> {
    return getItemAsync(SUBSCRIPTION_KEY);
  }

  writeSubscription(storeTransactionId: string): Promise<void> {
    return setItemAsync(SUBSCRIPTION_KEY, storeTransactionId);
  }
}
