import { isNounPhrase } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import { countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { ATTRIBUTE_HEADER, describeRow, NUMERIC_VALUE, type Cell } from './describeRow.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';
import { lowerCapitalizedPhrase } from './lowerCapitalizedPhrase.ts';
import { removeReferences } from './removeReferences.ts';
import type { FactScope, TableRowFact } from './types.ts';

const SUBJECT_HEADER =
  /\b(?:term|word|concept|item|drug|medication|condition|disease|disorder|hormone|vitamin|electrolyte|lab|organ|nerve|structure|stage|phase|step|task|category|layer|protocol|command|service|tool|method|law|country|state|year|date|degree|grade|strength)s?$/i;
/** Such a first column names attributes, and the other columns name the things compared. */
const COMPARISON_HEADER =
  /^(?:features?|characteristics?|attributes?|propert(?:y|ies)|criteri(?:a|on)|aspects?)?$/i;
/** A longer first cell is running text, which cannot be the subject of a spoken row. */
const MAX_SUBJECT_WORD_COUNT = 12;
const MAX_FIGURE_COUNT = 4;
const SIDE_HEADER = /^(?:pros|advantages|benefits|strengths|do['’]?s?)$/;
export const CELL_CONTENT = /[\p{L}\p{N}]/u;
const BARE_NUMBER = /^[\d.,]+$/;
const CASE_HEADER = /^(?:symptom|condition|problem|scenario|situation|complaint|finding)$/i;
const ORDINAL = /^(?:first|second|third|fourth|fifth)$/i;

/** Speaks a row with its first cell as the subject and each other value with its column header. */
export function createTableRowFacts(sourceCells: Cell[], scope: FactScope): TableRowFact[] {
  const [rowCell, ...otherCells] = sourceCells.map(({ header, value }) => ({
    header: cleanCellText(header),
    value: cleanCellText(value),
  }));
  const valueCells = otherCells.filter(
    (cell) => removeParentheticals(cell.header) !== '' && isSpeakableCell(cell),
  );
  if (!rowCell || !isSpeakableCell(rowCell) || valueCells.length === 0) return [];
  if (countWords(rowCell.value) > MAX_SUBJECT_WORD_COUNT || rowCell.value.includes('?')) return [];
  if (isLookupRow(rowCell, valueCells)) return [];
  const isComparison = COMPARISON_HEADER.test(rowCell.header) || hasScoreColumns(valueCells);
  return [
    {
      ...scope,
      kind: 'tableRow',
      text: describeRow(nameRow(rowCell, valueCells), valueCells, isComparison),
      cells: [rowCell, ...valueCells],
    },
  ];
}

/** True for lists set side by side, as under "Pros" and "Cons", where the first cell is no subject for the others. */
export function hasIndependentColumns(cells: Cell[]): boolean {
  const [first = '', ...others] = cells.map(({ header }) => trimPunctuation(header).toLowerCase());
  const isSiblingOfFirst = (header: string): boolean =>
    header !== first && header.split(' ').at(-1) === first.split(' ').at(-1);
  const areSiblings =
    first.includes(' ') &&
    !ATTRIBUTE_HEADER.test(first) &&
    others.length > 0 &&
    others.every(isSiblingOfFirst);
  return areSiblings || SIDE_HEADER.test(first) || others.includes('you');
}

/** True when the headers or figures show that the first cell is the subject of the others. */
export function hasSubjectColumn([rowCell, ...valueCells]: Cell[]): boolean {
  if (!rowCell || COMPARISON_HEADER.test(rowCell.header) || SUBJECT_HEADER.test(rowCell.header)) return true;
  const headers = [rowCell, ...valueCells].map(({ header }) => removeParentheticals(header));
  return (
    headers.some((header) => ATTRIBUTE_HEADER.test(header) || isAttributeLabel(header)) ||
    hasScoreColumns(valueCells) ||
    (valueCells.length > 1 && valueCells.every(({ value }) => NUMERIC_VALUE.test(value)))
  );
}

/** Nobody can follow many figures by ear. Only the caption explains bare figures, or one header in two units. */
function isLookupRow(rowCell: Cell, valueCells: Cell[]): boolean {
  if (valueCells.length === 1 || !valueCells.every(({ value }) => NUMERIC_VALUE.test(value))) return false;
  const headers = valueCells.map(({ header }) => removeParentheticals(header));
  const otherHeaders = headers.filter((header) => !ATTRIBUTE_HEADER.test(header));
  return (
    otherHeaders.length > MAX_FIGURE_COUNT ||
    new Set(otherHeaders).size < otherHeaders.length ||
    [rowCell, ...valueCells].every(({ value }) => BARE_NUMBER.test(value))
  );
}

/** True for the columns "0", "1" and "2" of a scoring table. */
function hasScoreColumns(valueCells: Cell[]): boolean {
  return valueCells.length > 1 && valueCells.every(({ header }) => BARE_NUMBER.test(header));
}

/** A figure or an ordinal needs its header, and so does a sentence that is not asserted: "Symptom: the disk is full". */
function nameRow({ header, value }: Cell, valueCells: Cell[]): string {
  // Percentages do not say what they count.
  if (isPluralNoun(header) && valueCells.every((cell) => cell.value.endsWith('%')))
    return `${value}, among the ${header.toLowerCase()}`;
  if (CASE_HEADER.test(header) && !isNounPhrase(value)) return `${header}: ${decapitalizeSentence(value)}`;
  if (ORDINAL.test(value)) return `${value} ${header.toLowerCase()}`.trim();
  return NUMERIC_VALUE.test(value) ? `${header} ${value}`.trim() : value;
}

function cleanCellText(text: string): string {
  return lowerCapitalizedPhrase(trimPunctuation(removeReferences(text)));
}

function isSpeakableCell({ header, value }: Cell): boolean {
  return CELL_CONTENT.test(value) && isSpeakable(header) && isSpeakable(value);
}
