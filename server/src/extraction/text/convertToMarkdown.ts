import { groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { NestingStack } from '../NestingStack.ts';
import { parseListMarker } from '../prose/markers.ts';
import { parsePlainHeading } from './parsePlainHeading.ts';
import type { TextLine } from './readTextLines.ts';

const MARKDOWN_HEADING = /^#{1,6} /;
const MARKDOWN_LIST_ITEM = /^(?:-|\d{1,3}[.)]) /;
const YEAR_AS_LIST_MARKER = /^(\d{4,9})([.)])/;
const DELIMITER_ROW = /^[|: -]+$/;
const LIST_INDENT = '    ';
const MAX_LIST_DEPTH = 8;
const MAX_HEADING_LEVEL = 6;

/** Writes unwrapped lines as regular Markdown, whether they came from Markdown, a word processor or plain text. */
export function convertToMarkdown(lines: TextLine[]): string {
  // A single marked heading is only a title.
  const hasMarkedHeadings = lines.filter((line) => MARKDOWN_HEADING.test(line.text)).length > 1;
  const listStack = new NestingStack(1);
  const groups = groupConsecutive(markIndentedItems(lines), isSameTable);

  const parts = groups.map((group, index) => {
    const [line] = group;
    const heading = hasMarkedHeadings
      ? null
      : parsePlainHeading(line, groups[index - 1]?.at(-1), groups[index + 1]?.[0]);
    if (group.length === 1 && !heading && MARKDOWN_LIST_ITEM.test(line.text)) {
      return LIST_INDENT.repeat(Math.min(listStack.push(line.indent), MAX_LIST_DEPTH)) + line.text;
    }
    listStack.clear();
    if (group.length > 1) return formatTable(group);
    if (heading) return `${'#'.repeat(Math.min(heading.level, MAX_HEADING_LEVEL))} ${heading.title}`;
    return (line.cells.length === 2 ? formatDefinition(line) : line.text).replace(
      YEAR_AS_LIST_MARKER,
      '$1\\$2',
    );
  });
  return parts.join('\n\n');
}

/** An indented line directly under a list item or a lead-in is an item, even if its bullet is missing. */
function markIndentedItems(lines: TextLine[]): TextLine[] {
  const result: TextLine[] = [];
  for (const line of lines) {
    const previousText = result.at(-1)?.text ?? '';
    const isInList =
      line.indent > 1 &&
      !line.followsBlankLine &&
      (MARKDOWN_LIST_ITEM.test(previousText) || previousText.endsWith(':'));
    const isPlainText = !parseListMarker(line.text) && !/^#|\|/.test(line.text) && line.cells.length === 1;
    result.push(isInList && isPlainText ? { ...line, text: `- ${line.text}` } : line);
  }
  return result;
}

function isSameTable(line: TextLine, [first]: NonEmptyArray<TextLine>): boolean {
  if (line.followsBlankLine) return false;
  return [line, first].every(isPipeRow) || (line.cells.length > 1 && first.cells.length > 1);
}

function isPipeRow({ text }: TextLine): boolean {
  return text.includes('|') && !MARKDOWN_LIST_ITEM.test(text);
}

/** Two tab-separated columns are terms and definitions, as flashcard apps export them, with no header row. */
function formatTable(rows: NonEmptyArray<TextLine>): string {
  if (DELIMITER_ROW.test(rows[1]?.text ?? '')) return rows.map((row) => row.text).join('\n');
  if (rows.every((row) => row.cells.length === 2)) return rows.map(formatDefinition).join('\n\n');
  const [header = [], ...body] = rows.map((row) =>
    row.cells.length > 1 ? row.cells : row.text.replace(/^\||\|$/g, '').split('|'),
  );
  const headers = body.every((cells) => cells.length === header.length + 1) ? ['', ...header] : header;
  const completeRows = body.filter((cells) => cells.length <= headers.length);
  return [headers, headers.map(() => '---'), ...completeRows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function formatDefinition({ cells: [term = '', definition] }: TextLine): string {
  return /[.:?]$/.test(term) ? `${term} ${definition}` : `${term}: ${definition}`;
}
