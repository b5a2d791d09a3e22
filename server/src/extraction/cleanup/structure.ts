import { groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { parseListMarker, parseSectionNumber, stripListMarker } from '../prose/markers.ts';
import { countWords, hasOpenEnding, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';

const MAX_HEADING_WORD_COUNT = 16;
const MAX_FRAGMENT_WORD_COUNT = 16;
/** An item that starts with "2.5" may start with a quantity, but one with "2.5.1" cannot. */
const MIN_ITEM_SECTION_DEPTH = 3;
const MAX_LABEL_WORD_COUNT = 10;
/** A longer item is a sentence that leads into an address or a formula. */
const MAX_GROUP_WORD_COUNT = 12;
const PLAIN_LABEL = /^((?:[^\s:.,;]{1,30} ){0,4}[^\s:.,;]{1,30})(?::| [-–—]) \S/;
const CLAUSE_WORD =
  /\b(?:is|are|was|were|has|have|includes?|following|follows|example|you|we|it|they|there|must|should|can|may)\b/i;
/** A shorter item would not have been wrapped. */
const UNFINISHED_LINE = /^.{40,} \p{Ll}+$/u;
/** An acronym is in capitals in the middle of a sentence too. With a preposition after it, it starts none. */
const ACRONYM_IN_PHRASE = /^\p{Lu}{2,6} (?:to|for|in|when|before|after|during) /u;
const CHECKBOX = /^\[[ xX]\] /;

/** Makes headings of bold lines, and of section numbers that notes write as top-level list items. */
export function promoteHeadings(blocks: DraftBlock[]): DraftBlock[] {
  let parentLevel = 0;
  let isUnderPromotedItem = false;
  return blocks.map((block) => {
    if (block.kind === 'heading') parentLevel = block.level;
    if (block.kind === 'listItem' && block.depth > 0) {
      return isUnderPromotedItem ? { ...block, depth: block.depth - 1 } : block;
    }
    const isPromoted = isUnmarkedHeading(block);
    isUnderPromotedItem = isPromoted && block.kind === 'listItem';
    return isPromoted
      ? { kind: 'heading', pageNumber: null, text: block.text, level: parentLevel + 1 }
      : block;
  });
}

function isUnmarkedHeading(block: DraftBlock): boolean {
  // A PDF's headings are already known from its fonts.
  if (block.pageNumber !== null || hasSentenceEnd(block.text)) return false;
  const [title = ''] = block.text.split('(', 1);
  if (countWords(title) > MAX_HEADING_WORD_COUNT) return false;
  if (block.kind === 'listItem') return (parseSectionNumber(title)?.depth ?? 0) >= MIN_ITEM_SECTION_DEPTH;
  return block.kind === 'paragraph' && block.label === block.text && !/[:=]/.test(block.text);
}

/** Makes a list of the short lines that plain notes put directly under a heading. */
export function convertFragmentsToList(blocks: DraftBlock[]): DraftBlock[] {
  const groups = groupConsecutive(blocks, (block, [first]) => first.kind === 'heading' && isFragment(block));
  return groups.flatMap(([first, ...fragments]) => {
    if (fragments.length < 2) return [first, ...fragments];
    return [
      first,
      ...fragments.map((block): DraftBlock => ({ ...block, kind: 'listItem', depth: 0, isOrdered: false })),
    ];
  });
}

function isFragment({ kind, pageNumber, text }: DraftBlock): boolean {
  const isPastedLine = kind === 'paragraph' && pageNumber === null;
  return (
    isPastedLine &&
    countWords(text) <= MAX_FRAGMENT_WORD_COUNT &&
    !hasSentenceEnd(text) &&
    !text.endsWith(':')
  );
}

/** Removes list markers from the text. A paragraph with one, such as "a) …", becomes an item under the item before it. */
export function resolveListMarkers(blocks: DraftBlock[]): DraftBlock[] {
  let childDepth = 0;
  return blocks.map((block) => {
    // In an item whose bullet is already gone, a leading sign belongs to the text, as in "+ Babinski".
    const hasSign = block.pageNumber === null && /^[-–+] /.test(block.text);
    const marker = hasSign ? null : parseListMarker(block.text);
    const text = (marker?.content ?? block.text).replace(CHECKBOX, '');
    const isOrdered = Boolean(marker?.ordinal);
    if (block.kind === 'paragraph' && marker) {
      return { ...block, kind: 'listItem', text, depth: childDepth, isOrdered };
    }
    childDepth = block.kind === 'listItem' ? block.depth + 1 : 0;
    return block.kind === 'listItem' ? { ...block, text, isOrdered } : block;
  });
}

/** Puts the line after a PDF's item "Children:" under that item, so that its dose keeps its group. */
export function nestIntroducedParagraphs(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.map((block, index) => {
    const item = blocks[index - 1];
    if (block.kind !== 'paragraph' || block.pageNumber === null || item?.kind !== 'listItem') return block;
    return item.text.endsWith(':') && countWords(item.text) <= MAX_GROUP_WORD_COUNT
      ? { ...block, kind: 'listItem', depth: item.depth + 1, isOrdered: false }
      : block;
  });
}

/** Joins a PDF's list item and its last line, which is a paragraph of its own when a slide spaces it widely. */
export function joinWrappedItems(blocks: DraftBlock[]): DraftBlock[] {
  const groups = groupConsecutive(
    blocks,
    (block, group) => group.length === 1 && completesItem(block, group[0]),
  );
  return groups.map(([first, last]) => (last ? { ...first, text: `${first.text} ${last.text}` } : first));
}

function completesItem({ kind, pageNumber, text }: DraftBlock, item: DraftBlock): boolean {
  if (
    kind !== 'paragraph' ||
    item.kind !== 'listItem' ||
    pageNumber === null ||
    pageNumber !== item.pageNumber
  )
    return false;
  return UNFINISHED_LINE.test(item.text) && (startsInLowercase(text) || ACRONYM_IN_PHRASE.test(text));
}

/** Keeps a label only if it is a short term that starts the text, and finds the "Term: …" labels of plain text. */
export function resolveLabels(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.map((block) => {
    if (block.kind === 'heading') return { ...block, text: block.text.replace(/ ?[:,¶]$/, '') };
    if (block.kind !== 'paragraph' && block.kind !== 'listItem') return block;
    const emphasized = stripListMarker(block.label ?? '').replace(/ ?[:.–—-]$/, '');
    const plain = PLAIN_LABEL.exec(block.text)?.[1] ?? '';
    const label = [emphasized, CLAUSE_WORD.test(plain) ? '' : plain].find((candidate) =>
      isLabel(candidate, block.text),
    );
    return { ...block, label };
  });
}

function isLabel(candidate: string, text: string): boolean {
  const isTerm =
    /\p{L}.|.\p{L}/u.test(candidate) &&
    countWords(candidate) <= MAX_LABEL_WORD_COUNT &&
    !hasOpenEnding(candidate);
  const isBalanced = candidate.includes('(') === candidate.includes(')');
  return isTerm && isBalanced && text.startsWith(candidate) && !/\p{L}/u.test(text.charAt(candidate.length));
}
