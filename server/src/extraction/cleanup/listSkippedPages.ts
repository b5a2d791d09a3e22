import { maxBy, range } from 'es-toolkit';
import type { DraftBlock, DraftDocument } from '../draftBlock.ts';
import type { SkippedPage, SkipReason } from '../types.ts';

export interface StepResult {
  input: DraftBlock[];
  output: DraftBlock[];
  skipReason: SkipReason;
}

/** Lists the pages that have no text in `blocks`, each with the reason of the step that removed most of its text. */
export function listSkippedPages(
  draft: DraftDocument,
  steps: StepResult[],
  blocks: DraftBlock[],
): SkippedPage[] {
  const removals = steps.map(({ input, output, skipReason }) => ({
    skipReason,
    before: measurePageLengths(input),
    after: measurePageLengths(output),
  }));
  const findReason = (pageNumber: number): SkipReason => {
    const removal = maxBy(
      removals,
      ({ before, after }) => (before.get(pageNumber) ?? 0) - (after.get(pageNumber) ?? 0),
    );
    return draft.skipReasons.get(pageNumber) ?? removal?.skipReason ?? 'nothingToTeach';
  };
  const finalLengths = measurePageLengths(blocks);
  return range(1, (draft.pageCount ?? 0) + 1)
    .filter((pageNumber) => !finalLengths.has(pageNumber))
    .map((pageNumber) => ({ pageNumber, reason: findReason(pageNumber) }));
}

/** A block counts toward every page that it touches. */
function measurePageLengths(blocks: DraftBlock[]): Map<number, number> {
  const lengths = new Map<number, number>();
  for (const { pageNumber, lastPageNumber, text } of blocks) {
    if (pageNumber === null) continue;
    for (const page of range(pageNumber, (lastPageNumber ?? pageNumber) + 1)) {
      lengths.set(page, (lengths.get(page) ?? 0) + text.length);
    }
  }
  return lengths;
}
