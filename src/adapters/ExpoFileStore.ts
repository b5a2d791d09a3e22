import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';

import type {
  FileDownloadRequest,
  FileDownloadResponse,
  FileStore,
  StoredFile,
} from '@/dependencies/FileStore';

import { deleteIfExists } from './deleteIfExists';

/** The native module rejects a destination that exists or whose directory does not. */
function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfExists(file);
  return file;
}

export class ExpoFileStore implements FileStore {
  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map(({ name, size }) => ({ name, byteCount: size }));
  }

  async readText(path: string): Promise<string | null> {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  }

  async writeText(path: string, text: string): Promise<void> {
    prepareDestination(path).write(text);
  }

  /** Only the legacy API has progress and cancellation. On iOS its task continues while the app is suspended. */
  async downloadFile({ url, path, signal, onProgress }: FileDownloadRequest): Promise<FileDownloadResponse> {
    const file = prepareDestination(path);
    const task = createDownloadResumable(url, file.uri, {}, (progress) =>
      onProgress?.(progress.totalBytesWritten),
    );
    signal.addEventListener('abort', () => task.cancelAsync());

    const result = signal.aborted ? null : await task.downloadAsync();
    if (!result) {
      throw new Error(`download of ${path} was aborted by signal`);
    }
    return { status: result.status, byteCount: file.size };
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    new File(Paths.document, sourcePath).move(prepareDestination(destinationPath));
  }

  async deleteFile(path: string): Promise<void> {
    deleteIfExists(new File(Paths.document, path));
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    deleteIfExists(new Directory(Paths.document, directoryPath));
  }

  async getFileUri(path: string): Promise<string> {
    return new File(Paths.document, path).uri;
  }

  async getFreeByteCount(): Promise<number> {
    return Paths.availableDiskSpace;
  }
}
