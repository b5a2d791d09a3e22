import { crc32 } from 'node:zlib';
import { clamp } from 'es-toolkit';
import { DISTRACTOR_COUNT } from '../types.ts';

/**
 * Returns three values next to `scale[index]`. A checksum of `seed` sets how many of them are lower,
 * so that the correct value is as often the lowest or highest option as a middle one.
 */
export function pickNeighbors<Value>(scale: readonly Value[], index: number, seed: string): Value[] {
  const lowerCount = crc32(seed) % (DISTRACTOR_COUNT + 1);
  const start = clamp(index - lowerCount, 0, Math.max(0, scale.length - DISTRACTOR_COUNT - 1));
  return [...scale.slice(start, index), ...scale.slice(index + 1, start + DISTRACTOR_COUNT + 1)];
}
