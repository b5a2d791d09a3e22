import type { TableRowBlock } from '../../../extraction/types.ts';
import { isPluralNoun } from '../language/parseClause.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { formatSentence, formatSeries, trimPunctuation } from '../language/words.ts';
import { extractProseFacts, isStandaloneSentence } from './extractProseFacts.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { removeReferences } from './removeReferences.ts';
import type { Fact, FactScope } from './types.ts';

type Cell = TableRowBlock['cells'][number];

const DEFINITION_HEADER = /^(?:definition|meaning)$/i;
const ATTRIBUTE_HEADER =
  /\b(?:onset|peak|duration|dose|dosage|range|level|antidote|agent|route|rate|size|limit|value|cost|price|capacity|frequency|speed|unit|symbol|suffix|class|type|example|sign|effect|port|time|test|availability|durability|charge|fee|population)s?$/i;
const CONTENT = /[\p{L}\p{N}]/u;
const NUMERIC_VALUE = /^[<>≤≥~$−+-]?\s?\d/;

/** Speaks a row with its first cell as the subject and each other value with its column header. */
export function createTableRowFacts(block: TableRowBlock, scope: FactScope): Fact[] {
  const [rowCell, ...otherCells] = block.cells.map(({ header, value }) => ({
    header: trimPunctuation(header),
    value: trimPunctuation(removeReferences(value)),
  }));
  const valueCells = otherCells.filter((cell) => cell.header !== '' && isSpeakableCell(cell));
  const [firstValueCell] = valueCells;
  if (!rowCell || !firstValueCell || !isSpeakableCell(rowCell)) return [];
  if (valueCells.length === 1 && DEFINITION_HEADER.test(firstValueCell.header)) {
    return extractProseFacts({ label: rowCell.value, body: firstValueCell.value }, scope);
  }
  const subject = NUMERIC_VALUE.test(rowCell.value)
    ? `${rowCell.header} ${rowCell.value}`.trim()
    : rowCell.value;
  return [
    { ...scope, kind: 'tableRow', text: describeRow(subject, valueCells), cells: [rowCell, ...valueCells] },
  ];
}

export function isAttributeCell({ header, value }: Cell): boolean {
  return ATTRIBUTE_HEADER.test(header) && !isStandaloneSentence(value);
}

function isSpeakableCell({ header, value }: Cell): boolean {
  return CONTENT.test(value) && isSpeakable(header) && isSpeakable(value);
}

function describeRow(subject: string, cells: Cell[]): string {
  if (cells.every(isAttributeCell)) {
    return `For ${decapitalizeSentence(subject)}, ${formatSeries(cells.map(describeAttribute))}.`;
  }
  if (cells.every(({ value }) => NUMERIC_VALUE.test(value))) {
    const values = cells.map(({ header, value }) => `${value} for ${decapitalizeSentence(header)}`);
    return formatSentence(`${subject}: ${formatSeries(values)}`);
  }
  const entries = cells.map(({ header, value }) => `${header}: ${decapitalizeSentence(value)}`);
  return [subject, ...entries].map(formatSentence).join(' ');
}

function describeAttribute({ header, value }: Cell): string {
  const verb = isPluralNoun(header) ? 'are' : 'is';
  return `the ${decapitalizeSentence(header)} ${verb} ${decapitalizeSentence(value)}`;
}
