import { LRUCache } from 'lru-cache';

/** Holds every sentence and term of the text around one lesson. */
const MAX_ENTRY_COUNT = 5_000;

/** Every technique and guard analyzes the same sentences. Callers share the results and must not change them. */
export function cacheByText<Result>(analyze: (text: string) => Result): (text: string) => Result {
  const cache = new LRUCache<string, { result: Result }>({
    max: MAX_ENTRY_COUNT,
    memoMethod: (text) => ({ result: analyze(text) }),
  });
  return (text) => cache.memo(text).result;
}
