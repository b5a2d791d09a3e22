import type { FileUploader, UploadRequest, UploadResponse } from '@/dependencies/FileUploader';

interface PendingUpload extends UploadRequest {
  respond(status: number, body: unknown): void;
  fail(): void;
}

/** Each upload stays pending until the test calls its `respond` or `fail`, or its signal aborts. */
export class FakeFileUploader implements FileUploader {
  readonly uploads: PendingUpload[] = [];

  uploadFile(request: UploadRequest) {
    return new Promise<UploadResponse>((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('upload was aborted by signal')));
      this.uploads.push({
        ...request,
        respond: (status, body) => resolve({ status, body: JSON.stringify(body) }),
        fail: () => reject(new Error('upload connection failed')),
      });
    });
  }
}
