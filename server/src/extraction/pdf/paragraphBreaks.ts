import type { NonEmptyArray } from '../collections.ts';
import { parseListMarker, parseSectionNumber } from '../prose/markers.ts';
import { hasOpenEnding, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';
import type { Line } from './types.ts';

/** The line break between `previous`, which ends `paragraphLines`, and `line`. */
interface LineBreak {
  paragraphLines: NonEmptyArray<Line>;
  previous: Line;
  line: Line;
  next: Line | undefined;
  /** The usual baseline distance within a paragraph at this font size, in points. */
  leading: number;
}

const MAX_SIZE_DIFFERENCE_RATIO = 0.07;
const MAX_LEADING_RATIO = 1.22;
const MAX_MID_SENTENCE_LEADING_RATIO = 1.6;
const MIN_INDENT_EM = 0.7;
const MAX_UNBREAKABLE_WIDTH_EM = 6;
const RAGGED_MARGIN_EM = 1.5;
const INLINE_MARKER_START = /^[\w(–+-]/;
const OPEN_BRACKET = /[([][^()[\]]*$/;
const CLOSING_BRACKET_FIRST = /^[^()[\]]{3,}[)\]]/;
const LIST_ITEM_END = /[:;]$|[,;] (?:and|or)$/;

const PARAGRAPH_BREAK_RULES = [
  hasSizeChange,
  hasVerticalGap,
  startsWithMarker,
  bordersCode,
  hasStyleChange,
  hasIndentChange,
  followsShortLine,
];

export function isParagraphBreak(lineBreak: LineBreak): boolean {
  return PARAGRAPH_BREAK_RULES.some((matchesRule) => matchesRule(lineBreak));
}

export function isSameColumn(previous: Line, line: Line): boolean {
  return previous.pageNumber === line.pageNumber && line.baseline > previous.baseline;
}

export function isMidSentence({ previous, line }: Pick<LineBreak, 'previous' | 'line'>): boolean {
  return isUnfinished({ previous, line }) || (startsInLowercase(line.text) && !parseListMarker(line.text));
}

function isUnfinished({ previous, line }: Pick<LineBreak, 'previous' | 'line'>): boolean {
  const isInBrackets = CLOSING_BRACKET_FIRST.test(line.text) && OPEN_BRACKET.test(previous.text);
  return isInBrackets || hasOpenEnding(previous.text);
}

function hasMarker(line: Line): boolean {
  return parseListMarker(line.text) !== null || parseSectionNumber(line.text) !== null;
}

function hasSizeChange({ previous, line }: LineBreak): boolean {
  return Math.abs(previous.fontSize - line.fontSize) > line.fontSize * MAX_SIZE_DIFFERENCE_RATIO;
}

function hasVerticalGap(lineBreak: LineBreak): boolean {
  const { previous, line, leading } = lineBreak;
  if (!isSameColumn(previous, line)) {
    const isFinished = hasSentenceEnd(previous.text) || previous.fontStyle === 'bold' || previous.hasMath;
    return line.pageNumber > previous.pageNumber + 1 || (isFinished && !isMidSentence(lineBreak));
  }
  const maxRatio =
    isMidSentence(lineBreak) && !hasRoomForNextWord(lineBreak)
      ? MAX_MID_SENTENCE_LEADING_RATIO
      : MAX_LEADING_RATIO;
  return line.baseline - previous.baseline > leading * maxRatio;
}

/** A sentence can wrap just before an inline "2)" or a dash, so those also need the previous line to be finished. */
function startsWithMarker(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (!hasMarker(line)) return false;
  if (!INLINE_MARKER_START.test(line.text)) return true;
  const [first] = paragraphLines;
  const isSibling = hasMarker(first) && line.left < first.left + line.fontSize * MIN_INDENT_EM;
  return (
    isSibling ||
    hasSentenceEnd(previous.text) ||
    LIST_ITEM_END.test(previous.text) ||
    hasRoomForNextWord(lineBreak)
  );
}

/** A line of code stands apart from the prose around it, unless a sentence wraps onto or off it. */
function bordersCode(lineBreak: LineBreak): boolean {
  const { previous, line } = lineBreak;
  const hasOneCodeLine = (previous.fontStyle === 'monospace') !== (line.fontStyle === 'monospace');
  return hasOneCodeLine && !isUnfinished(lineBreak) && hasRoomForNextWord(lineBreak);
}

function hasStyleChange(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (isMidSentence(lineBreak) || isCentered(lineBreak)) return false;
  if (paragraphLines.length === 1 && previous.fontFamily !== line.fontFamily) return true;
  if (previous.fontStyle !== 'bold') {
    return (
      line.fontStyle === 'bold' || (hasSentenceEnd(previous.text) && line.emphasizedPrefix.endsWith(':'))
    );
  }
  const followsHeading = paragraphLines[0].fontStyle === 'bold' && !previous.text.endsWith('.');
  return followsHeading && line.emphasizedPrefix === '';
}

function hasIndentChange(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (isMidSentence(lineBreak) || !isSameColumn(previous, line) || isCentered(lineBreak)) return false;
  const indentEm = (line.left - previous.left) / line.fontSize;
  if (paragraphLines.length > 1) return Math.abs(indentEm) > MIN_INDENT_EM;
  return indentEm > MIN_INDENT_EM && !hasMarker(previous) && /[.:]$/.test(previous.text);
}

function isCentered({ previous, line }: LineBreak): boolean {
  const indent = line.left - previous.left;
  return Math.abs(indent) > 1 && Math.abs(indent - (previous.right - line.right)) < line.fontSize / 2;
}

function followsShortLine(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (isUnfinished(lineBreak) || isCentered(lineBreak) || !hasRoomForNextWord(lineBreak)) return false;
  // Notes typed in lowercase start every line as if it continued a sentence.
  return (
    !startsInLowercase(line.text) ||
    /[.:]$/.test(previous.text) ||
    (startsInLowercase(paragraphLines[0].text) && !hasMarker(paragraphLines[0]))
  );
}

function hasRoomForNextWord(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  const firstWordLength = `${line.text} `.indexOf(' ');
  const firstWordWidth = ((line.right - line.left) * firstWordLength) / line.text.length;
  // Within a sentence, non-breaking spaces can carry several words over at once.
  const isWithinSentence = paragraphLines.length > 1 && /\p{L}$/u.test(previous.text) && !hasMarker(line);
  const toleranceEm = isWithinSentence ? MAX_UNBREAKABLE_WIDTH_EM : RAGGED_MARGIN_EM;
  return previous.right + firstWordWidth + line.fontSize * toleranceEm < findRightMargin(lineBreak);
}

/** Text in a box wraps before the column's edge, so a line that is known to wrap gives the margin. */
function findRightMargin({ paragraphLines, previous, line, next }: LineBreak): number {
  const wrappedLine = paragraphLines.at(-2);
  if (wrappedLine && isSameColumn(wrappedLine, previous)) return wrappedLine.right;
  const isLineWrapped =
    next !== undefined &&
    next.fontStyle !== 'monospace' &&
    !hasMarker(line) &&
    isMidSentence({ previous: line, line: next });
  return isLineWrapped && isSameColumn(previous, line) ? line.right : previous.columnRight;
}
