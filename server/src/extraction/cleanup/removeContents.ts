import { groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { stripNumbering } from '../prose/markers.ts';
import { countWords, getComparisonKey } from '../prose/sentences.ts';

const CONTENTS_TITLE =
  /(?:^|: )(?:(?:table of )?contents|list of (?:figures|tables)|on this page|in this article)\W?$/i;
const DOT_LEADER_ENTRY = /(?:\. ?){5}\d{1,3}$/;
const TRAILING_PAGE_NUMBER = /[ .:]\d{1,3}$/;
const MAX_ENTRY_WORD_COUNT = 20;
const MIN_ENTRY_COUNT = 4;
const MAX_UNMATCHED_ENTRY_COUNT = 2;

/** Removes tables of contents: entries with dot leaders, entries under a title, and lists of later headings. */
export function removeContents(blocks: DraftBlock[]): DraftBlock[] {
  const keys = blocks.map((block) =>
    getComparisonKey(stripNumbering(block.text).replace(TRAILING_PAGE_NUMBER, '')),
  );
  const entries = new Set([...findTitledEntries(blocks, keys), ...findHeadingLists(blocks, keys)]);
  return blocks.filter((block) => !entries.has(block) && !DOT_LEADER_ENTRY.test(block.text));
}

function hasEntryShape(block: DraftBlock): boolean {
  return countWords(block.text) <= MAX_ENTRY_WORD_COUNT && !block.text.endsWith('.');
}

/** The entries end at prose, at a heading that one of them names, or at a heading after entries that are not headings. */
function findTitledEntries(blocks: DraftBlock[], keys: string[]): DraftBlock[] {
  const entries: DraftBlock[] = [];
  let isInContents = false;
  const entryKeys = new Set<string | undefined>();
  for (const [index, block] of blocks.entries()) {
    if (CONTENTS_TITLE.test(block.text)) isInContents = true;
    else if (!hasEntryShape(block) || block.kind === 'heading' || entryKeys.has(keys[index]))
      isInContents = false;
    if (!isInContents) continue;
    entries.push(block);
    entryKeys.add(keys[index]);
  }
  return entries;
}

function findHeadingLists(blocks: DraftBlock[], keys: string[]): DraftBlock[] {
  const lastHeadingIndexes = new Map(
    blocks.flatMap((block, index) => (block.kind === 'heading' ? [[keys[index], index]] : [])),
  );
  const entryIndexes = blocks.flatMap((block, index) => {
    const hasBody =
      block.kind === 'heading' &&
      blocks[index + 1]?.kind !== 'heading' &&
      !lastHeadingIndexes.has(keys[index + 1]);
    return keys[index] && !hasBody && (lastHeadingIndexes.get(keys[index]) ?? 0) > index ? index : [];
  });
  const runs = groupConsecutive(entryIndexes, (index, run) => {
    const previousIndex = run.at(-1) ?? index;
    return (
      index - previousIndex <= MAX_UNMATCHED_ENTRY_COUNT + 1 &&
      blocks.slice(previousIndex, index).every(hasEntryShape)
    );
  });
  return (
    runs
      .filter((run) => new Set(run.map((index) => keys[index])).size >= MIN_ENTRY_COUNT)
      // A list with a lead-in, such as "The four phases are:", is a fact even if each item has its own section.
      .filter(([firstIndex]) => !blocks[firstIndex - 1]?.text.endsWith(':'))
      .flatMap((run) => blocks.slice(run[0], (run.at(-1) ?? 0) + 1))
  );
}
