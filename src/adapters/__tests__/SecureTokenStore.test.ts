import { keychain } from '@test/doubles/FakeKeychain';

import { SecureTokenStore } from '../SecureTokenStore';

jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () => jest.requireActual('@test/doubles/FakeKeychain').keychain,
);

const tokenStore = new SecureTokenStore();

beforeEach(() => keychain.resetState());

it('reads null before a token is written', async () => {
  expect(await tokenStore.readToken()).toBeNull();
});

it('reads the token that was written last', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.writeToken('token-2');

  expect(await tokenStore.readToken()).toBe('token-2');
});

it('reads the token while the phone is locked', async () => {
  await tokenStore.writeToken('token-1');

  keychain.isLocked = true;

  expect(await tokenStore.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});
