import { createDefinition, createTableRow, type DraftBlock } from '../draftBlock.ts';
import { createColumnList, hasParallelColumns } from '../parallelColumns.ts';
import { readInlineText } from './readInlineText.ts';

/** Every row repeats the headers, so a long one would multiply the size of the output. */
const MAX_HEADER_LENGTH = 120;

/** Returns rows with their headers. Merged cells make the headers uncertain, so rows stop at the first. */
export function readHtmlTable(table: Element): DraftBlock[] {
  const allRows = Array.from(table.querySelectorAll('tr'), (row) => [...row.children]);
  const rowsAfterTitle = allRows[0]?.length === 1 ? allRows.slice(1) : allRows;
  const mergedIndex = rowsAfterTitle.findIndex((cells) => cells.some(isMerged));
  const rows = mergedIndex < 0 ? rowsAfterTitle : rowsAfterTitle.slice(0, mergedIndex);
  const [header = [], ...body] = rows;

  if (header.every(isHeaderCell)) {
    const headers = readCells(header);
    if (headers.some((text) => text.length > MAX_HEADER_LENGTH)) return [];
    const values = body.filter((cells) => cells.length === headers.length).map(readCells);
    const getColumn = (index: number): string[] => values.map((row) => row[index] ?? '');
    return hasParallelColumns(headers, getColumn(0))
      ? headers.flatMap((text, index) => createColumnList(text, getColumn(index), null))
      : values.map((row) => createTableRow(headers, row, null));
  }
  return rows.flatMap((cells) => {
    const [term, definition] = readCells(cells);
    return cells.length === 2 && term && definition ? createDefinition(term, definition, null) : [];
  });
}

function readCells(cells: Element[]): string[] {
  return cells.map((cell) => readInlineText(cell.childNodes));
}

function isMerged(cell: Element): boolean {
  return ['colspan', 'rowspan'].some((attribute) => Number(cell.getAttribute(attribute)) > 1);
}

function isHeaderCell(cell: Element): boolean {
  const isBold = readInlineText(cell.querySelectorAll('b, strong')) === readInlineText(cell.childNodes);
  return cell.localName === 'th' || cell.closest('thead') !== null || isBold;
}
