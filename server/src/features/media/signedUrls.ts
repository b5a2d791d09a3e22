import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { areSignaturesEqual, createSignature } from '../../signing.ts';
import type { MediaQuery, SignedUrl } from './schemas.ts';

const SIGNED_URL_LIFETIME_SEC = 2 * 60 * 60;

function signMediaKey(context: AppContext, key: string, expires: number): string {
  return createSignature(context.config, 'mediaUrl', `${key}:${expires}`);
}

export function createSignedUrl(context: AppContext, requestHost: string, key: string): SignedUrl {
  const expires = Math.floor(context.clock.now().getTime() / 1000) + SIGNED_URL_LIFETIME_SEC;
  const signature = signMediaKey(context, key, expires);
  return {
    url: `${context.getPublicUrl(requestHost)}/media/${key}?expires=${expires}&signature=${signature}`,
    expiresAt: new Date(expires * 1000),
  };
}

export function verifySignedUrl(context: AppContext, key: string, { expires, signature }: MediaQuery): void {
  if (!areSignaturesEqual(signature, signMediaKey(context, key, expires))) {
    throw new ApiError('signatureInvalid', 'signature does not match key and expires');
  }
  if (expires * 1000 <= context.clock.now().getTime()) {
    throw new ApiError('signatureInvalid', `expires ${expires} is in the past`);
  }
}
