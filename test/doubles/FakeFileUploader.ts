import type { FileUploader, UploadRequest, UploadResponse } from '@/dependencies/FileUploader';

interface PendingUpload extends UploadRequest {
  sendResponse(status: number, body: unknown): void;
  dropConnection(): void;
}

/** Each upload stays pending until the test calls its `sendResponse` or `dropConnection`, or its signal aborts. */
export class FakeFileUploader implements FileUploader {
  readonly uploads: PendingUpload[] = [];

  uploadFile(request: UploadRequest) {
    return new Promise<UploadResponse>((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('upload was aborted by signal')));
      this.uploads.push({
        ...request,
        sendResponse: (status, body) => resolve({ status, body: JSON.stringify(body) }),
        dropConnection: () => reject(new Error('upload connection failed')),
      });
    });
  }
}
