import { isNounPhrase, isPredicate, isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import {
  countWords,
  formatSentence,
  formatSeries,
  removeParentheticals,
  trimPunctuation,
} from '../language/words.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';
import { lowerCapitalizedPhrase } from './lowerCapitalizedPhrase.ts';
import { removeReferences } from './removeReferences.ts';
import type { FactScope, TableRowFact } from './types.ts';

type Cell = TableRowFact['cells'][number];

const ATTRIBUTE_HEADER =
  /\b(?:name|onset|peak|duration|dose|dosage|range|level|antidote|agent|route|rate|size|limit|value|cost|price|capacity|frequency|speed|unit|symbol|suffix|class|type|example|sign|symptom|effect|port|time|test|target|availability|durability|fee|population|definition|meaning|use|case|indication|contraindication|input|output|role|feature|advantage|disadvantage|benefit|cause|treatment|element|defense|function|location|formula|description|outcome)s?$/i;
const SUBJECT_HEADER =
  /\b(?:term|word|concept|item|drug|medication|condition|disease|disorder|hormone|vitamin|electrolyte|lab|organ|nerve|structure|stage|phase|step|task|category|layer|protocol|command|service|tool|method|law|country|state|year|date)s?$/i;
/** Such a first column names attributes, and the other columns name the things compared. */
const COMPARISON_HEADER =
  /^(?:features?|characteristics?|attributes?|propert(?:y|ies)|criteri(?:a|on)|aspects?)?$/i;
/** A longer first cell is running text, which cannot be the subject of a spoken row. */
const MAX_SUBJECT_WORD_COUNT = 12;
const SIDE_HEADER = /^(?:pros|advantages|benefits|strengths|do['’]?s?)$/;
const CONTENT = /[\p{L}\p{N}]/u;
const NUMERIC_VALUE = /^[<>≤≥~$−+-]?\s?\d/;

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
  if (countWords(rowCell.value) > MAX_SUBJECT_WORD_COUNT) return [];
  const subject = NUMERIC_VALUE.test(rowCell.value)
    ? `${rowCell.header} ${rowCell.value}`.trim()
    : rowCell.value;
  return [
    {
      ...scope,
      kind: 'tableRow',
      text: describeRow(subject, valueCells, COMPARISON_HEADER.test(rowCell.header)),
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
    (valueCells.length > 1 && valueCells.every(({ value }) => NUMERIC_VALUE.test(value)))
  );
}

/** True when the columns are attributes of the row, so that a cell can be spoken as "the onset is 15 minutes". */
export function areAttributeCells(cells: Cell[]): boolean {
  return (
    cells.some(({ header }) => ATTRIBUTE_HEADER.test(header)) &&
    cells.every(({ header, value }) => isNounPhrase(header) && !isSentence(value) && !isPredicate(value))
  );
}

function cleanCellText(text: string): string {
  return lowerCapitalizedPhrase(trimPunctuation(removeReferences(text)));
}

function isSpeakableCell({ header, value }: Cell): boolean {
  return CONTENT.test(value) && isSpeakable(header) && isSpeakable(value);
}

function describeRow(subject: string, cells: Cell[], isComparison: boolean): string {
  if (areAttributeCells(cells)) {
    return `For ${decapitalizeSentence(subject)}, ${formatSeries(cells.map(describeAttribute))}.`;
  }
  if (cells.length > 1 && cells.every(({ value }) => NUMERIC_VALUE.test(value))) {
    const values = cells.map(({ header, value }) => `${value} for ${header}`);
    return formatSentence(`${subject}: ${formatSeries(values)}`);
  }
  if (cells.length > 1 && isComparison) {
    const values = cells.map(
      ({ header, value }) => `for ${decapitalizeSentence(header)}, ${decapitalizeSentence(value)}`,
    );
    return formatSentence(`${subject}: ${values.join('; ')}`);
  }
  const entries = cells.map(
    ({ header, value }) => `${decapitalizeSentence(header)}: ${decapitalizeSentence(value)}`,
  );
  if (isSentence(subject) || !isNounPhrase(subject))
    return [subject, ...entries].map(formatSentence).join(' ');
  return `For ${decapitalizeSentence(subject)}, ${entries.join('; ')}.`;
}

function describeAttribute({ header, value }: Cell): string {
  const verb = isPluralNoun(header) ? 'include' : 'is';
  return `the ${decapitalizeSentence(header)} ${verb} ${decapitalizeSentence(value)}`;
}
