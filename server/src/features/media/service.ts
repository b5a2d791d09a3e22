import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { compact } from 'es-toolkit';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { ApiError } from '../../http/ApiError.ts';
import { cancelTask, enqueueTask } from '../../queue/tasks.ts';

const PROVISIONAL_MEDIA_LIFETIME_SEC = 60 * 60;

/**
 * Writes a media object and returns its key. The object's deletion is scheduled first, so that no crash can
 * orphan it. Call retainMedia in the transaction that stores the key.
 */
export async function writeProvisionalMedia(
  context: AppContext,
  extension: 'mp3' | 'pdf' | 'txt',
  data: Uint8Array,
): Promise<string> {
  const key = `${randomUUID()}.${extension}`;
  await enqueueTask(
    context.db,
    'deleteMedia',
    { keys: [key] },
    { key, delaySec: PROVISIONAL_MEDIA_LIFETIME_SEC },
  );
  await context.mediaStore.writeObject(key, data).catch((cause: unknown) => {
    throw new ApiError('mediaUnavailable', `The media store did not accept ${key}`, {}, { cause });
  });
  return key;
}

export async function retainMedia(transaction: Database, key: string): Promise<void> {
  await cancelTask(transaction, key);
}

/** Deletes a provisional object without waiting for its lifetime to end. */
export async function discardMedia(db: Database, key: string): Promise<void> {
  await enqueueTask(db, 'deleteMedia', { keys: [key] }, { key });
}

/** Call this in the transaction that removes the keys from their rows. */
export async function scheduleMediaDeletion(transaction: Database, keys: (string | null)[]): Promise<void> {
  await enqueueTask(transaction, 'deleteMedia', { keys: compact(keys) });
}

export function readMedia(context: AppContext, key: string): Promise<Buffer> {
  return buffer(context.mediaStore.createReadStream(key));
}
