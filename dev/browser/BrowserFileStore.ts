import { createStore, del, delMany, entries, get, set } from 'idb-keyval';

import type {
  FileDownloadRequest,
  FileDownloadResponse,
  FileStore,
  StoredFile,
} from '@/dependencies/FileStore';

/** Keeps each file as a Blob in IndexedDB, so that downloads survive a reload. */
export class BrowserFileStore implements FileStore {
  private readonly blobStore = createStore('rehear', 'files');

  async listFiles(directory: string): Promise<StoredFile[]> {
    const prefix = `${directory}/`;
    return (await entries<string, Blob>(this.blobStore))
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, blob]) => ({ name: path.slice(prefix.length), byteCount: blob.size }));
  }

  async readText(path: string): Promise<string | null> {
    const blob = await get<Blob>(path, this.blobStore);
    return blob ? blob.text() : null;
  }

  writeText(path: string, text: string): Promise<void> {
    return set(path, new Blob([text]), this.blobStore);
  }

  async downloadFile({ url, path, signal, onProgress }: FileDownloadRequest): Promise<FileDownloadResponse> {
    const { body, headers, status } = await fetch(url, { signal });
    let writtenByteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller): void {
        writtenByteCount += chunk.length;
        onProgress?.(writtenByteCount);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(body?.pipeThrough(progressStream), { headers }).blob();
    await set(path, blob, this.blobStore);
    return { status, byteCount: blob.size };
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await set(destinationPath, await this.readBlob(sourcePath), this.blobStore);
    await this.deleteFile(sourcePath);
  }

  deleteFile(path: string): Promise<void> {
    return del(path, this.blobStore);
  }

  async deleteDirectory(directory: string): Promise<void> {
    const paths = (await this.listFiles(directory)).map(({ name }) => `${directory}/${name}`);
    await delMany(paths, this.blobStore);
  }

  async getFileUri(path: string): Promise<string> {
    return URL.createObjectURL(await this.readBlob(path));
  }

  /** A page cannot read the free space of the disk. */
  async getFreeByteCount(): Promise<number> {
    return Infinity;
  }

  private async readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, this.blobStore);
    if (blob === undefined) {
      throw new Error(`file ${path} does not exist`);
    }
    return blob;
  }
}
