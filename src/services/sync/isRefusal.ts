import { ApiError } from '@/data/errors';

const RETRYABLE_CLIENT_STATUSES = new Set([401, 408, 429]);

/** True when sending the same request again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  // A 4xx with internalError is a proxy's error page, so the server has not seen the request.
  if (!(error instanceof ApiError) || error.code === 'internalError') {
    return false;
  }
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.has(error.status);
}
