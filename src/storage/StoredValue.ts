import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { parseJson } from '@/utils/parseJson';

import { getStorageKey } from './storageKeys';

/** One JSON value in AsyncStorage. Android holds about 2 MB in a value and 6 MB in all. */
export class StoredValue<Value> {
  private readonly key: string;

  constructor(
    name: string,
    private readonly schema: ZodType<Value>,
  ) {
    this.key = getStorageKey(name);
  }

  /** Resolves to undefined when the value is absent or does not match the schema. */
  async readValue(): Promise<Value | undefined> {
    const json = await AsyncStorage.getItem(this.key);
    return json === null ? undefined : parseJson(json, this.schema);
  }

  writeValue(value: Value): Promise<void> {
    return AsyncStorage.setItem(this.key, JSON.stringify(value));
  }

  removeValue(): Promise<void> {
    return AsyncStorage.removeItem(this.key);
  }
}
