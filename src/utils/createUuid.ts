import { getRandomBytes } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, so the random bytes come from expo-crypto. */
export function createUuid(): string {
  return uuidV4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
