import { sumBy, uniq } from 'es-toolkit';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { countWords, formatSentence, formatSeries, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { removeReferences } from './removeReferences.ts';
import type { FactScope, ListFact } from './types.ts';

export interface ListItem {
  text: string;
  blockIndexes: number[];
  isOrdered: boolean;
}

const MAX_WHOLE_LIST_WORD_COUNT = 100;
const MAX_CHUNK_WORD_COUNT = 65;
const MAX_SERIES_ITEM_WORD_COUNT = 8;
const OWN_CONJUNCTION = /^(?:and|or)\b|\b(?:and|or)$/i;
const TRAILING_CONJUNCTION = /[,;]? (and\/or|and|or)$/i;
// After such a lead-in the items may be alternatives, so an added "and" could change the rule.
const CONDITIONAL_LEAD_IN =
  /\b(?:if|when|unless|either|any of|one of|one or more|not|never|may be|can be)\b/i;
const CONTINUING_LEAD_IN = /\b(?:includes?|including|such as|are|is|to|by|of|for|with|must|should|if|when)$/i;

export function readListItem({ block, children }: TextNode): ListItem | undefined {
  const sentences = splitSentences(removeReferences(block.text));
  const rejectedIndex = sentences.findIndex((sentence) => !isSpeakable(sentence));
  const ownText = trimPunctuation(
    sentences.slice(0, rejectedIndex === -1 ? undefined : rejectedIndex).join(' '),
  );
  if (ownText === '') return undefined;
  const subitems = children.flatMap((child) => readListItem(child) ?? []);
  return {
    text: subitems.length > 0 ? `${ownText}: ${joinItems(ownText, subitems)}` : ownText,
    blockIndexes: [block.index, ...subitems.flatMap((item) => item.blockIndexes)],
    isOrdered: block.kind === 'listItem' && block.isOrdered,
  };
}

/**
 * Speaks `items` after `leadIn`. A long list becomes several facts that each repeat the lead-in.
 * An undefined item is one that cannot be spoken; a list without it is announced as partial.
 */
export function createListFacts(
  leadIn: string,
  items: (ListItem | undefined)[],
  scope: FactScope,
): ListFact[] {
  const chunks = splitIntoChunks(items.filter((item) => item !== undefined));
  const isPartial = chunks.length > 1 || items.includes(undefined);
  return chunks.map((chunk) => ({
    kind: 'list',
    text: formatSentence(`${formatLeadIn(leadIn, isPartial)} ${joinItems(leadIn, chunk)}`),
    blockIndexes: uniq([...chunk.flatMap((item) => item.blockIndexes), ...scope.blockIndexes]),
    headingPath: scope.headingPath,
    leadIn,
    items: chunk.map((item) => item.text.replace(TRAILING_CONJUNCTION, '')),
    isOrdered: !isPartial && chunk.every((item) => item.isOrdered),
  }));
}

function formatLeadIn(leadIn: string, isPartial: boolean): string {
  if (isPartial) return `${leadIn}, among other things:`;
  return CONTINUING_LEAD_IN.test(leadIn) ? leadIn : `${leadIn}:`;
}

function joinItems(leadIn: string, items: ListItem[]): string {
  const texts = items.map((item) => decapitalizeSentence(item.text));
  const isPlainSeries =
    !CONDITIONAL_LEAD_IN.test(leadIn) &&
    texts.every(
      (text) =>
        countWords(text) <= MAX_SERIES_ITEM_WORD_COUNT && !OWN_CONJUNCTION.test(text) && !text.includes(': '),
    );
  if (isPlainSeries) return formatSeries(texts);
  return trimPunctuation(texts.map(terminateItem).join(' ')).replace(TRAILING_CONJUNCTION, '');
}

function terminateItem(text: string): string {
  return TRAILING_CONJUNCTION.test(text) ? text.replace(TRAILING_CONJUNCTION, '; $1') : `${text};`;
}

function splitIntoChunks(items: ListItem[]): ListItem[][] {
  const countItemWords = (chunk: ListItem[]): number => sumBy(chunk, (item) => countWords(item.text));
  const isShort = countItemWords(items) <= MAX_WHOLE_LIST_WORD_COUNT;
  const chunks: ListItem[][] = [];
  for (const item of items) {
    const chunk = chunks.at(-1);
    if (chunk && (isShort || countItemWords([...chunk, item]) <= MAX_CHUNK_WORD_COUNT)) chunk.push(item);
    else chunks.push([item]);
  }
  return chunks;
}
