/** Increase this only when no stored value can be read any more: it discards unsent writes too. */
const STORAGE_VERSION = 1;

export function getStorageKey(name: string): string {
  return `rehear.v${STORAGE_VERSION}.${name}`;
}
