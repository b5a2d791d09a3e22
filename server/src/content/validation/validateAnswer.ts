import type { SourceBlock } from '../../extraction/types.ts';
import type { Answer } from '../types.ts';
import { assertNoProblems } from './ContentValidationError.ts';
import { findQuantityProblems } from './findQuantityProblems.ts';

// These numbers come from the course outline, not from a block.
const LESSON_REFERENCE = /\blesson \d+|\b\d{1,3} lessons\b/gi;
const QUOTATION_MARK = /['‘’"“”]/g;
const DASH = /\p{Pd}/gu;

/** Throws a ContentValidationError unless each quote, and each quantity of the text, occurs in a cited block. */
export function validateAnswer({ text, citations }: Answer, blocks: SourceBlock[]): void {
  const quoteProblems = citations.flatMap(({ blockIndex, quote }, index) => {
    const isVerbatim = unifyTypography(blocks[blockIndex]?.text ?? '').includes(unifyTypography(quote));
    return isVerbatim ? [] : [`citations[${index}]: the quote does not occur in block ${blockIndex}`];
  });
  const blockIndexes = citations.map((citation) => citation.blockIndex);
  assertNoProblems([
    ...(text === '' ? ['text: empty although it has citations'] : []),
    ...quoteProblems,
    ...findQuantityProblems({ path: 'text', text: text.replace(LESSON_REFERENCE, ''), blockIndexes }, blocks),
  ]);
}

function unifyTypography(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(QUOTATION_MARK, "'")
    .replace(DASH, '-')
    .replace(/\s+/g, ' ');
}
