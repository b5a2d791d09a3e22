import type { Fact, TableRowFact } from '../../facts/types.ts';
import { capitalizeSentence, countWords, trimPunctuation } from '../../language/words.ts';
import { varyValue } from '../blanks/varyValue.ts';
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
const MAX_OPTION_WORD_COUNT = 6;
/** Two cells that share this much say nearly the same. */
const SAME_VALUE_COVERAGE = 0.7;

/** Asks for a short cell by its row and column, and for the row by a long cell. */
export function proposeTableCells(fact: TableRowFact, documentFacts: Fact[]): Proposal[] {
  // A cell with semicolons is a list, which overlaps the lists of other rows.
  const entries = listEntries(fact).filter(
    ({ rowName, header, value }) =>
      isTerm(rowName) && NAME.test(rowName) && NAME.test(header) && !value.includes('; '),
  );
  return entries.map((entry) => {
    const askedField = countWords(entry.value) <= MAX_OPTION_WORD_COUNT ? 'value' : 'rowName';
    return {
      technique: 'tableCell',
      fact,
      conceptName: capitalizeSentence(`${entry.rowName}: ${entry.header}`),
      prompt: describeEntry({ ...entry, [askedField]: BLANK }),
      correctOption: entry[askedField],
      listAlternatives: () => [
        ...listContrastingEntries(entry, fact, documentFacts).map((other) => other[askedField]),
        ...varyValue(entry[askedField]),
      ],
      explanation: describeEntry(entry),
      bonus: 0,
    };
  });
}

function listEntries({ cells: [nameCell, ...valueCells] }: TableRowFact): Entry[] {
  return valueCells.map(({ header, value }) => ({
    rowName: nameCell?.value ?? '',
    header: header.replace(SAMPLE_SIZE, ''),
    value,
  }));
}

/** Returns the entries of the same column that differ in both row and value, the nearest first. */
function listContrastingEntries(entry: Entry, fact: Fact, documentFacts: Fact[]): Entry[] {
  const rows = documentFacts.filter((other) => other.kind === 'tableRow');
  return rankBy(rows, (row) => scoreProximity(fact, row))
    .flatMap(listEntries)
    .filter(({ rowName, header }) => header === entry.header && rowName !== entry.rowName)
    .filter(({ value }) => !isRestatedBy(entry.value, value) && !isRestatedBy(value, entry.value));
}

function isRestatedBy(value: string, otherValue: string): boolean {
  return calculateCoverage(listStems(value), listStems(otherValue)) >= SAME_VALUE_COVERAGE;
}

function describeEntry({ rowName, header, value }: Entry): string {
  return capitalizeSentence(`${header} for ${rowName}: ${trimPunctuation(value)}.`);
}
