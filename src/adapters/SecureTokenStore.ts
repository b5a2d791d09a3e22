import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/dependencies/TokenStore';

const TOKEN_KEY = 'sessionToken';
// With the default accessibility, background playback could not read the token while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export class SecureTokenStore implements TokenStore {
  readToken(): Promise<string | null> {
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  }

  writeToken(token: string): Promise<void> {
    return SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
  }

  deleteToken(): Promise<void> {
    return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  }
}
