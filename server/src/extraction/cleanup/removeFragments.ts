import type { DraftBlock } from '../draftBlock.ts';

const CAPTION =
  /^(?:Figure|FIGURE|Fig\.|Table|TABLE|Exhibit) [A-Z]?[\d.-]{0,6}\d[a-zA-Z]?(?:[.:]? ?[-–—] ?|[.:] |\.?$| (?=\p{Lu}))/u;

/** A derivation cannot be followed by ear. */
const PROOF = /^Proof[.:] .*=/;
const CONTINUATION_HEADING = /\(cont(?:inued|['’]d|\.)?\)$/i;

/** Removes captions, proofs, repeated "(continued)" headings, and stray numbers and symbols such as the axis labels of a chart. */
export function removeFragments(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.filter((block) => {
    if (block.kind !== 'paragraph' && block.kind !== 'heading') return true;
    if (PROOF.test(block.text)) return false;
    if (CAPTION.test(block.text) || CONTINUATION_HEADING.test(block.text)) return false;
    return block.pageNumber === null || /\p{L}{3}/u.test(block.text);
  });
}

/** Removes headings with nothing under them. */
export function removeEmptySections(blocks: DraftBlock[]): DraftBlock[] {
  const remainingBlocks: DraftBlock[] = [];
  for (const block of blocks.toReversed()) {
    const next = remainingBlocks.at(-1);
    const isEmpty =
      block.kind === 'heading' && (!next || (next.kind === 'heading' && next.level <= block.level));
    if (!isEmpty) remainingBlocks.push(block);
  }
  return remainingBlocks.reverse();
}
