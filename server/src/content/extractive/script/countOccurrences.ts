/** Returns a Map, since an object that is keyed by a source's words has a "constructor" already. */
export function countOccurrences(words: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}
