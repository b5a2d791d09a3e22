import { Readable } from 'node:stream';
import type { ByteRange, MediaStore } from '../../src/adapters/DiskMediaStore.ts';

export class InMemoryMediaStore implements MediaStore {
  readonly objects = new Map<string, Uint8Array>();

  async writeObject(key: string, data: Uint8Array): Promise<void> {
    this.objects.set(key, data);
  }

  async getByteCount(key: string): Promise<number | null> {
    return this.objects.get(key)?.length ?? null;
  }

  createReadStream(key: string, range?: ByteRange): Readable {
    const data = this.objects.get(key);
    if (!data) throw new Error(`No media object has key ${key}`);
    return Readable.from([range ? data.subarray(range.start, range.end + 1) : data]);
  }

  async deleteObject(key: string): Promise<void> {
    this.objects.delete(key);
  }
}
