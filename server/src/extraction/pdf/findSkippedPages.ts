import { sumBy } from 'es-toolkit';
import { countWords, hasSentenceEnd } from '../prose/sentences.ts';
import type { SkipReason } from '../types.ts';
import type { Line } from './types.ts';

const DOT_LEADER_ENTRY = /(?:[.·…_] ?){4} ?(?:[A-Z\d]{1,2}-)?(?:\d{1,3}|[ivx]{1,5})$/;
const NUMBERED_ENTRY = /[\p{L})?] (\d{1,3})$/u;
const INDEX_ENTRY = /\p{L}\)?, \d{1,3}(?:[,–-] ?\d{1,3}){0,12}$/u;
const BIBLIOGRAPHY_ENTRY = /^(?:\[?\d{1,3}[.\]] )?\p{Lu}[\p{L}-]+, \p{Lu}\.|\b(?:[Vv]ol|pp)\. \d/u;
const CONTENTS_TITLE = /^(?:table of )?contents\b/i;
const MIN_ENTRY_COUNT = 4;
const MIN_ENTRY_RATIO = 0.4;
const MAX_FRONT_MATTER_PAGE_RATIO = 0.15;
const MIN_PAGE_COUNT_WITH_COVER = 4;
const MAX_COVER_WORD_COUNT = 80;
const MAX_COVER_STATEMENT_COUNT = 3;

/** Finds the pages that are left out whole. `pageLines[0]` holds the lines of page 1. */
export function findSkippedPages(pageLines: Line[][]): Map<number, SkipReason> {
  const frontMatterPageCount = countFrontMatterPages(pageLines);
  const skipReasons = new Map<number, SkipReason>();
  for (const [index, lines] of pageLines.entries()) {
    const pageNumber = index + 1;
    const followsContents = skipReasons.get(pageNumber - 1) === 'contents';
    if (lines.length === 0) skipReasons.set(pageNumber, 'noText');
    else if (isContentsPage(lines, followsContents)) skipReasons.set(pageNumber, 'contents');
    else if (hasMostly(lines, INDEX_ENTRY) || hasMostly(lines, BIBLIOGRAPHY_ENTRY)) {
      skipReasons.set(pageNumber, 'references');
    } else if (pageNumber <= frontMatterPageCount) skipReasons.set(pageNumber, 'frontMatter');
  }
  return skipReasons;
}

/** Front matter is whatever precedes an early table of contents, or else the cover. */
function countFrontMatterPages(pageLines: Line[][]): number {
  const contentsIndex = pageLines.findIndex((lines) => isContentsPage(lines, false));
  if (contentsIndex > 0 && contentsIndex <= pageLines.length * MAX_FRONT_MATTER_PAGE_RATIO) {
    return contentsIndex;
  }
  return pageLines.length >= MIN_PAGE_COUNT_WITH_COVER && isCoverPage(pageLines[0] ?? []) ? 1 : 0;
}

/** Without dot leaders, entries look like a table of figures, so they also need a title. */
function isContentsPage(lines: Line[], followsContents: boolean): boolean {
  if (followsContents && lines.some((line) => DOT_LEADER_ENTRY.test(line.text)) && !lines.some(isStatement)) {
    return true;
  }
  const isAnnounced = followsContents || lines.some((line) => CONTENTS_TITLE.test(line.text));
  return hasMostly(lines, DOT_LEADER_ENTRY) || (isAnnounced && hasMostly(lines, NUMBERED_ENTRY));
}

function hasMostly(lines: Line[], entryPattern: RegExp): boolean {
  const entryCount = lines.filter((line) => entryPattern.test(line.text)).length;
  return entryCount >= Math.max(MIN_ENTRY_COUNT, lines.length * MIN_ENTRY_RATIO);
}

function isStatement({ text }: Line): boolean {
  return hasSentenceEnd(text);
}

function isCoverPage(lines: Line[]): boolean {
  const wordCount = sumBy(lines, (line) => countWords(line.text));
  const hasList = lines.some((line) => line.text.startsWith('•'));
  return (
    !hasList &&
    wordCount <= MAX_COVER_WORD_COUNT &&
    lines.filter(isStatement).length <= MAX_COVER_STATEMENT_COUNT
  );
}
