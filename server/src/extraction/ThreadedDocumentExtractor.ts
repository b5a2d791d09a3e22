import { availableParallelism } from 'node:os';
import { range } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Piscina } from 'piscina';
import { createThreadPool, startThreads } from '../threads/createThreadPool.ts';
import type { DocumentContent } from './buildDocument.ts';
import { DEFAULT_EXTRACTION_LIMITS, type ExtractionLimits } from './limits.ts';
import { MaterialError } from './MaterialError.ts';
import type { PdfRequest } from './pdf/readPdf.ts';
import type { PdfContent } from './pdf/types.ts';
import { unwrapResult, type ThreadResult } from './threads/threadResult.ts';
import type { DocumentExtractor, ExtractedDocument, Source } from './types.ts';

const MAX_CONCURRENT_DOCUMENT_COUNT = 2;
const MAX_PDF_PART_COUNT = 3;
// One more than a PDF can occupy, so that a PDF that hangs does not stop the other document.
const READ_THREAD_COUNT = MAX_PDF_PART_COUNT + 1;
const MIN_PDF_PART_BYTES = 64 * 1024;
/** The shortest input that reaches pdf.js, which loads its parser module on first use. */
const EMPTY_PDF = new TextEncoder().encode('%PDF-');
const MEMORY_CHECK_INTERVAL_MS = 50;
const BYTES_PER_MB = 1024 * 1024;

class MemoryGrowthError extends MaterialError {
  constructor(maxMemoryGrowthMb: number) {
    super('tooComplex', `extraction exceeded maxMemoryGrowthMb ${maxMemoryGrowthMb}`);
  }
}

/** Extracts each document on threads of its own, which are terminated when it exceeds a limit. */
export class ThreadedDocumentExtractor implements DocumentExtractor {
  private readonly limits: ExtractionLimits;
  private readonly readPool: Piscina<PdfRequest, ThreadResult<PdfContent>>;
  private readonly buildPool: Piscina<DocumentContent, ThreadResult<ExtractedDocument>>;
  // Documents wait here and not in a pool, so that waiting does not count toward the timeout.
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_DOCUMENT_COUNT });
  private readonly exclusiveQueue = new PQueue({ concurrency: 1 });
  private readonly maxPartCount = Math.min(MAX_PDF_PART_COUNT, availableParallelism());

  constructor(limits: Partial<ExtractionLimits> = {}) {
    this.limits = { ...DEFAULT_EXTRACTION_LIMITS, ...limits };
    const resourceLimits = { maxOldGenerationSizeMb: this.limits.maxHeapMb };
    this.readPool = createThreadPool(new URL('./threads/readPdfThread', import.meta.url), {
      maxThreads: READ_THREAD_COUNT,
      resourceLimits,
    });
    this.buildPool = createThreadPool(new URL('./threads/buildDocumentThread', import.meta.url), {
      maxThreads: MAX_CONCURRENT_DOCUMENT_COUNT,
      resourceLimits,
    });
  }

  async extractDocument(source: Source): Promise<ExtractedDocument> {
    try {
      return await this.queue.add(() => this.extractWithinLimits(source));
    } catch (error) {
      if (!(error instanceof MemoryGrowthError)) throw error;
      // Another document, an upload or synthesis may be the cause, so only growth that recurs is a refusal.
      return this.exclusiveQueue.add(() => this.extractExclusively(source));
    }
  }

  async warmUp(): Promise<void> {
    await Promise.all([this.startReadThreads(this.maxPartCount), startThreads(this.buildPool, 1)]);
  }

  async close(): Promise<void> {
    await Promise.all([this.readPool.destroy(), this.buildPool.destroy()]);
  }

  private async startReadThreads(threadCount: number): Promise<void> {
    const request = { data: EMPTY_PDF, partIndex: 0, partCount: 1 };
    await Promise.all(range(threadCount).map(() => this.readPool.run(request)));
  }

  private async extractExclusively(source: Source): Promise<ExtractedDocument> {
    this.queue.pause();
    try {
      await this.queue.onPendingZero();
      return await this.extractWithinLimits(source);
    } finally {
      this.queue.start();
    }
  }

  private async extractWithinLimits(source: Source): Promise<ExtractedDocument> {
    const { timeoutMs, maxHeapMb } = this.limits;
    const controller = new AbortController();
    const { signal } = controller;
    const timeout = setTimeout(() => controller.abort(createLimitError('timeoutMs', timeoutMs)), timeoutMs);

    try {
      const content = source.kind === 'pdf' ? await this.readPdfInParts(source.data, controller) : source;
      return unwrapResult(await this.buildPool.run(content, { signal }));
    } catch (error) {
      // This also stops the other parts of a PDF. An earlier abort keeps its own reason.
      controller.abort(isOutOfMemory(error) ? createLimitError('maxHeapMb', maxHeapMb) : error);
      throw signal.reason;
    } finally {
      clearTimeout(timeout);
    }
  }

  private async readPdfInParts(data: Uint8Array, controller: AbortController): Promise<PdfContent> {
    const { signal } = controller;
    const partCount = Math.min(Math.floor(data.length / MIN_PDF_PART_BYTES) + 1, this.maxPartCount);
    // The memory check must not count the modules that new threads load.
    await this.startReadThreads(partCount);
    const memoryCheck = this.startMemoryCheck(controller);
    const parts = await Promise.all(
      range(partCount).map((partIndex) => this.readPool.run({ data, partIndex, partCount }, { signal })),
    ).finally(() => clearInterval(memoryCheck));
    const contents = parts.map(unwrapResult);
    return {
      kind: 'pdf',
      metadataTitle: contents[0]?.metadataTitle ?? null,
      pages: contents.flatMap((content) => content.pages),
    };
  }

  /** Decompressed streams lie outside a thread's heap, so only the memory of the whole process shows them. */
  private startMemoryCheck(controller: AbortController): NodeJS.Timeout {
    const { maxMemoryGrowthMb } = this.limits;
    const maxBytes = process.memoryUsage.rss() + maxMemoryGrowthMb * BYTES_PER_MB;
    return setInterval(() => {
      if (process.memoryUsage.rss() > maxBytes) controller.abort(new MemoryGrowthError(maxMemoryGrowthMb));
    }, MEMORY_CHECK_INTERVAL_MS);
  }
}

function createLimitError(limitName: keyof ExtractionLimits, limit: number): MaterialError {
  return new MaterialError('tooComplex', `extraction exceeded ${limitName} ${limit}`);
}

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}
