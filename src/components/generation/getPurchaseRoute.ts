import { hasErrorCode } from '@/data/errors';

/** Returns the screen that resolves a 402 response, or null for any other error. */
export function getPurchaseRoute(error: unknown): '/paywall' | '/credit-pack' | null {
  if (hasErrorCode(error, 'proRequired')) {
    return '/paywall';
  }
  return hasErrorCode(error, 'insufficientCredits') ? '/credit-pack' : null;
}
