import type { FileUploader, UploadRequest, UploadResponse } from '@/dependencies/FileUploader';

export class BrowserFileUploader implements FileUploader {
  async uploadFile({
    url,
    headers,
    fieldName,
    file,
    signal,
    onProgress,
  }: UploadRequest): Promise<UploadResponse> {
    const fileResponse = await fetch(file.uri, { signal });
    const form = new FormData();
    form.append(fieldName, await fileResponse.blob(), file.name);

    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.addEventListener('progress', (event) => onProgress(event.loaded / event.total));
    signal.addEventListener('abort', () => request.abort());

    return new Promise((resolve, reject) => {
      request.addEventListener('load', () => resolve({ status: request.status, body: request.responseText }));
      request.addEventListener('error', () => reject(new Error('upload connection failed')));
      request.addEventListener('abort', () => reject(new Error('upload was aborted by signal')));
      request.send(form);
    });
  }
}
