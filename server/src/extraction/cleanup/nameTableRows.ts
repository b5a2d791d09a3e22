import { createTableRow, type DraftBlock } from '../draftBlock.ts';

/** Captures "Side Effects" in "Table 2: Side Effects Reported in a Trial". */
const CAPTION_SUBJECT =
  /^(?:Table|TABLE) [\w.-]{1,6}[.:] ((?:\p{L}+ ){0,2}?\p{L}+s)(?= (?:from|in|by|with|\p{L}+(?:ed|ing))\b|$)/u;

/** Gives a table's first column the subject of its caption as a header, when it has none. The caption is not spoken. */
export function nameTableRows(blocks: DraftBlock[]): DraftBlock[] {
  let subject: string | undefined;
  return blocks.map((block) => {
    if (block.kind !== 'tableRow') {
      subject = CAPTION_SUBJECT.exec(block.text)?.[1];
      return block;
    }
    const [rowCell, ...valueCells] = block.cells;
    if (
      subject === undefined ||
      rowCell?.header !== '' ||
      !valueCells.every(({ value }) => value.endsWith('%'))
    )
      return block;
    return createTableRow(
      [subject, ...valueCells.map(({ header }) => header)],
      block.cells.map(({ value }) => value),
      block.pageNumber,
    );
  });
}
