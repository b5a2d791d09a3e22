import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from './config.ts';

type SignaturePurpose = 'signInCode' | 'mediaUrl' | 'rateLimit';

/** `purpose` keeps a signature made for one use from being valid for another. */
export function createSignature(config: Config, purpose: SignaturePurpose, message: string): string {
  return createHmac('sha256', config.SIGNING_SECRET).update(`${purpose}:${message}`).digest('hex');
}

export function areSignaturesEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
