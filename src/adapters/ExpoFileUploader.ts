import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system/legacy';

import type { FileUploader, UploadRequest, UploadResponse } from '@/dependencies/FileUploader';

import { UPLOAD_DIRECTORY } from './cachePaths';

const UNSAFE_FILE_NAME_CHARACTERS = /[/\\"\r\n]/g;

async function runUploadTask(fileUri: string, request: UploadRequest): Promise<UploadResponse> {
  const { url, headers, fieldName, mimeType, signal, onProgress } = request;
  const task = FileSystem.createUploadTask(
    url,
    fileUri,
    {
      headers,
      fieldName,
      mimeType,
      uploadType: FileSystem.FileSystemUploadType.MULTIPART,
      // An iOS background session never fails offline: it retries until the network returns.
      sessionType: FileSystem.FileSystemSessionType.FOREGROUND,
    },
    (progress) => onProgress(progress.totalBytesSent / progress.totalBytesExpectedToSend),
  );
  signal.addEventListener('abort', () => task.cancelAsync());

  const result = signal.aborted ? null : await task.uploadAsync();
  if (!result) {
    throw new Error('upload was aborted by signal');
  }
  return { status: result.status, body: result.body };
}

export class ExpoFileUploader implements FileUploader {
  /** The native task sends the name on disk, and the picker's copy is named with a UUID, so a renamed copy is sent. */
  async uploadFile(request: UploadRequest): Promise<UploadResponse> {
    const fileName = request.file.name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
    const directoryUri = `${FileSystem.cacheDirectory}${UPLOAD_DIRECTORY}/${randomUUID()}/`;
    const fileUri = directoryUri + encodeURIComponent(fileName);
    await FileSystem.makeDirectoryAsync(directoryUri, { intermediates: true });
    try {
      await FileSystem.copyAsync({ from: request.file.uri, to: fileUri });
      return await runUploadTask(fileUri, request);
    } finally {
      await FileSystem.deleteAsync(directoryUri, { idempotent: true });
    }
  }
}
