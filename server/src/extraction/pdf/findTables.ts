import { dropRightWhile, sortBy } from 'es-toolkit';
import { getLast, type NonEmptyArray } from '../collections.ts';
import { parseListMarker } from '../prose/markers.ts';
import { startsInLowercase } from '../prose/sentences.ts';
import type { Line } from './types.ts';

interface Span {
  left: number;
  right: number;
}

export interface Table {
  lines: NonEmptyArray<Line>;
  columns: Span[];
}

const MIN_CELL_GAP_EM = 1.2;
const MIN_LONE_ROW_GAP_EM = 2.5;
const MAX_ROW_GAP_EM = 3.6;
const MAX_WRAPPED_LINE_GAP_EM = 1.45;
const MAX_CELL_SIZE_RATIO = 1.25;
/** Two columns can also be a line of prose and a note beside it. */
const MIN_PADDED_COLUMN_COUNT = 3;

/** Finds the runs of lines whose text stays within the same vertical strips. */
export function findTables(lines: Line[]): Table[] {
  const tables: Table[] = [];
  let firstFreeIndex = 0;
  for (const [index, seed] of lines.entries()) {
    if (index < firstFreeIndex || getWidestGapEm(seed) < MIN_CELL_GAP_EM) continue;
    const below = takeAlignedLines(seed, lines.slice(index + 1), seed.segments);
    const above = takeAlignedLines(
      seed,
      lines.slice(firstFreeIndex, index).reverse(),
      findColumns([seed, ...below]),
    );
    const tableLines: NonEmptyArray<Line> = [seed, ...below];
    tableLines.unshift(...dropRightWhile(above, isEndOfParagraph).reverse());
    // Justified text has wide gaps too, but they do not line up from one line to the next.
    const rowCount = tableLines.filter((line) => line.segments.length > 1).length;
    if (rowCount === 1 && getWidestGapEm(seed) < MIN_LONE_ROW_GAP_EM) continue;
    tables.push({ lines: tableLines, columns: findColumns(tableLines) });
    firstFreeIndex = index + below.length + 1;
  }
  return tables;
}

function isEndOfParagraph({ segments, text }: Line): boolean {
  return segments.length === 1 && startsInLowercase(text);
}

function getWidestGapEm({ segments, fontSize }: Line): number {
  const gaps = segments.map((segment, index) => segment.left - (segments[index - 1]?.right ?? segment.left));
  return Math.max(...gaps) / fontSize;
}

function findColumns(lines: Line[]): Span[] {
  return mergeSpans(lines.flatMap((line) => line.segments));
}

function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { left, right } of sortBy(spans, ['left'])) {
    const previous = merged.at(-1);
    if (previous && left <= previous.right) previous.right = Math.max(previous.right, right);
    else merged.push({ left, right });
  }
  return merged;
}

/** Takes lines from `neighbors`, which lead away from `seed`, until one bridges two of its columns. */
function takeAlignedLines(seed: Line, neighbors: Line[], knownColumns: Span[]): Line[] {
  const aligned: NonEmptyArray<Line> = [seed];
  let columns = knownColumns;
  let confirmedCount = 1;
  for (const line of neighbors) {
    const gapEm = Math.abs(line.baseline - getLast(aligned).baseline) / seed.fontSize;
    const isTooLarge = line.segments.length === 1 && line.fontSize > seed.fontSize * MAX_CELL_SIZE_RATIO;
    columns = mergeSpans([...columns, ...line.segments]);
    if (gapEm > MAX_ROW_GAP_EM || isTooLarge || hasMergedCells(seed, columns)) break;
    // A line within the first column may be a heading next to the table, unless a row follows or it wraps a cell.
    const isInFirstColumn = line.right <= (columns[0]?.right ?? 0);
    const isWrappedCell = confirmedCount === aligned.length && gapEm < MAX_WRAPPED_LINE_GAP_EM;
    aligned.push(line);
    const isCell = isWrappedCell || isPaddedCell(line, aligned);
    if (!isInFirstColumn || isCell || isListInColumns([seed, line])) confirmedCount = aligned.length;
  }
  return aligned.slice(1, confirmedCount);
}

/** A table's padding sets its first column off from the margin, where a heading or paragraph would start. */
function isPaddedCell(line: Line, tableLines: Line[]): boolean {
  const isAligned = (other: Line): boolean =>
    other.segments.length >= MIN_PADDED_COLUMN_COUNT &&
    Math.abs(other.left - line.left) < 1 &&
    other.fontSize === line.fontSize;
  const isPlain = line.fontStyle === 'regular' && !parseListMarker(line.text);
  return isPlain && line.left > line.columnLeft + 1 && tableLines.some(isAligned);
}

function hasMergedCells({ segments }: Line, columns: Span[]): boolean {
  return columns.some(
    (column) => segments.filter((cell) => cell.left >= column.left && cell.left <= column.right).length > 1,
  );
}

/** Whether every cell starts with a list marker, as when a question's options stand side by side. */
export function isListInColumns(lines: Line[]): boolean {
  return lines.every((line) => line.segments.every((segment) => parseListMarker(segment.text)));
}
