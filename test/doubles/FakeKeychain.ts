/** The iOS native module of expo-secure-store, under the library's real JavaScript. */
class FakeKeychain {
  readonly AFTER_FIRST_UNLOCK = 0;
  isLocked = false;

  private readonly items = new Map<string, { value: string; keychainAccessible?: number }>();

  resetState() {
    this.isLocked = false;
    this.items.clear();
  }

  async getValueWithKeyAsync(key: string) {
    const item = this.items.get(key);
    if (item && this.isLocked && item.keychainAccessible !== this.AFTER_FIRST_UNLOCK) {
      throw new Error(`keychain item ${key} is not accessible while the device is locked`);
    }
    return item?.value ?? null;
  }

  async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: number }) {
    this.items.set(key, { value, ...options });
  }

  async deleteValueWithKeyAsync(key: string) {
    this.items.delete(key);
  }
}

export const keychain = new FakeKeychain();
