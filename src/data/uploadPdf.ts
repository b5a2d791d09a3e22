import { z } from 'zod';

import type { AppDependencies } from '@/dependencies/AppDependencies';
import type { FileUploader, UploadRequest, UploadResponse } from '@/dependencies/FileUploader';
import type { Session } from '@/services/session/Session';
import { parseJson } from '@/utils/parseJson';

import { NetworkError, parseApiError } from './errors';
import { runWithStallTimeout } from './runWithStallTimeout';

const createdDocumentSchema = z.object({ id: z.string() });

interface UploadContext extends Pick<AppDependencies, 'apiUrl' | 'fileUploader'> {
  session: Session;
}

async function sendUpload(fileUploader: FileUploader, request: UploadRequest): Promise<UploadResponse> {
  try {
    return await runWithStallTimeout(request, (timedRequest) => fileUploader.uploadFile(timedRequest));
  } catch (error) {
    throw new NetworkError(`POST ${request.url}`, error);
  }
}

/** Resolves to the new document's id. It bypasses the API client, because fetch reports no upload progress. */
export async function uploadPdf(
  { apiUrl, fileUploader, session }: UploadContext,
  upload: Pick<UploadRequest, 'file' | 'signal' | 'onProgress'>,
): Promise<string> {
  const authorization = session.getAuthorization();
  const { status, body } = await sendUpload(fileUploader, {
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
