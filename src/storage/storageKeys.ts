/** A new version must migrate the values of the previous one, which can hold unsent writes. */
const STORAGE_VERSION = 1;

export function getStorageKey(name: string): string {
  return `rehear.v${STORAGE_VERSION}.${name}`;
}
