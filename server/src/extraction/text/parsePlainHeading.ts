import { isDivisionTitle, parseListMarker, parseSectionNumber, stripNumbering } from '../prose/markers.ts';
import {
  countWords,
  hasOpenEnding,
  hasSentenceEnd,
  isUppercase,
  startsInLowercase,
} from '../prose/sentences.ts';
import type { TextLine } from './readTextLines.ts';

interface PlainHeading {
  title: string;
  level: number;
}

const MAX_MARKED_HEADING_WORD_COUNT = 14;
const MAX_HEADING_WORD_COUNT = 8;
const MAX_TOPIC_WORD_COUNT = 3;
const MIN_PROSE_WORD_COUNT = 12;
const STATEMENT_PUNCTUATION = /[=<>→|;]|: | [-–] /;
const STATEMENT_WORD = /\b(?:is|are|was|were|has|have|must|should|can|may|do not|don['’]t|never|always)\b/i;
const INTERROGATIVE_START = /^(?:what|why|how|when|who|where)\b/i;
const CARD_TITLE =
  /^(?:drug(?: name)?|generic name|medication|disease|disorder|condition|topic|case|term): (.{2,60})$/i;
const CARD_FIELD = /^(?:- )?[^:]{2,30}:/;
const ROMAN_ITEM = /^[IVX]{1,4}\. /;
const LETTERED_ITEM = /^[A-H]\. /;
const FIRST_SUBITEM = /^[1a][.)] /;
const TRAILING_NOTE = / (?:[-–] )?\[[^[\]]{1,60}\]$/;

/** Recognizes a heading that has no markup, from its wording and the lines around it. */
export function parsePlainHeading(
  line: TextLine,
  previous: TextLine | undefined,
  next: TextLine | undefined,
): PlainHeading | null {
  const title = line.text.replace(TRAILING_NOTE, '');
  const declaredHeading = next && (parseCardHeading(line, next) ?? parseOutlineHeading(line, next));
  if (declaredHeading) return declaredHeading;
  const startsSection =
    line.followsBlankLine ||
    !previous ||
    hasSentenceEnd(previous.text) ||
    previous.text.startsWith('- ') ||
    isListTopic(line, previous, next);
  if (!next || !startsSection || !hasHeadingShape(title) || previous?.text.endsWith('?')) return null;
  const level = findLevel(title, next);
  return level === null ? null : { title, level };
}

/** A few words between a line of notes and a list name that list. */
function isListTopic({ text }: TextLine, previous: TextLine, next: TextLine | undefined): boolean {
  const startsList = next !== undefined && !next.followsBlankLine && next.text.startsWith('- ');
  return startsList && countWords(text) <= MAX_TOPIC_WORD_COUNT && STATEMENT_PUNCTUATION.test(previous.text);
}

/** "Drug: Digoxin" names the subject of the fields under it. */
function parseCardHeading({ text, followsBlankLine }: TextLine, next: TextLine): PlainHeading | null {
  const title = CARD_TITLE.exec(text)?.[1];
  return title && followsBlankLine && CARD_FIELD.test(next.text) ? { title, level: 2 } : null;
}

/** An outline loses its indents when it is pasted, which leaves "I.", "A." and "1." to show its levels. */
function parseOutlineHeading({ text, followsBlankLine }: TextLine, next: TextLine): PlainHeading | null {
  if (next.followsBlankLine || !hasHeadingShape(text) || isStatement(text)) return null;
  if (
    ROMAN_ITEM.test(text) &&
    !ROMAN_ITEM.test(next.text) &&
    (followsBlankLine || next.text.startsWith('A. '))
  ) {
    return { title: text, level: 2 };
  }
  return LETTERED_ITEM.test(text) && FIRST_SUBITEM.test(next.text) ? { title: text, level: 3 } : null;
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

function isStatement(text: string): boolean {
  return STATEMENT_PUNCTUATION.test(text) || (STATEMENT_WORD.test(text) && !INTERROGATIVE_START.test(text));
}

function findLevel(title: string, next: TextLine): number | null {
  if (isDivisionTitle(title)) return 1;
  if (isStatement(title)) return null;
  const section = parseSectionNumber(title);
  if (section) return section.depth + 1;
  // A numbered line is a list item, unless it has prose or an unindented list of its own.
  if (parseListMarker(title) && !isProse(next) && !(next.text.startsWith('- ') && next.indent === 0)) {
    return null;
  }
  if (isUppercase(title) && !/\d/.test(stripNumbering(title))) return 1;
  if (title.endsWith(':') || countWords(title) > MAX_HEADING_WORD_COUNT) return null;
  return isProse(next) || isStructured(next) || isFullerLine(next, title) ? 2 : null;
}

function isProse({ text }: TextLine): boolean {
  return !parseListMarker(text) && (hasSentenceEnd(text) || countWords(text) >= MIN_PROSE_WORD_COUNT);
}

function isStructured({ text, cells }: TextLine): boolean {
  return parseListMarker(text) !== null || cells.length > 1 || text.endsWith(':') || text.startsWith('|');
}

/** In notes of one fact a line, a heading differs from the line under it only in saying less. */
function isFullerLine({ text, followsBlankLine }: TextLine, title: string): boolean {
  if (/\d/.test(title)) return false;
  if (CARD_FIELD.test(text)) return true;
  if (followsBlankLine || countWords(title) > MAX_TOPIC_WORD_COUNT) return false;
  return (
    isStatement(text) ||
    startsInLowercase(text) ||
    /\d/.test(text) ||
    countWords(text) > 2 * countWords(title)
  );
}
