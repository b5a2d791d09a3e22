import { LRUCache } from 'lru-cache';
import type { AnswerRequest } from '../types.ts';
import { PassageIndex } from './PassageIndex.ts';

type DocumentSource = Pick<AnswerRequest, 'documentId' | 'loadBlocks'>;

const MAX_DOCUMENT_COUNT = 200;
// About six documents of 300 pages.
const MAX_TOTAL_TERM_COUNT = 600_000;
const IDLE_TIMEOUT_MS = 30 * 60_000;

/** Keeps the indexes of recently asked documents. Concurrent questions about one document share one build. */
export class PassageIndexCache {
  private readonly cache = new LRUCache<string, PassageIndex, DocumentSource>({
    max: MAX_DOCUMENT_COUNT,
    maxSize: MAX_TOTAL_TERM_COUNT,
    sizeCalculation: (index) => Math.max(1, index.totalTermCount),
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    // A build that is evicted before it ends must still answer its question.
    ignoreFetchAbort: true,
    fetchMethod: async (_documentId, _staleIndex, { context }) =>
      PassageIndex.build(await context.loadBlocks()),
  });

  getIndex(source: DocumentSource): Promise<PassageIndex> {
    return this.cache.forceFetch(source.documentId, { context: source });
  }
}
