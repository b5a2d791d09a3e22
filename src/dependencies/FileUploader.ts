import type { PickedFile } from './PdfPicker';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  mimeType: string;
  file: PickedFile;
  signal: AbortSignal;
  /** Receives the fraction of the bytes sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface FileUploader {
  /** Sends a multipart POST. Resolves for any HTTP status; rejects when the connection fails or `signal` aborts. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
