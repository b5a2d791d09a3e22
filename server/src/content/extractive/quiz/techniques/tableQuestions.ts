import type { TableRowFact } from '../../facts/types.ts';
import { capitalizeSentence, countWords, trimPunctuation } from '../../language/words.ts';
import { varyValue } from '../blanks/varyValue.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { isPerson } from '../lexicon/nounKinds.ts';
import { rankBy } from '../rankBy.ts';
import { isTerm } from '../text/glossary.ts';
import { scoreProximity } from '../text/similarity.ts';
import { calculateCoverage, listStems } from '../text/stems.ts';
import { BLANK, type Proposal } from '../types.ts';

/** A cell together with the name of its row. */
interface Entry {
  rowName: string;
  header: string;
  value: string;
}

const NAME = /^\p{L}/u;
const SAMPLE_SIZE = / ?\(n ?= ?\d+\)/i;
/** Only a table's caption says what such a figure measures. */
const BARE_FIGURE = /^\P{L}*[%/.]\P{L}*$/u;
const BARE_FIGURE_BONUS = -40;
const MAX_OPTION_WORD_COUNT = 6;
const MAX_ROLE_COUNT = 3;
/** Two cells that share this much say nearly the same. */
const SAME_VALUE_COVERAGE = 0.7;

/** Asks for a short cell by its row and column, and for the row by a long cell. */
export function proposeTableCells(fact: TableRowFact, document: DocumentIndex): Proposal[] {
  const tableRows = document.facts.filter((other) => other.kind === 'tableRow');
  const rows = rankBy(tableRows, (row) => scoreProximity(fact, row));
  return listEntries(fact)
    .filter(isAskable)
    .map((entry) => {
      const askedField =
        countWords(listItems(entry.value)[0] ?? '') <= MAX_OPTION_WORD_COUNT ? 'value' : 'rowName';
      const [correctOption = ''] = listItems(entry[askedField]);
      return {
        technique: 'tableCell',
        fact,
        conceptName: capitalizeSentence(`${entry.rowName}: ${entry.header}`),
        prompt: describeEntry({ ...entry, [askedField]: entry[askedField].replace(correctOption, BLANK) }),
        correctOption,
        listAlternatives: () => [
          ...listOtherTexts(entry, askedField, rows),
          ...varyValue(correctOption),
          ...(isPerson(correctOption) ? document.roles.flatMap(({ singular }) => singular ?? []) : []),
        ],
        explanation: describeEntry(entry),
        bonus: BARE_FIGURE.test(entry.value) ? BARE_FIGURE_BONUS : 0,
      };
    });
}

/** A list of roles is complete. Any other list may leave out an item of another row that is true too. */
function isAskable({ rowName, header, value }: Entry): boolean {
  const items = listItems(value);
  const isComplete = items.length === 1 || (items.length <= MAX_ROLE_COUNT && items.every(isPerson));
  return isComplete && isTerm(rowName) && NAME.test(rowName) && NAME.test(header);
}

function listItems(cell: string): string[] {
  return cell.split('; ');
}

function listEntries({ cells: [nameCell, ...valueCells] }: TableRowFact): Entry[] {
  return valueCells.map(({ header, value }) => ({
    rowName: nameCell?.value ?? '',
    header: header.replace(SAMPLE_SIZE, ''),
    value,
  }));
}

/** Returns `askedField` of the entries of the same column that differ in both row and value. */
function listOtherTexts(entry: Entry, askedField: keyof Entry, rows: TableRowFact[]): string[] {
  return rows
    .flatMap(listEntries)
    .filter(({ rowName, header }) => header === entry.header && rowName !== entry.rowName)
    .flatMap((other) =>
      askedField === 'value' ? listItems(other.value).map((value) => ({ ...other, value })) : other,
    )
    .filter(({ value }) => !isRestatedBy(entry.value, value) && !isRestatedBy(value, entry.value))
    .map((other) => other[askedField]);
}

function isRestatedBy(value: string, otherValue: string): boolean {
  return calculateCoverage(listStems(value), listStems(otherValue)) >= SAME_VALUE_COVERAGE;
}

function describeEntry({ rowName, header, value }: Entry): string {
  return capitalizeSentence(`${header} for ${rowName}: ${trimPunctuation(value)}.`);
}
