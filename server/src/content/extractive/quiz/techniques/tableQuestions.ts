import type { Fact, TableRowFact } from '../../facts/types.ts';
import { capitalizeSentence, countWords, trimPunctuation } from '../../language/words.ts';
import { varyValue } from '../blanks/varyValue.ts';
import { isTerm } from '../text/glossary.ts';
import { BLANK, type Proposal } from '../types.ts';

type Cell = TableRowFact['cells'][number];

const NAME = /^\p{L}/u;
const MAX_OPTION_WORD_COUNT = 6;

/** Asks for a short cell by its row and column, and for the row by a long cell. */
export function proposeTableCells(fact: TableRowFact, documentFacts: Fact[]): Proposal[] {
  const [nameCell, ...valueCells] = fact.cells;
  if (!nameCell || !isTerm(nameCell.value) || !NAME.test(nameCell.value)) return [];
  const otherRows = documentFacts.flatMap((other) =>
    other.kind === 'tableRow' && other.cells[0]?.header === nameCell.header ? [other.cells] : [],
  );
  return valueCells.flatMap((cell): Proposal[] => {
    const differingRows = otherRows.filter((row) => ![undefined, cell.value].includes(findValue(row, cell)));
    const isAmbiguous = differingRows.some((row) => findValue(row, nameCell) === nameCell.value);
    if (isAmbiguous || !NAME.test(cell.header)) return [];

    const isShortValue = countWords(cell.value) <= MAX_OPTION_WORD_COUNT;
    const answerCell = isShortValue ? cell : nameCell;
    const columnValues = differingRows.flatMap((row) => findValue(row, answerCell) ?? []);
    return [
      {
        technique: 'tableCell',
        fact,
        conceptName: capitalizeSentence(`${nameCell.value}: ${cell.header}`),
        prompt: isShortValue
          ? describeCell(nameCell.value, { ...cell, value: BLANK })
          : describeCell(BLANK, cell),
        correctOption: answerCell.value,
        listAlternatives: () => [...columnValues, ...varyValue(answerCell.value)],
        explanation: describeCell(nameCell.value, cell),
        bonus: 0,
      },
    ];
  });
}

function findValue(row: Cell[], column: Cell): string | undefined {
  return row.find(({ header }) => header === column.header)?.value;
}

function describeCell(rowName: string, { header, value }: Cell): string {
  return capitalizeSentence(`${header} for ${rowName}: ${trimPunctuation(value)}.`);
}
