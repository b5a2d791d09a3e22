import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

const PARTIAL_FILE_SUFFIX = '.partial';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Atomic: a reader sees the whole object or none of it. */
  writeObject(key: string, data: Uint8Array): Promise<void>;
  /** Resolves with null when no object has `key`. */
  getByteCount(key: string): Promise<number | null>;
  createReadStream(key: string, range?: ByteRange): Readable;
  /** Does nothing when no object has `key`. */
  deleteObject(key: string): Promise<void>;
}

export class DiskMediaStore implements MediaStore {
  constructor(private readonly rootDirectory: string) {}

  async writeObject(key: string, data: Uint8Array): Promise<void> {
    const path = this.getPath(key);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path + PARTIAL_FILE_SUFFIX, data, { flush: true });
    await rename(path + PARTIAL_FILE_SUFFIX, path);
  }

  async getByteCount(key: string): Promise<number | null> {
    try {
      const { size } = await stat(this.getPath(key));
      return size;
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
      throw error;
    }
  }

  createReadStream(key: string, range?: ByteRange): Readable {
    return createReadStream(this.getPath(key), range);
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
    await rm(this.getPath(key) + PARTIAL_FILE_SUFFIX, { force: true });
  }

  /** Keys start with random hexadecimal digits, so the files spread over 256 directories. */
  private getPath(key: string): string {
    return join(this.rootDirectory, key.slice(0, 2), key);
  }
}
