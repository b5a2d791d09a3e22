import { z } from 'zod';

import type { AppDependencies } from '@/dependencies/AppDependencies';
import type { FileUploader, UploadRequest, UploadResponse } from '@/dependencies/FileUploader';
import type { Session } from '@/services/session/Session';
import { parseJson } from '@/utils/parseJson';

import { NetworkError, parseApiError } from './errors';

/** A large file on a slow network takes minutes, so only a lack of progress times out. */
const STALL_TIMEOUT_MS = 30_000;

const createdDocumentSchema = z.object({ id: z.string() });

interface UploadContext extends Pick<AppDependencies, 'apiUrl' | 'fileUploader'> {
  session: Session;
}

async function uploadWithStallTimeout(
  fileUploader: FileUploader,
  request: UploadRequest,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let timer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortUpload);

  function handleProgress(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    request.onProgress(fraction);
  }

  try {
    return await fileUploader.uploadFile({
      ...request,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw new NetworkError(`POST ${request.url}`, error);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to the new document's id. It bypasses the API client, because fetch reports no upload progress. */
export async function uploadPdf(
  { apiUrl, fileUploader, session }: UploadContext,
  upload: Pick<UploadRequest, 'file' | 'signal' | 'onProgress'>,
): Promise<string> {
  const authorization = session.getAuthorization();
  const { status, body } = await uploadWithStallTimeout(fileUploader, {
    ...upload,
    url: `${apiUrl}/documents`,
    headers: authorization === null ? {} : { Authorization: authorization },
    fieldName: 'file',
    mimeType: 'application/pdf',
  });

  if (status === 401) {
    session.handleUnauthorized(authorization);
  }
  if (status !== 201) {
    throw parseApiError(status, parseJson(body, z.unknown()));
  }
  return createdDocumentSchema.parse(JSON.parse(body)).id;
}
