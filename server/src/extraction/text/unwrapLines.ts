import { median } from 'es-toolkit';
import { getLast, groupConsecutive } from '../collections.ts';
import { buildVocabulary, joinLines } from '../prose/joinLines.ts';
import { parseListMarker } from '../prose/markers.ts';
import { hasOpenEnding, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';
import type { TextLine } from './readTextLines.ts';

const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 140;
const MAX_WRAP_DEVIATION = 12;
const MIN_EVEN_LINE_RATIO = 0.7;
const MIN_WRAPPED_LINE_RATIO = 0.05;
const MIN_FULL_LINE_RATIO = 0.85;
const HEADING_OR_ROW = /^#{1,6} |^\||\| ?:?-|^<\/?\w+>$| \| /;
const LABELLED_LINE =
  /^(?:\*\*[^*]{1,60}\*\*(?::|$)|\*\*[^*]{1,60}:\*\*|\S{1,25}(?: \S{1,25}){0,2}(?::| [-–=]) )/;

/** Joins hard-wrapped lines, so that each result is a whole paragraph, list item, heading or table row. */
export function unwrapLines(lines: TextLine[]): TextLine[] {
  const vocabulary = buildVocabulary(lines.map((line) => line.text));
  const wrapWidth = measureWrapWidth(lines);
  const groups = groupConsecutive(lines, (line, group) =>
    isContinuation(line, group[0], getLast(group), wrapWidth),
  );
  return groups.map((group) => ({
    ...group[0],
    text: joinLines(
      group.map((line) => line.text),
      vocabulary,
    ),
  }));
}

/** Returns the usual length of lines that break within a sentence, or Infinity if the text is not wrapped. */
function measureWrapWidth(lines: TextLine[]): number {
  const wrappedLines = lines.filter((line, index) => {
    const next = lines[index + 1];
    return (
      next &&
      !next.followsBlankLine &&
      startsInLowercase(next.text) &&
      !parseListMarker(next.text) &&
      !hasSentenceEnd(line.text)
    );
  });
  const width = median(wrappedLines.map((line) => line.text.length));
  // Notes typed in lowercase look wrapped too, but their lines vary in length and form no sentences.
  const evenLines = wrappedLines.filter((line) => Math.abs(line.text.length - width) <= MAX_WRAP_DEVIATION);
  const hasSentences =
    lines.some((line) => hasSentenceEnd(line.text)) && lines.some((line) => !startsInLowercase(line.text));
  const isWrapped =
    hasSentences &&
    evenLines.length >=
      Math.max(lines.length * MIN_WRAPPED_LINE_RATIO, wrappedLines.length * MIN_EVEN_LINE_RATIO);
  return isWrapped && width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH ? width : Infinity;
}

function isContinuation(line: TextLine, first: TextLine, previous: TextLine, wrapWidth: number): boolean {
  if ([previous, line].some(({ text, cells }) => cells.length > 1 || HEADING_OR_ROW.test(text))) return false;
  const firstWordLength = `${line.text} `.indexOf(' ');
  const isFull = previous.text.length + firstWordLength >= wrapWidth * MIN_FULL_LINE_RATIO;
  const isOpen = hasOpenEnding(previous.text);
  const isMidSentence = startsInLowercase(line.text) && !hasSentenceEnd(previous.text);

  if (parseListMarker(line.text)) {
    return isFull && isOpen && !parseListMarker(first.text) && !line.text.startsWith('- ');
  }
  // A page break in text copied from a PDF leaves blank lines within a sentence.
  if (line.followsBlankLine) return isMidSentence && (isFull || isOpen);
  if (isOpen) return isFull || !(LABELLED_LINE.test(line.text) && LABELLED_LINE.test(first.text));
  if (isFull && isMidSentence) return true;
  if (LABELLED_LINE.test(line.text) || (previous === first && previous.text.endsWith('?'))) return false;
  if (hasSentenceEnd(previous.text)) {
    return previous.text.length + firstWordLength >= wrapWidth && line.indent <= previous.indent + 1;
  }
  return (
    isFull || (isMidSentence && !startsInLowercase(first.text) && previous.text.length >= 2 * MIN_WRAP_WIDTH)
  );
}
