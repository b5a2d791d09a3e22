import { isDivisionTitle, parseListMarker, parseSectionNumber, stripNumbering } from '../prose/markers.ts';
import {
  countWords,
  hasOpenEnding,
  hasSentenceEnd,
  isTitleCase,
  isUppercase,
  startsInLowercase,
} from '../prose/sentences.ts';
import type { BodyFont, Line, Paragraph } from './types.ts';

export interface Heading {
  title: string;
  /** The text that follows a run-in heading in the same paragraph. */
  remainder: string;
  /** A heading is nested under the nearest earlier heading of a higher prominence. */
  prominence: number;
}

const MAX_HEADING_WORD_COUNT = 18;
const MAX_PLAIN_HEADING_WORD_COUNT = 7;
const MIN_LARGE_SIZE_RATIO = 1.08;
const MIN_HEADING_SIZE_RATIO = 0.8;
const RUN_IN_TITLE = /^(.{3,140}?[^A-Z.]|.{3,140}?[A-Z]{2})([.?])(?: |$)/;
const UNNUMBERED_DEPTH = 7;
const PROMINENCE_WEIGHTS = { division: 10_000, fontSize: 100, numberingDepth: -4, bold: 2, otherFamily: 1 };

export function parseHeading(
  paragraph: Paragraph,
  next: Paragraph | undefined,
  bodyFont: BodyFont,
): Heading | null {
  const parts =
    splitRunInHeading(paragraph) ??
    (isHeading(paragraph, next, bodyFont) ? { title: paragraph.text, remainder: '' } : null);
  return parts && { ...parts, prominence: calculateProminence(parts.title, paragraph.firstLine, bodyFont) };
}

/** Splits "5.4 Aircraft Registration. A small aircraft must…" after its title. */
function splitRunInHeading({ text, firstLine }: Paragraph): Omit<Heading, 'prominence'> | null {
  const section = parseSectionNumber(text);
  const [prefix, title, punctuation] = RUN_IN_TITLE.exec(section?.content ?? '') ?? [];
  if (!section || !prefix || !title || countWords(title) > MAX_HEADING_WORD_COUNT) return null;
  if (!isTitleCase(title) && !firstLine.emphasizedPrefix.includes(title)) return null;
  return {
    title: `${section.number} ${title}${punctuation === '?' ? '?' : ''}`,
    remainder: section.content.slice(prefix.length),
  };
}

function isHeading(paragraph: Paragraph, next: Paragraph | undefined, bodyFont: BodyFont): boolean {
  const { text, lines, firstLine } = paragraph;
  const sizeRatio = firstLine.fontSize / bodyFont.fontSize;
  if (!hasHeadingShape(text) || sizeRatio < MIN_HEADING_SIZE_RATIO) return false;
  if (sizeRatio > MIN_LARGE_SIZE_RATIO) return true;
  if (isLeftIndented(firstLine) && stripNumbering(text) === text && !isUppercase(text)) return false;
  if (lines.every((line) => line.fontStyle === 'bold')) return true;
  if (firstLine.hasMath || firstLine.fontStyle === 'monospace' || text.includes(':')) return false;
  if (!next || startsInLowercase(stripNumbering(next.text))) return false;
  const hasOwnFamily = firstLine.fontFamily !== bodyFont.fontFamily && sizeRatio > 0.9;
  return hasOwnFamily || isPlainHeading(text, next.text);
}

function hasHeadingShape(text: string): boolean {
  const title = stripNumbering(text) || text;
  if (countWords(text) > MAX_HEADING_WORD_COUNT || !/\p{L}{3}/u.test(text)) return false;
  if (parseListMarker(text)?.ordinal === null) return false;
  return !/[.;]$/.test(text) && !hasOpenEnding(text) && !startsInLowercase(title);
}

/** A heading in the body font, as when it is only underlined, is known by its capitals and the prose after it. */
function isPlainHeading(text: string, nextText: string): boolean {
  const isShort = (candidate: string): boolean => countWords(candidate) <= MAX_PLAIN_HEADING_WORD_COUNT;
  return (
    isShort(text) &&
    isTitleCase(text) &&
    !parseListMarker(text) &&
    !hasSentenceEnd(text) &&
    !isShort(nextText)
  );
}

/** Whether the line starts a little to the right of its column's edge, as list items do. */
export function isLeftIndented({ left, columnLeft, fontSize }: Line): boolean {
  const indentEm = (left - columnLeft) / fontSize;
  return indentEm > 1.2 && indentEm < 8;
}

function calculateProminence(title: string, line: Line, bodyFont: BodyFont): number {
  const isTopLevel = isUppercase(title) || /^\d{1,2}\.? /.test(title);
  const numberingDepth = parseSectionNumber(title)?.depth ?? (isTopLevel ? 1 : UNNUMBERED_DEPTH);
  const isDivision = isDivisionTitle(title) && /^(?:chapter|appendix|annex)/i.test(title);
  return (
    Number(isDivision) * PROMINENCE_WEIGHTS.division +
    Math.round(line.fontSize) * PROMINENCE_WEIGHTS.fontSize +
    numberingDepth * PROMINENCE_WEIGHTS.numberingDepth +
    Number(line.fontStyle === 'bold' && numberingDepth === UNNUMBERED_DEPTH) * PROMINENCE_WEIGHTS.bold +
    Number(line.fontFamily !== bodyFont.fontFamily) * PROMINENCE_WEIGHTS.otherFamily
  );
}
