export interface StoredFile {
  name: string;
  byteCount: number;
}

export interface FileDownloadRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress?: (writtenByteCount: number) => void;
}

export interface FileDownloadResponse {
  status: number;
  /** The size of the file on disk. */
  byteCount: number;
}

/**
 * The app's own files. Paths are relative, because the document directory moves between iOS updates.
 * A method that writes a file creates its directory and replaces an existing file.
 */
export interface FileStore {
  /** Resolves to an empty array when the directory does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Writes the response body whatever its status. Rejects when the transfer fails or `signal` aborts it. */
  downloadFile(request: FileDownloadRequest): Promise<FileDownloadResponse>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** A URI for the AudioPlayer, valid until the app exits. */
  getFileUri(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
}
