export const MAX_PDF_PAGE_COUNT = 300;

export interface ExtractionLimits {
  timeoutMs: number;
  /** The JavaScript heap of one thread. */
  maxHeapMb: number;
  /** How far the process's resident memory may grow while one PDF is read. */
  maxMemoryGrowthMb: number;
}

export const DEFAULT_EXTRACTION_LIMITS: ExtractionLimits = {
  timeoutMs: 60_000,
  maxHeapMb: 256,
  maxMemoryGrowthMb: 600,
};
