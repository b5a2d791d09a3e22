import type { FileDownloadRequest, FileDownloadResponse, FileStore } from '@/dependencies/FileStore';

interface Transfer {
  url: string;
  reportProgress: (writtenByteCount: number) => void;
  sendResponse: (response: FileDownloadResponse) => void;
  dropConnection: () => void;
}

export class InMemoryFileStore implements FileStore {
  readonly files = new Map<string, { text: string; byteCount: number }>();
  /** The downloads that are in progress. */
  readonly transfers: Transfer[] = [];
  freeByteCount = 1_000_000_000;
  /** When this returns a byte count, the download completes at once. Otherwise the test drives it in `transfers`. */
  getRemoteByteCount: (url: string) => number | undefined = () => undefined;

  getPaths(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async listFiles(directory: string) {
    return this.getPaths(directory).map((path) => ({
      name: path.slice(directory.length + 1),
      byteCount: this.getFile(path).byteCount,
    }));
  }

  async readText(path: string) {
    return this.files.get(path)?.text ?? null;
  }

  async writeText(path: string, text: string) {
    this.files.set(path, { text, byteCount: text.length });
  }

  async downloadFile({ url, path, signal, onProgress }: FileDownloadRequest) {
    const reportProgress = (byteCount: number) => {
      this.files.set(path, { text: '', byteCount });
      onProgress?.(byteCount);
    };
    const byteCount = this.getRemoteByteCount(url);
    const response =
      byteCount === undefined
        ? await this.waitForTransfer(url, signal, reportProgress)
        : { status: 200, byteCount };
    reportProgress(response.byteCount);
    return response;
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.files.set(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(directory: string) {
    this.getPaths(directory).forEach((path) => this.files.delete(path));
  }

  async getFileUri(path: string) {
    return `file:///documents/${path}`;
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  private waitForTransfer(url: string, signal: AbortSignal, reportProgress: Transfer['reportProgress']) {
    return new Promise<FileDownloadResponse>((sendResponse, reject) => {
      const dropConnection = () => reject(new Error(`download of ${url} failed`));
      signal.addEventListener('abort', dropConnection);
      this.transfers.push({ url, reportProgress, sendResponse, dropConnection });
    }).finally(() =>
      this.transfers.splice(
        this.transfers.findIndex((transfer) => transfer.url === url),
        1,
      ),
    );
  }

  private getFile(path: string) {
    const file = this.files.get(path);
    if (file === undefined) {
      throw new Error(`file ${path} does not exist`);
    }
    return file;
  }
}
