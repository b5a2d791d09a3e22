import type { DraftBlock } from '../draftBlock.ts';
import { countWords, hasSentenceEnd } from '../prose/sentences.ts';

const DATELINE = /^(?:\w+day, )?(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]* \d{1,2}, 20\d\d$/;
const IMPRINT_START = /^(?:manufactured|marketed|distributed|packaged|published|mfd\.|dist\.) (?:by|for):/i;
const COMPANY_SUFFIX = /\b(?:Inc|Ltd|Co|Corp)\.$/;
const MAX_TITLE_BLOCK_COUNT = 4;
const MAX_CREDIT_WORD_COUNT = 8;

/** Removes the date on a PDF's first page, and the authors that stand between the title and that date. */
export function removeByline(blocks: DraftBlock[]): DraftBlock[] {
  const isDateline = ({ pageNumber, text }: DraftBlock): boolean => pageNumber === 1 && DATELINE.test(text);
  const dateIndex = blocks.slice(0, MAX_TITLE_BLOCK_COUNT).findIndex(isDateline);
  return blocks.filter(
    (block, index) => !isDateline(block) && !(index > 0 && index < dateIndex && isCreditLine(block)),
  );
}

/** Removes "Manufactured by:" and the lines of the name and address under it. */
export function removeImprints(blocks: DraftBlock[]): DraftBlock[] {
  let imprintPageNumber: number | null = null;
  return blocks.filter((block) => {
    if (IMPRINT_START.test(block.text)) imprintPageNumber = block.pageNumber;
    else if (block.pageNumber !== imprintPageNumber || startsSection(block) || !isCreditLine(block))
      imprintPageNumber = null;
    return imprintPageNumber === null;
  });
}

function startsSection(block: DraftBlock): boolean {
  return block.kind === 'heading' && block.level === 1;
}

function isCreditLine({ kind, text }: DraftBlock): boolean {
  const isPhrase = !hasSentenceEnd(text) || COMPANY_SUFFIX.test(text);
  return kind !== 'listItem' && isPhrase && countWords(text) <= MAX_CREDIT_WORD_COUNT;
}
