import type { AppDependencies } from '@/dependencies/AppDependencies';

import { NetworkError } from './errors';

/** Rejects with NetworkError when no response arrives, unless the caller aborted `request.signal`. */
export async function sendWithTimeout(
  sendRequest: AppDependencies['sendRequest'],
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    return await sendRequest(request, { signal: controller.signal });
  } catch (error) {
    throw request.signal.aborted ? error : new NetworkError(`${request.method} ${request.url}`, error);
  } finally {
    clearTimeout(timer);
  }
}
