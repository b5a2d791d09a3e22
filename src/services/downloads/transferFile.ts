import { runWithStallTimeout } from '@/data/runWithStallTimeout';
import type { FileDownloadRequest, FileDownloadResponse, FileStore } from '@/dependencies/FileStore';
import { createUuid } from '@/utils/createUuid';

export const PARTIAL_DIRECTORY = 'partial';

/** Downloads leave this much free, so that positions and review cards can still be saved. */
const RESERVED_BYTE_COUNT = 20_000_000;

export type DownloadFailure = 'storageFull' | 'transferFailed';

/** An expected failure of a transfer. It has no `cause`, because a native error message contains the signed URL. */
export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
    this.name = 'DownloadError';
  }
}

interface TransferRequest extends FileDownloadRequest {
  expectedByteCount: number;
}

export async function requireFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < byteCount + RESERVED_BYTE_COUNT) {
    throw new DownloadError(
      'storageFull',
      `freeByteCount ${freeByteCount} is too low for byteCount ${byteCount}`,
    );
  }
}

async function downloadFile(
  fileStore: FileStore,
  request: FileDownloadRequest,
): Promise<FileDownloadResponse> {
  try {
    // Without a timeout, an iOS background session would wait for the network indefinitely.
    return await runWithStallTimeout(request, (timedRequest) => fileStore.downloadFile(timedRequest));
  } catch {
    // Neither platform has an error code for a disk that filled up during the transfer.
    await requireFreeSpace(fileStore, 0);
    throw new DownloadError('transferFailed', `transfer of ${request.path} was dropped, stalled or aborted`);
  }
}

function requireNotAborted({ path, signal }: TransferRequest): void {
  if (signal.aborted) {
    throw new DownloadError('transferFailed', `transfer of ${path} was aborted by signal`);
  }
}

async function downloadAndVerify(fileStore: FileStore, request: TransferRequest): Promise<void> {
  const { expectedByteCount } = request;
  const { status, byteCount } = await downloadFile(fileStore, request);
  if (status !== 200 || byteCount !== expectedByteCount) {
    throw new DownloadError(
      'transferFailed',
      `expected status 200 and byteCount ${expectedByteCount}, received ${status} and ${byteCount}`,
    );
  }
}

/** Downloads to a temporary file, so that a file at `request.path` is always complete. */
export async function transferFile(fileStore: FileStore, request: TransferRequest): Promise<void> {
  await requireFreeSpace(fileStore, request.expectedByteCount);
  requireNotAborted(request);
  const partialPath = `${PARTIAL_DIRECTORY}/${createUuid()}`;
  try {
    await downloadAndVerify(fileStore, { ...request, path: partialPath });
    requireNotAborted(request);
    await fileStore.moveFile(partialPath, request.path);
  } finally {
    await fileStore.deleteFile(partialPath);
  }
}
