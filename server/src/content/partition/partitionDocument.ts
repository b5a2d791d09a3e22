import { range, sum } from 'es-toolkit';
import { MaterialError } from '../../extraction/MaterialError.ts';
import type { ExtractedDocument, SkippedPage, SourceBlock } from '../../extraction/types.ts';
import { countWords } from '../extractive/language/words.ts';
import { sliceRange } from './blockRanges.ts';
import { chooseLessonRanges } from './chooseLessonRanges.ts';
import { nameLessons } from './nameLessons.ts';
import type { BlockRange, DocumentPartition } from './types.ts';

interface PartitionOptions {
  /** The number of words in each block that a lesson can teach. Defaults to every word of the body text. */
  blockWeights?: number[];
  /** A lesson that fails this test is merged into a neighbor. */
  isViableLesson?(range: BlockRange): boolean;
}

/** Divides a document into lessons that follow its structure and together own every block. */
export function partitionDocument(
  document: ExtractedDocument,
  { blockWeights = document.blocks.map(countBodyWords), isViableLesson = () => true }: PartitionOptions = {},
): DocumentPartition {
  const { blocks } = document;
  if (sum(blockWeights) === 0) {
    throw new MaterialError('nothingToTeach', `None of ${blocks.length} blocks has teachable text`);
  }
  const ranges = mergeUnviableLessons(chooseLessonRanges(blocks, blockWeights), isViableLesson);
  const findTaughtPages = (candidates: SourceBlock[]): number[] =>
    candidates.filter(({ index }) => blockWeights[index] !== 0).flatMap(listPages);
  const lessons = nameLessons(document, blockWeights, ranges).map((lesson) => {
    const lessonBlocks = sliceRange(blocks, lesson);
    const pageNumbers = findTaughtPages(lessonBlocks).toSorted((first, second) => first - second);
    return {
      ...lesson,
      firstPageNumber: pageNumbers[0] ?? null,
      lastPageNumber: pageNumbers.at(-1) ?? null,
      wordCount: sum(lessonBlocks.map(countBodyWords)),
    };
  });
  return { lessons, skippedPages: listSkippedPages(document, new Set(findTaughtPages(blocks))) };
}

function listPages({ pageNumber, lastPageNumber }: SourceBlock): number[] {
  return pageNumber === null ? [] : range(pageNumber, (lastPageNumber ?? pageNumber) + 1);
}

function countBodyWords(block: SourceBlock): number {
  return block.kind === 'heading' ? 0 : countWords(block.text);
}

function mergeUnviableLessons(ranges: BlockRange[], isViable: (range: BlockRange) => boolean): BlockRange[] {
  const merged: BlockRange[] = [];
  let firstBlockIndex = 0;
  for (const { lastBlockIndex } of ranges) {
    if (!isViable({ firstBlockIndex, lastBlockIndex })) continue;
    merged.push({ firstBlockIndex, lastBlockIndex });
    firstBlockIndex = lastBlockIndex + 1;
  }
  // The last viable lesson absorbs whatever follows it.
  const lastRange = {
    firstBlockIndex: merged.pop()?.firstBlockIndex ?? 0,
    lastBlockIndex: ranges.at(-1)?.lastBlockIndex ?? 0,
  };
  return [...merged, lastRange];
}

function listSkippedPages(document: ExtractedDocument, taughtPages: Set<number>): SkippedPage[] {
  const reasons = new Map(document.skippedPages.map(({ pageNumber, reason }) => [pageNumber, reason]));
  return range(1, (document.pageCount ?? 0) + 1)
    .filter((pageNumber) => !taughtPages.has(pageNumber))
    .map((pageNumber) => ({ pageNumber, reason: reasons.get(pageNumber) ?? 'nothingToTeach' }));
}
