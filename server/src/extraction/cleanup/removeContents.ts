import { clamp, uniqBy } from 'es-toolkit';
import { getLast, groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { stripNumbering } from '../prose/markers.ts';
import { countWords, getComparisonKey } from '../prose/sentences.ts';

const CONTENTS_TITLE =
  /(?:^|: )(?:(?:table of )?contents|list of (?:figures|tables)|on this page|in this article)\W?$/i;
const DOT_LEADER_ENTRY = /(?:\. ?){5}\d{1,3}$/;
const TRAILING_PAGE_NUMBER = /[ .:]\d{1,3}$/;
const MAX_ENTRY_WORD_COUNT = 20;
const MAX_ENTRY_LENGTH = 250;
const ENTRY_COUNT_THRESHOLD = { min: 3, max: 10 };
const MAX_UNMATCHED_ENTRY_COUNT = 2;

/** Removes tables of contents: entries with dot leaders, entries under a title, and lists of later headings. */
export function removeContents(blocks: DraftBlock[]): DraftBlock[] {
  const keys = blocks.map((block) =>
    block.text.length <= MAX_ENTRY_LENGTH
      ? getComparisonKey(stripNumbering(block.text).replace(TRAILING_PAGE_NUMBER, ''))
      : '',
  );
  const entries = new Set([...findTitledEntries(blocks, keys), ...findHeadingLists(blocks, keys)]);
  return blocks.filter((block) => !entries.has(block) && !DOT_LEADER_ENTRY.test(block.text));
}

function hasEntryShape(block: DraftBlock): boolean {
  return countWords(block.text) <= MAX_ENTRY_WORD_COUNT && !block.text.endsWith('.');
}

/** The entries end at prose, at a heading, or at a line that repeats one of them. */
function findTitledEntries(blocks: DraftBlock[], keys: string[]): DraftBlock[] {
  const entries: DraftBlock[] = [];
  let isInContents = false;
  const entryKeys = new Set<string | undefined>();
  for (const [index, block] of blocks.entries()) {
    if (CONTENTS_TITLE.test(block.text) || (index <= 1 && keys[index] === 'index')) isInContents = true;
    else if (!hasEntryShape(block) || block.kind === 'heading' || entryKeys.has(keys[index])) {
      isInContents = false;
    }
    if (!isInContents) continue;
    entries.push(block);
    entryKeys.add(keys[index]);
  }
  return entries;
}

/** A short list, or one with a lead-in such as "The phases are:", is a fact even if each item has its own section. */
function findHeadingLists(blocks: DraftBlock[], keys: string[]): DraftBlock[] {
  const lastHeadingIndexes = new Map(
    blocks.flatMap((block, index) => (block.kind === 'heading' ? [[keys[index], index]] : [])),
  );
  const isEntry = (index: number): boolean => {
    const headingIndex = lastHeadingIndexes.get(keys[index]);
    if (!keys[index] || headingIndex === undefined) return false;
    // An entry that is itself set as a heading has other entries beside it, and no text of its own.
    const hasEntryBeside = [index - 1, index + 1].some(
      (neighbor) => (lastHeadingIndexes.get(keys[neighbor]) ?? -1) > neighbor,
    );
    return blocks[index]?.kind !== 'heading' || (headingIndex > index && hasEntryBeside);
  };
  const runs = groupConsecutive(
    [...blocks.keys()].filter(isEntry),
    (index, run) =>
      index - getLast(run) <= MAX_UNMATCHED_ENTRY_COUNT + 1 &&
      blocks.slice(getLast(run), index).every(hasEntryShape),
  );
  const minEntryCount = clamp(
    lastHeadingIndexes.size / 2,
    ENTRY_COUNT_THRESHOLD.min,
    ENTRY_COUNT_THRESHOLD.max,
  );
  return runs
    .filter(
      (run) =>
        uniqBy(run, (index) => keys[index]).length >= minEntryCount &&
        !blocks[run[0] - 1]?.text.endsWith(':'),
    )
    .flatMap((run) => blocks.slice(run[0], getLast(run) + 1));
}
