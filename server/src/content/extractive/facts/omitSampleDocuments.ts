import { groupConsecutive } from '../../../extraction/collections.ts';
import type { Passage } from './buildPassages.ts';

/** A quotation's "[the defendant]" is no blank. */
const BLANK = /\[(?!the |see )\p{Ll}+(?:['’]s)?(?: \p{Ll}+){1,7}\]/u;
const MIN_BLANK_COUNT = 4;
const MAX_BLANK_DISTANCE = 5;

/** Leaves out a sample about an invented subject, which a run of blanks such as "[name of product]" gives away. */
export function omitSampleDocuments(passages: Passage[]): Passage[] {
  const blankIndexes = passages.flatMap((passage, index) => (hasBlank(passage) ? index : []));
  const runs = groupConsecutive(
    blankIndexes,
    (index, run) => index - (run.at(-1) ?? 0) <= MAX_BLANK_DISTANCE,
  );
  const samples = runs.filter((run) => run.length >= MIN_BLANK_COUNT);
  return passages.filter((_, index) => !samples.some((run) => index >= run[0] && index <= (run.at(-1) ?? 0)));
}

function hasBlank(passage: Passage): boolean {
  if (passage.kind === 'list') return passage.children.some(({ block }) => BLANK.test(block.text));
  return BLANK.test(passage.block.text);
}
