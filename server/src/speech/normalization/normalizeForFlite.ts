import anyAscii from 'any-ascii';
import { expandNotation } from './expandNotation.ts';

export function normalizeForFlite(text: string): string {
  return anyAscii(expandNotation(text)).replace(/\.{2,}/g, '.');
}
