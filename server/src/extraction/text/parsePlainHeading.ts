import { isDivisionTitle, parseListMarker, parseSectionNumber, stripNumbering } from '../prose/markers.ts';
import { countWords, hasOpenEnding, hasSentenceEnd, isTitleCase, isUppercase } from '../prose/sentences.ts';
import type { TextLine } from './readTextLines.ts';

const MAX_MARKED_HEADING_WORD_COUNT = 14;
const MAX_HEADING_WORD_COUNT = 8;
const MIN_PROSE_WORD_COUNT = 12;
const STATEMENT_SYNTAX = /[=<>→|;]|: | [-–] |\b(?:is|are|was|were|has|have|must|should|can|may)\b/;
const TRAILING_NOTE = / (?:[-–] )?\[[^[\]]{1,60}\]$/;

/** Recognizes a heading that has no markup, from its wording and the lines around it. */
export function parsePlainHeading(
  line: TextLine,
  previous: TextLine | undefined,
  next: TextLine | undefined,
): { title: string; level: number } | null {
  const title = line.text.replace(TRAILING_NOTE, '');
  const startsSection =
    line.followsBlankLine || !previous || hasSentenceEnd(previous.text) || previous.text.startsWith('- ');
  if (!next || !startsSection || !hasHeadingShape(title) || previous?.text.endsWith('?')) return null;
  const level = findLevel(title, next);
  return level === null ? null : { title, level };
}

function hasHeadingShape(title: string): boolean {
  const isShort = countWords(title) <= MAX_MARKED_HEADING_WORD_COUNT;
  return (
    isShort &&
    /^[\p{Lu}\d]/u.test(title) &&
    /\p{L}{3}/u.test(title) &&
    !hasSentenceEnd(title) &&
    !hasOpenEnding(title)
  );
}

function findLevel(title: string, next: TextLine): number | null {
  const nextMarker = parseListMarker(next.text);
  const precedesProse =
    !nextMarker && (hasSentenceEnd(next.text) || countWords(next.text) >= MIN_PROSE_WORD_COUNT);
  if (isDivisionTitle(title)) return 1;
  if (STATEMENT_SYNTAX.test(title)) return null;
  const section = parseSectionNumber(title);
  if (section) return section.depth + 1;
  if (parseListMarker(title) && !precedesProse && !(nextMarker?.ordinal === null && next.indent === 0))
    return null;
  if (isUppercase(title) && !/\d/.test(stripNumbering(title))) return 1;
  if (title.endsWith(':') || countWords(title) > MAX_HEADING_WORD_COUNT) return null;
  const precedesContent =
    precedesProse || nextMarker !== null || next.cells.length > 1 || next.text.endsWith(':');
  const leadsLines =
    !next.followsBlankLine &&
    (STATEMENT_SYNTAX.test(next.text) || !isTitleCase(next.text)) &&
    !/\d/.test(title);
  return precedesContent || leadsLines ? 2 : null;
}
