import PQueue from 'p-queue';
import type { Piscina } from 'piscina';
import { createThreadPool } from '../threads/createThreadPool.ts';
import type { ExtractionResult } from './extractionThread.ts';
import { MaterialError } from './MaterialError.ts';
import type { DocumentExtractor, ExtractedDocument, Source } from './types.ts';

interface ExtractionLimits {
  timeoutMs: number;
  maxHeapMb: number;
}

const DEFAULT_LIMITS: ExtractionLimits = { timeoutMs: 60_000, maxHeapMb: 320 };
const THREAD_COUNT = 2;

/** Extracts each document on a thread of its own, which is terminated when it exceeds a limit. */
export class ThreadedDocumentExtractor implements DocumentExtractor {
  private readonly limits: ExtractionLimits;
  private readonly pool: Piscina<Source, ExtractionResult>;
  // Documents wait here and not in the pool, so that waiting does not count toward the timeout.
  private readonly queue = new PQueue({ concurrency: THREAD_COUNT });

  constructor(limits: Partial<ExtractionLimits> = {}) {
    this.limits = { ...DEFAULT_LIMITS, ...limits };
    this.pool = createThreadPool(new URL('./extractionThread', import.meta.url), {
      maxThreads: THREAD_COUNT,
      resourceLimits: { maxOldGenerationSizeMb: this.limits.maxHeapMb },
    });
  }

  async extractDocument(source: Source): Promise<ExtractedDocument> {
    const result = await this.queue.add(() => this.runWithinLimits(source));
    if ('document' in result) return result.document;
    throw new MaterialError(result.refusal.code, result.refusal.message, result.refusal.details);
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }

  private async runWithinLimits(source: Source): Promise<ExtractionResult> {
    const { timeoutMs, maxHeapMb } = this.limits;
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await this.pool.run(source, { signal });
    } catch (error) {
      if (signal.aborted) throw new MaterialError('tooComplex', `extraction exceeded timeoutMs ${timeoutMs}`);
      const isOutOfMemory =
        error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOutOfMemory
        ? new MaterialError('tooComplex', `extraction exceeded maxHeapMb ${maxHeapMb}`)
        : error;
    }
  }
}
