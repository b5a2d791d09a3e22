import { difference, sumBy } from 'es-toolkit';
import { findDominantValue } from '../collections.ts';
import { createGap, type DraftBlock, type DraftDocument } from '../draftBlock.ts';
import { MaterialError } from '../MaterialError.ts';
import { buildVocabulary, type Vocabulary } from '../prose/joinLines.ts';
import { buildLines } from './buildLines.ts';
import { buildParagraphs } from './buildParagraphs.ts';
import { buildSegments } from './buildSegments.ts';
import { classifyParagraphs } from './classifyParagraphs.ts';
import { findPdfTitle } from './findPdfTitle.ts';
import { findSkippedPages } from './findSkippedPages.ts';
import { findTables } from './findTables.ts';
import { readTable } from './readTable.ts';
import { removeFootnotes } from './removeFootnotes.ts';
import { removeFormFields } from './removeFormFields.ts';
import { removeMarginNotes } from './removeMarginNotes.ts';
import { removeRunningText } from './removeRunningText.ts';
import { repairParagraphs } from './repairParagraphs.ts';
import { repairRuns } from './repairRuns.ts';
import { splitColumns } from './splitColumns.ts';
import type { BodyFont, Line, RunPage, SegmentPage } from './types.ts';

const MIN_TEXT_PAGE_CHARACTER_COUNT = 20;
const MIN_TEXT_PAGE_RATIO = 0.1;
const TITLE_PAGE_COUNT = 2;

export function parsePdfPages(runPages: RunPage[], metadataTitle: string | null): DraftDocument {
  const segmentPages = runPages.map(({ runs, shapes, ...page }) => ({
    ...page,
    segments: buildSegments(repairRuns({ runs, shapes })),
  }));
  const bodyFont = findBodyFont(segmentPages);
  const pageColumns = removeRunningText(segmentPages, bodyFont).map((page) => readColumns(page, bodyFont));
  const pageLines = pageColumns.map((columns) => columns.flat());
  assertTextLayer(pageLines);

  const vocabulary = buildVocabulary(pageLines.flat().map((line) => line.text));
  const skipReasons = findSkippedPages(pageLines);
  const contentColumns = pageColumns.filter((_, index) => !skipReasons.has(index + 1)).flat();
  const firstParagraphs = buildParagraphs(pageLines.slice(0, TITLE_PAGE_COUNT).flat(), vocabulary);
  return {
    title: findPdfTitle(metadataTitle, firstParagraphs, bodyFont),
    pageCount: runPages.length,
    blocks: buildBlocks(contentColumns, bodyFont, vocabulary),
    skipReasons,
  };
}

function findBodyFont(pages: SegmentPage[]): BodyFont {
  const segments = pages.flatMap((page) => page.segments);
  return {
    fontFamily: findDominantValue(segments, (segment) => segment.fontFamily) ?? '',
    fontSize: findDominantValue(segments, (segment) => segment.fontSize) ?? 0,
  };
}

function readColumns({ segments, pageNumber }: SegmentPage, bodyFont: BodyFont): Line[][] {
  return splitColumns(removeMarginNotes(removeFormFields(segments))).map((column) =>
    removeFootnotes(buildLines(column, pageNumber), bodyFont),
  );
}

/** A scan can still carry a stamp on each page or a typed cover sheet. */
function assertTextLayer(pageLines: Line[][]): void {
  const textPageCount = pageLines.filter(
    (lines) => sumBy(lines, (line) => line.text.length) >= MIN_TEXT_PAGE_CHARACTER_COUNT,
  ).length;
  if (textPageCount <= pageLines.length * MIN_TEXT_PAGE_RATIO) {
    throw new MaterialError('pdfScanned', `${textPageCount} of ${pageLines.length} pages have a text layer`);
  }
}

/** Tables are taken out first, so that a paragraph continues past one. */
function buildBlocks(columns: Line[][], bodyFont: BodyFont, vocabulary: Vocabulary): DraftBlock[] {
  const lines = removeRepeatedLines(columns.flat());
  const tables = columns.flatMap(findTables);
  const proseLines = difference(
    lines,
    tables.flatMap((table) => table.lines),
  );
  const paragraphs = repairParagraphs(buildParagraphs(proseLines, vocabulary), bodyFont, vocabulary);
  const blocksByLine = classifyParagraphs(paragraphs, bodyFont);
  for (const table of tables) {
    const [firstLine] = table.lines;
    const rows = readTable(table, vocabulary);
    blocksByLine.set(firstLine, rows.length > 0 ? rows : [createGap(firstLine.pageNumber)]);
  }
  return lines.flatMap((line) => blocksByLine.get(line) ?? []);
}

/** A browser prints a line on both pages when the page break cuts through it. The first copy can lack subscripts. */
function removeRepeatedLines(lines: Line[]): Line[] {
  const getBaselineText = ({ text }: Line): string => text.replace(/[ ₀-₉]/g, '');
  return lines.filter((line, index) => {
    const next = lines[index + 1];
    return !next || next.pageNumber === line.pageNumber || getBaselineText(next) !== getBaselineText(line);
  });
}
