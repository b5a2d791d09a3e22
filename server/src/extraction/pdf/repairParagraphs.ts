import { UNREADABLE } from '../prose/characters.ts';
import type { Vocabulary } from '../prose/joinLines.ts';
import { isDivisionTitle, parseListMarker, stripNumbering } from '../prose/markers.ts';
import { countWords, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';
import { createParagraph, isSameColumn } from './buildParagraphs.ts';
import type { BodyFont, Paragraph } from './types.ts';

const MAX_FIGURE_LABEL_SIZE_RATIO = 0.8;
const MAX_FRAGMENT_WORD_COUNT = 7;
const MAX_INTERRUPTION_PARAGRAPH_COUNT = 12;
const MIN_PROSE_LETTER_RATIO = 0.45;
const DECORATIVE_RULE = /^[-_=─]{4,} ?| ?(?<![-=─])[-=─]{4,}$/g;

/** Undoes what figures, formulas and boxes do to the text around them. */
export function repairParagraphs(
  paragraphs: Paragraph[],
  bodyFont: BodyFont,
  vocabulary: Vocabulary,
): Paragraph[] {
  const textParagraphs = paragraphs.filter((paragraph) => !isFigureLabel(paragraph, bodyFont));
  const joined = joinSplitParagraphs(textParagraphs, vocabulary);
  return markDisplayFormulas(joined).map((paragraph) => ({
    ...paragraph,
    text: paragraph.text.replace(DECORATIVE_RULE, ''),
  }));
}

function isFigureLabel({ text, firstLine }: Paragraph, bodyFont: BodyFont): boolean {
  const isSmall = firstLine.fontSize < bodyFont.fontSize * MAX_FIGURE_LABEL_SIZE_RATIO;
  return (
    isSmall && countWords(text) <= MAX_FRAGMENT_WORD_COUNT && !parseListMarker(text) && !firstLine.hasMath
  );
}

function joinSplitParagraphs(paragraphs: Paragraph[], vocabulary: Vocabulary): Paragraph[] {
  const joined: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const start = findStart(paragraph, joined.slice(-MAX_INTERRUPTION_PARAGRAPH_COUNT));
    if (start)
      joined[joined.lastIndexOf(start)] = createParagraph(
        [start.firstLine, ...start.lines.slice(1), ...paragraph.lines],
        vocabulary,
      );
    else joined.push(paragraph);
  }
  return joined;
}

/** Finds the "Chapter 2" that `paragraph` is the title of, or the sentence that it finishes after a box or caption. */
function findStart({ text, firstLine }: Paragraph, recent: Paragraph[]): Paragraph | undefined {
  const previous = recent.at(-1);
  if (previous && isDivisionTitle(previous.text) && !stripNumbering(previous.text) && !hasSentenceEnd(text))
    return previous;
  if (!startsInLowercase(text) || parseListMarker(text)) return undefined;
  return recent
    .slice(0, -1)
    .findLast(
      (start) =>
        start.lastLine.fontSize === firstLine.fontSize &&
        !isSameColumn(start.lastLine, firstLine) &&
        firstLine.pageNumber - start.lastLine.pageNumber <= 1 &&
        isCutOff(start),
    );
}

function isCutOff({ text, lastLine }: Paragraph): boolean {
  const isFullLine = lastLine.columnRight - lastLine.right < (lastLine.columnRight - lastLine.columnLeft) / 5;
  return isFullLine && !hasSentenceEnd(text) && !text.endsWith(':');
}

/** A displayed formula is unreadable, and so is the unfinished sentence that leads into it or resumes after it. */
function markDisplayFormulas(paragraphs: Paragraph[]): Paragraph[] {
  const formulaFlags = paragraphs.map(isDisplayFormula);
  return paragraphs.map((paragraph, index) => {
    const { text } = paragraph;
    if (formulaFlags[index]) return { ...paragraph, text: UNREADABLE };
    const prefix =
      formulaFlags[index - 1] && startsInLowercase(text) && !parseListMarker(text) ? UNREADABLE : '';
    const suffix =
      formulaFlags[index + 1] && !hasSentenceEnd(text) && paragraph.firstLine.fontStyle !== 'bold'
        ? UNREADABLE
        : '';
    return { ...paragraph, text: prefix + text + suffix };
  });
}

function isDisplayFormula({ text, lines }: Paragraph): boolean {
  if (!lines.some((line) => line.hasMath) || parseListMarker(text)?.ordinal) return false;
  const letterCount = text.match(/[a-z]{3,}/gi)?.join('').length ?? 0;
  return letterCount < text.replaceAll(' ', '').length * MIN_PROSE_LETTER_RATIO;
}
