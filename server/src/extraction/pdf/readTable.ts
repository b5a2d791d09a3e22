import { sortBy, uniq } from 'es-toolkit';
import { getLast, groupConsecutive } from '../collections.ts';
import { createDefinition, createTableRow, type DraftBlock } from '../draftBlock.ts';
import { createColumnList, hasParallelColumns } from '../parallelColumns.ts';
import { joinLines, type Vocabulary } from '../prose/joinLines.ts';
import { countWords, hasOpenEnding } from '../prose/sentences.ts';
import { isListInColumns, type Table } from './findTables.ts';
import type { Segment } from './types.ts';

interface Cell {
  text: string;
  columnIndex: number;
  isBold: boolean;
  top: number;
  bottom: number;
  /** Several rows of figures that the content stream writes as one cell. */
  hasStackedNumbers: boolean;
}

const MAX_HEADER_WORD_COUNT = 10;
const MAX_TERM_WORD_COUNT = 9;
const NUMERIC_CELL = /^[^\p{L}]*\d[^\p{L}]*$/u;
const QUANTITY_START = /^[<>≤≥$]?\d/;
const SENTENCE_START = /^\p{Lu}\p{Ll}+ \p{Ll}/u;
const GLOSSARY_HEADER = /^(?:definition|description|meaning|explanation|outcome)s?(?: \w+)?$/i;
const FORM_CHOICES = /^Yes No\b/;
const WORD = /\p{L}{2}/u;

/** Returns rows with their headers, a glossary's definitions or a list's items. Any other table gives no blocks. */
export function readTable(table: Table, vocabulary: Vocabulary): DraftBlock[] {
  const { pageNumber } = table.lines[0];
  if (isListInColumns(table.lines)) {
    return getSegments(table).map(({ text }) => ({ kind: 'paragraph', pageNumber, text }));
  }
  if (table.lines.some((line) => line.hasMath || line.fontStyle === 'monospace')) return [];

  const rows = readRows(table, vocabulary);
  const [header = [], ...body] = rows;
  const columnCount = Math.max(...rows.map((row) => row.length));
  const getCompleteRows = (candidates: Cell[][]): string[][] =>
    candidates.filter((row) => isCompleteRow(row, columnCount)).map(getTexts);
  if (isHeaderRow(header, body, columnCount)) {
    const headers = [...(header.length < columnCount ? [''] : []), ...getTexts(header)];
    const getColumn = (index: number): string[] =>
      getTexts(body.flat().filter((cell) => cell.columnIndex === index));
    if (hasParallelColumns(headers, getColumn(0))) {
      return header.flatMap((cell) => createColumnList(cell.text, getColumn(cell.columnIndex), pageNumber));
    }
    return hasRowGroups(body)
      ? []
      : getCompleteRows(body).map((values) => createTableRow(headers, values, pageNumber));
  }
  if (columnCount !== 2) return [];
  return getCompleteRows(rows).flatMap(([term = '', definition = '']) =>
    isDefinition(term, definition) ? createDefinition(term, definition, pageNumber) : [],
  );
}

function isDefinition(term: string, definition: string): boolean {
  const isTerm = WORD.test(term) && countWords(term) <= MAX_TERM_WORD_COUNT;
  return (
    isTerm && WORD.test(definition) && !GLOSSARY_HEADER.test(definition) && definition.length > term.length
  );
}

function getSegments({ lines }: Table): Segment[] {
  return sortBy(
    lines.flatMap((line) => line.segments),
    ['streamIndex'],
  );
}

/** The content stream writes a table cell by cell, which keeps wrapped and centered cells together. */
function readRows(table: Table, vocabulary: Vocabulary): Cell[][] {
  const getColumnIndex = (segment: Segment): number =>
    table.columns.findLastIndex((column) => column.left <= segment.left);
  const groups = groupConsecutive(
    getSegments(table),
    (segment, [first]) => getColumnIndex(segment) === getColumnIndex(first),
  );
  const cells = groups.map((group) => ({
    text: replaceBullets(
      joinLines(
        group.map((segment, index) => punctuateCellTitle(segment, group[index + 1])),
        vocabulary,
      ),
    ),
    columnIndex: getColumnIndex(group[0]),
    isBold: group[0].fontStyle === 'bold',
    top: group[0].baseline - group[0].fontSize,
    bottom: getLast(group).baseline,
    hasStackedNumbers: group.filter((segment) => NUMERIC_CELL.test(segment.text)).length > 1,
  }));
  return groupConsecutive(cells, (cell, row) => cell.columnIndex > getLast(row).columnIndex);
}

/** A bold line above a sentence in the same cell is its title. */
function punctuateCellTitle({ text, fontStyle }: Segment, next: Segment | undefined): string {
  const isTitle =
    fontStyle === 'bold' &&
    next?.fontStyle === 'regular' &&
    /\p{L}$/u.test(text) &&
    SENTENCE_START.test(next.text);
  return isTitle ? `${text}:` : text;
}

function replaceBullets(text: string): string {
  return text.replace(/^• ?/, '').replace(/([.,;:])? • ?/g, (_, punctuation = ',') => `${punctuation} `);
}

function getTexts(row: Cell[]): string[] {
  return row.map((cell) => cell.text);
}

/** Only the first column may lack a header. */
function isHeaderRow(row: Cell[], body: Cell[][], columnCount: number): boolean {
  const hasEmptyCorner = row.length === columnCount - 1 && row[0]?.columnIndex !== 0;
  if (row.length < 2 || (row.length < columnCount && !hasEmptyCorner)) return false;
  if (row.some((cell) => countWords(cell.text) > MAX_HEADER_WORD_COUNT)) return false;
  const hasNumber = (cells: Cell[]): boolean => cells.some((cell) => QUANTITY_START.test(cell.text));
  return row.every((cell) => cell.isBold) || (!hasNumber(row) && body.length > 1 && body.every(hasNumber));
}

/** Repeated row labels or stacked figures belong to subheadings, without which a row would mislead. */
function hasRowGroups(body: Cell[][]): boolean {
  const labels = body.map((row) => row[0]?.text);
  return uniq(labels).length < labels.length || body.flat().some((cell) => cell.hasStackedNumbers);
}

function isCompleteRow(row: Cell[], columnCount: number): boolean {
  const isSideBySide = row.some((tallest) =>
    row.every((cell) => cell.top < tallest.bottom && cell.bottom > tallest.top),
  );
  return (
    row.length === columnCount &&
    isSideBySide &&
    !row.some((cell) => hasOpenEnding(cell.text) || FORM_CHOICES.test(cell.text))
  );
}
