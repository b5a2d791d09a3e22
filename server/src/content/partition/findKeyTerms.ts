import { sumBy, uniq } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { isAttributeLabel } from '../extractive/facts/isAttributeLabel.ts';
import { countWords, removeParentheticals } from '../extractive/language/words.ts';
import { isGenericTitle } from './titleText.ts';

interface Entry {
  term: string;
  /** The characters of the entry's block and of the items under it. */
  length: number;
}

const MIN_ENTRY_TEXT_SHARE = 0.6;
const MIN_SHARE_OF_MEAN = 0.5;
const MAX_TERM_WORD_COUNT = 5;

/**
 * Returns the terms of the longer entries, in document order, if `blocks` are mostly a glossary or a list of
 * terms. Otherwise returns none.
 */
export function findKeyTerms(blocks: SourceBlock[]): string[] {
  const entries = listEntries(blocks);
  const entryLength = sumBy(entries, ({ length }) => length);
  if (entryLength < sumBy(blocks, ({ text }) => text.length) * MIN_ENTRY_TEXT_SHARE) return [];
  const minLength = (entryLength / entries.length) * MIN_SHARE_OF_MEAN;
  return uniq(entries.filter(({ length }) => length >= minLength).map(({ term }) => term));
}

function listEntries(blocks: SourceBlock[]): Entry[] {
  const entries: Entry[] = [];
  let openEntry: Entry | undefined;
  for (const block of blocks) {
    if (block.kind !== 'listItem' || block.depth === 0) {
      const term = readTerm(block);
      openEntry = term ? { term, length: 0 } : undefined;
      if (openEntry) entries.push(openEntry);
    }
    if (openEntry) openEntry.length += block.text.length;
  }
  return entries;
}

function readTerm(block: SourceBlock): string | undefined {
  if (block.kind !== 'paragraph' && block.kind !== 'listItem') return undefined;
  // An item that only names the items under it has no label.
  const term = removeParentheticals(block.label ?? block.text.replace(/:$/, ''));
  if (!block.label && (block.kind !== 'listItem' || /[.?]$/.test(term))) return undefined;
  return isAttributeLabel(term) || isGenericTitle(term) || countWords(term) > MAX_TERM_WORD_COUNT
    ? undefined
    : term;
}
