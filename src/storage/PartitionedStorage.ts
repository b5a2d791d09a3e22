import AsyncStorage from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';

import { parseJson } from '@/utils/parseJson';

import { getStorageKey } from './storageKeys';

interface StoredEntries<Value> {
  entries: Map<string, Value>;
  /** False when a partition failed validation and was removed. */
  isComplete: boolean;
}

/**
 * A map with uuid keys, stored as 16 AsyncStorage values, one for each last digit.
 *
 * A single value would exceed Android's 2 MB row limit. One value per entry would be slow on iOS, which keeps all
 * values under 1 KB in one file and rewrites that file on every write.
 */
export class PartitionedStorage<Value> {
  private readonly keyPrefix: string;
  private readonly partitionSchema: ZodType<Record<string, Value>>;

  constructor(name: string, valueSchema: ZodType<Value>) {
    this.keyPrefix = getStorageKey(`${name}.`);
    this.partitionSchema = z.record(z.string(), valueSchema);
  }

  async readEntries(): Promise<StoredEntries<Value>> {
    const storedValues = await AsyncStorage.multiGet(await this.listPartitionKeys());
    const entries: [string, Value][] = [];
    let isComplete = true;
    for (const [partitionKey, json] of storedValues) {
      const partition = parseJson(json ?? '', this.partitionSchema);
      if (partition) {
        entries.push(...Object.entries(partition));
      } else {
        isComplete = false;
        await AsyncStorage.removeItem(partitionKey);
      }
    }
    return { entries: new Map(entries), isComplete };
  }

  /** Writes only the partitions that hold `changedKeys`. */
  async writeEntries(entries: ReadonlyMap<string, Value>, changedKeys: string[]): Promise<void> {
    const partitions = new Map<string, Record<string, Value>>(
      changedKeys.map((key) => [this.getPartitionKey(key), {}]),
    );
    for (const [key, value] of entries) {
      const partition = partitions.get(this.getPartitionKey(key));
      if (partition) {
        partition[key] = value;
      }
    }
    await AsyncStorage.multiSet([...partitions].map(([key, partition]) => [key, JSON.stringify(partition)]));
  }

  async removeEntries(): Promise<void> {
    const partitionKeys = await this.listPartitionKeys();
    await Promise.all(partitionKeys.map((key) => AsyncStorage.removeItem(key)));
  }

  private getPartitionKey(entryKey: string): string {
    return this.keyPrefix + entryKey.slice(-1);
  }

  private async listPartitionKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }
}
