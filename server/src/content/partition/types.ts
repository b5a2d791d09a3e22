import type { SkippedPage } from '../../extraction/types.ts';

/** Both ends are inclusive. */
export interface BlockRange {
  firstBlockIndex: number;
  lastBlockIndex: number;
}

/** A heading and everything under it. */
export interface Section extends BlockRange {
  title: string;
  /** The enclosing sections, outermost first. */
  ancestors: Section[];
}

export interface LessonPartition extends BlockRange {
  title: string;
  topics: string[];
  firstPageNumber: number | null;
  lastPageNumber: number | null;
  wordCount: number;
}

export interface DocumentPartition {
  lessons: LessonPartition[];
  skippedPages: SkippedPage[];
}
