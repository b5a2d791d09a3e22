import type { DraftBlock } from '../draftBlock.ts';
import { UNREADABLE } from '../prose/characters.ts';
import {
  hasOpenEnding,
  hasSentenceEnd,
  splitSentences,
  startsInLowercase,
  startsWithBackReference,
} from '../prose/sentences.ts';
import { hasAddress } from './cleanText.ts';

const TERM_OR_QUOTATION_START = /^(?:[^.,:]{1,80}: |[("“])/;

/** A sentence that runs into or out of a formula, listing or lost table is as unreadable as that is. */
export function markInterruptedSentences(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.map((block, index) => {
    if (block.kind !== 'paragraph' && block.kind !== 'listItem') return block;
    const { text, kind } = block;
    // A list item needs no period to be complete.
    const isUnfinished =
      kind === 'paragraph' ? !hasSentenceEnd(text) : hasOpenEnding(text) || text.endsWith(':');
    const leadsIntoGap = isUnfinished && isGap(blocks[index + 1]?.text ?? '');
    return {
      ...block,
      text:
        (hasLostStart(block, blocks[index - 1]) ? UNREADABLE : '') + text + (leadsIntoGap ? UNREADABLE : ''),
    };
  });
}

/** In a PDF, a paragraph of full sentences that starts in lowercase has been cut off from its beginning. */
function hasLostStart(block: DraftBlock, previous: DraftBlock | undefined): boolean {
  if (block.kind !== 'paragraph' || !previous || previous.kind === 'heading') return false;
  if (startsWithBackReference(block.text)) return endsInUnreadableSentence(previous);
  if (!startsInLowercase(block.text) || TERM_OR_QUOTATION_START.test(block.text)) return false;
  const isCutOffByLayout =
    block.pageNumber !== null && hasSentenceEnd(block.text) && !previous.text.endsWith(':');
  return isCutOffByLayout || endsInUnreadableSentence(previous);
}

function endsInUnreadableSentence({ text }: DraftBlock): boolean {
  return text.includes(UNREADABLE) && (splitSentences(text).at(-1) ?? '').includes(UNREADABLE);
}

function isGap(text: string): boolean {
  return text.startsWith(UNREADABLE) || (hasAddress(text) && !text.includes(' '));
}

/** Removes a last sentence that promises more, such as "The steps are:", when nothing follows to complete it. */
export function removeDanglingSentences(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.flatMap((block, index) => {
    if (!isDangling(block, blocks[index + 1])) return block;
    const text = splitSentences(block.text).slice(0, -1).join(' ');
    return text ? { ...block, text } : [];
  });
}

function isDangling(block: DraftBlock, next: DraftBlock | undefined): boolean {
  if (block.kind !== 'paragraph' && block.kind !== 'listItem') return false;
  if (block.text.endsWith(':')) {
    const endsList = block.kind === 'listItem' && next?.kind === 'listItem' && next.depth < block.depth;
    return !next || next.kind === 'heading' || endsList;
  }
  const isCutOffByLayout = block.pageNumber !== null && hasOpenEnding(block.text);
  return isCutOffByLayout && next?.kind !== 'listItem';
}
