import { parseListMarker, parseSectionNumber, stripNumbering } from '../prose/markers.ts';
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
  paragraph: Paragraph;
}

const MAX_HEADING_WORD_COUNT = 18;
const MAX_PLAIN_HEADING_WORD_COUNT = 7;
const MIN_LARGE_SIZE_RATIO = 1.08;
const MIN_HEADING_SIZE_RATIO = 0.8;
const RUN_IN_TITLE = /^(.{3,140}?[^A-Z.]|.{3,140}?[A-Z]{2})([.?])(?: |$)/;
/** The remark in "IV.a. Valves (left heart only)" is often in the body font, which hides the title's own. */
const REMARKED_SECTION_TITLE = /^[IVX]{1,4}\.[a-z]\. [^().]{3,60} \([^()]{1,120}\)$/;
const MIN_OTHER_FAMILY_SIZE_RATIO = 0.98;

export function parseHeading(
  paragraph: Paragraph,
  next: Paragraph | undefined,
  bodyFont: BodyFont,
): Heading | null {
  const runInHeading = splitRunInHeading(paragraph);
  if (runInHeading) return { ...runInHeading, paragraph };
  return isHeading(paragraph, next, bodyFont) ? { title: paragraph.text, remainder: '', paragraph } : null;
}

/** Splits "5.4 Aircraft Registration. A small aircraft must…" after its title. */
function splitRunInHeading({ text, firstLine }: Paragraph): Omit<Heading, 'paragraph'> | null {
  const section = parseSectionNumber(text);
  const [prefix, title, punctuation] = RUN_IN_TITLE.exec(section?.content ?? '') ?? [];
  if (!section || !prefix || !title || countWords(title) > MAX_HEADING_WORD_COUNT) return null;
  if (!isTitleCase(title.replace(/ \(.*/, '')) && !firstLine.emphasizedPrefix.includes(title)) return null;
  return {
    title: `${section.number} ${title}${punctuation === '?' ? '?' : ''}`,
    remainder: section.content.slice(prefix.length),
  };
}

function isHeading(
  { text, lines, firstLine }: Paragraph,
  next: Paragraph | undefined,
  bodyFont: BodyFont,
): boolean {
  const sizeRatio = firstLine.fontSize / bodyFont.fontSize;
  const isLarge = sizeRatio > MIN_LARGE_SIZE_RATIO;
  const isBold = lines.every(isBoldLine);
  if (!hasHeadingShape(text) || sizeRatio < MIN_HEADING_SIZE_RATIO) return false;
  if (startsInLowercase(stripNumbering(text))) return isLarge && isBold;
  if (isLarge || isBold || REMARKED_SECTION_TITLE.test(text)) return true;
  if (firstLine.hasMath || firstLine.fontStyle === 'monospace' || text.includes(':')) return false;
  if (!next || startsInLowercase(stripNumbering(next.text))) return false;
  const hasOwnFamily = ![bodyFont, next.firstLine].some(
    ({ fontFamily }) => fontFamily === firstLine.fontFamily,
  );
  if (hasOwnFamily && sizeRatio > MIN_OTHER_FAMILY_SIZE_RATIO) return true;
  const isListItem = parseListMarker(text) && !isUppercase(text) && firstLine.fontStyle !== 'italic';
  return !isListItem && isPlainHeading(text, next.text);
}

/** A remark in parentheses after a bold heading can be in the regular weight. */
function isBoldLine({ text, fontStyle, emphasizedPrefix }: Line): boolean {
  return (
    fontStyle === 'bold' ||
    (isUppercase(emphasizedPrefix) && text.replace(/ \(\w+\)$/, '') === emphasizedPrefix)
  );
}

function hasHeadingShape(text: string): boolean {
  if (countWords(text) > MAX_HEADING_WORD_COUNT || !/\p{L}{3}/u.test(text)) return false;
  const isBullet = parseListMarker(text)?.ordinal === null;
  const isLeadIn = text.endsWith(':') && !isTitleCase(text);
  return !isBullet && !isLeadIn && !/(?:[^.]\.|;)$|^\[.*\]$/.test(text) && !hasOpenEnding(text);
}

/** A heading in the body font, as when it is only underlined, is known by its capitals and the prose after it. */
function isPlainHeading(text: string, nextText: string): boolean {
  const isShort = (candidate: string): boolean => countWords(candidate) <= MAX_PLAIN_HEADING_WORD_COUNT;
  return isShort(text) && isTitleCase(text) && !hasSentenceEnd(text) && !isShort(nextText);
}
