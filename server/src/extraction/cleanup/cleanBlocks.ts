import { createTableRow, type DraftBlock } from '../draftBlock.ts';
import { UNREADABLE } from '../prose/characters.ts';
import { parseSectionNumber } from '../prose/markers.ts';
import { hasOpenEnding, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';
import { cleanText } from './cleanText.ts';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const SECTION_REFERENCE =
  / ?\( ?(\d{1,2}(?:\.\d{1,2})?)(?: ?, \d{1,2}(?:\.\d{1,2})?){0,5} ?\)(?=\.?$|\.? \p{Lu})/gu;

/** Cleans the text of each block, and removes the blocks that have none left. */
export function cleanBlocks(blocks: DraftBlock[]): DraftBlock[] {
  return markInterruptedSentences(removeSectionReferences(blocks))
    .flatMap(cleanBlock)
    .filter((block) => LETTER_OR_DIGIT.test(block.text));
}

/** Removes a "(2.3)" at the end of a sentence when the document has a section of that number. */
function removeSectionReferences(blocks: DraftBlock[]): DraftBlock[] {
  const headings = blocks.filter((block) => block.kind === 'heading');
  const sectionNumbers = new Set(
    headings.map(({ text }) => parseSectionNumber(text)?.number ?? /^\d+(?= )/.exec(text)?.[0]),
  );
  return blocks.map((block) => ({
    ...block,
    text: block.text.replace(SECTION_REFERENCE, (match, number: string) =>
      sectionNumbers.has(number) ? '' : match,
    ),
  }));
}

/** A sentence that runs into or out of a formula or listing on its own line is incomplete without it. */
function markInterruptedSentences(blocks: DraftBlock[]): DraftBlock[] {
  const isGap = (block: DraftBlock | undefined): boolean =>
    block !== undefined && block.text.includes(UNREADABLE) && !/\p{L}{4}/u.test(block.text);
  return blocks.map((block, index) => {
    if (block.kind !== 'paragraph' && block.kind !== 'listItem') return block;
    const isUnfinished =
      block.kind === 'paragraph'
        ? !hasSentenceEnd(block.text)
        : hasOpenEnding(block.text) || block.text.endsWith(':');
    const prefix =
      isGap(blocks[index - 1]) && block.kind === 'paragraph' && startsInLowercase(block.text)
        ? UNREADABLE
        : '';
    const suffix = isGap(blocks[index + 1]) && isUnfinished ? UNREADABLE : '';
    return { ...block, text: prefix + block.text + suffix };
  });
}

function cleanBlock(block: DraftBlock): DraftBlock[] {
  if (block.kind === 'tableRow') {
    const headers = block.cells.map((cell) => cleanText(cell.header));
    const values = block.cells.map((cell) => cleanText(cell.value));
    const hasLostHeader = block.cells.some((cell, index) => cell.header && !headers[index]);
    return hasLostHeader || values.includes('') ? [] : [createTableRow(headers, values, block.pageNumber)];
  }
  if (block.kind === 'question') {
    const [prompt, answer] = [cleanText(block.prompt), cleanText(block.answer)];
    if (!prompt || !answer || block.text.includes(UNREADABLE)) return [];
    return [
      {
        ...block,
        text: `${prompt} ${answer}`,
        prompt,
        answer,
        distractors: block.distractors.map(cleanText).filter(Boolean),
      },
    ];
  }
  return [{ ...block, text: cleanText(block.text) }];
}
