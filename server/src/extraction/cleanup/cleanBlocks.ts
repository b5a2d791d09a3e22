import { createTableRow, type DraftBlock } from '../draftBlock.ts';
import { UNREADABLE } from '../prose/characters.ts';
import { parseSectionNumber } from '../prose/markers.ts';
import { cleanText } from './cleanText.ts';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ROW_NUMBER = /^\d{1,2}\. (?=\p{Lu})(?!.* \d{1,2}\. )/u;
const CELL_BULLET = /[,.]? - (?=\p{L})/gu;
const SECTION_REFERENCE =
  / ?\( ?(\d{1,2}(?:\.\d{1,2})?)(?: ?, \d{1,2}(?:\.\d{1,2})?){0,5} ?\)(?=\.?$|\.? \p{Lu})/gu;

/** Cleans the text of each block, and removes the blocks that have none left. */
export function cleanBlocks(blocks: DraftBlock[]): DraftBlock[] {
  return blocks.flatMap(cleanBlock).filter((block) => LETTER_OR_DIGIT.test(block.text));
}

/** Removes a "(2.3)" at the end of a sentence when the document has a section of that number. */
export function removeSectionReferences(blocks: DraftBlock[]): DraftBlock[] {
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

/** A Markdown cell cannot hold a list, so writers type its dashes: "- cheap - fast". */
function joinCellItems(value: string): string {
  return /^- \p{L}.* - \p{L}/u.test(value) ? value.slice(2).replace(CELL_BULLET, '; ') : value;
}

function cleanBlock(block: DraftBlock): DraftBlock[] {
  if (block.kind === 'tableRow') {
    const headers = block.cells.map((cell) => cleanText(cell.header));
    const values = block.cells.map((cell) => cleanText(joinCellItems(cell.value.replace(ROW_NUMBER, ''))));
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
