import { groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { NestingStack } from '../NestingStack.ts';
import { parseListMarker } from '../prose/markers.ts';
import { countWords, hasSentenceEnd } from '../prose/sentences.ts';
import { parsePlainHeading } from './parsePlainHeading.ts';
import type { TextLine } from './readTextLines.ts';

const MARKDOWN_HEADING = /^#{1,6} /;
const MARKDOWN_LIST_ITEM = /^(?:-|\d{1,3}[.)]) /;
const YEAR_AS_LIST_MARKER = /^(\d{4,9})([.)])/;
const DELIMITER_ROW = /^[|: -]+$/;
const CELL_SEPARATOR = /(?<!\\)\|/;
const OTHER_BLOCK_SYNTAX = /^#|\||:$/;
const MAX_FRAGMENT_WORD_COUNT = 8;
const LIST_INDENT = '    ';
const MAX_LIST_DEPTH = 8;
const MAX_HEADING_LEVEL = 6;

/** Writes unwrapped lines as regular Markdown, whether they came from Markdown, a word processor or plain text. */
export function convertToMarkdown(lines: TextLine[]): string {
  // A single marked heading is only a title.
  const hasMarkedHeadings = lines.filter((line) => MARKDOWN_HEADING.test(line.text)).length > 1;
  const listStack = new NestingStack(1);
  const groups = groupConsecutive(addMissingBullets(lines), isSameTable);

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

/** A short or indented line directly under a lead-in or a list item is an item, even if its bullet is missing. */
function addMissingBullets(lines: TextLine[]): TextLine[] {
  let isUnderLeadIn = false;
  let isUnderItem = false;
  return lines.map((line) => {
    const { text, indent, cells, followsBlankLine } = line;
    const isPlainText =
      !followsBlankLine && cells.length === 1 && !parseListMarker(text) && !OTHER_BLOCK_SYNTAX.test(text);
    const isFragment = countWords(text) <= MAX_FRAGMENT_WORD_COUNT && !hasSentenceEnd(text);
    const isItem = isPlainText && (indent > 1 ? isUnderLeadIn || isUnderItem : isUnderLeadIn && isFragment);
    isUnderLeadIn = text.endsWith(':') || (isUnderLeadIn && isItem);
    isUnderItem = isItem || MARKDOWN_LIST_ITEM.test(text);
    return isItem ? { ...line, text: `- ${text}` } : line;
  });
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
  if (DELIMITER_ROW.test(rows[1]?.text ?? '')) {
    // Markdown needs a delimiter for each column, which typed tables often lack.
    const delimiterRow = '|---'.repeat(rows[0].text.replace(/^\||\|$/g, '').split(CELL_SEPARATOR).length);
    return rows.map((row, index) => (index === 1 ? delimiterRow : row.text)).join('\n');
  }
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
