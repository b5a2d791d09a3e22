import { UNREADABLE } from '../prose/characters.ts';
import type { Vocabulary } from '../prose/joinLines.ts';
import { isDivisionTitle, parseListMarker, stripNumbering } from '../prose/markers.ts';
import { countWords, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';
import { createParagraph } from './buildParagraphs.ts';
import { isSameColumn } from './paragraphBreaks.ts';
import type { BodyFont, Line, Paragraph } from './types.ts';

const MAX_FIGURE_LABEL_SIZE_RATIO = 0.8;
const MAX_FRAGMENT_WORD_COUNT = 7;
const MAX_INTERRUPTION_PARAGRAPH_COUNT = 12;
const MIN_PROSE_LETTER_RATIO = 0.45;
const MIN_FULL_LINE_RATIO = 0.8;
const MIN_DISPLAY_INDENT_EM = 7;
const FIGURE_CAPTION = /^(?:figure|fig\.) [\w.-]{1,6}[.:] /i;
const NOTE_START = /^(?:[†‡]|\*{2}|[§¶] ?\p{L}|[⁰¹²³⁴-⁹]+ ?\p{L}{3})/u;
const COMMAND_SYNOPSIS = /^([a-z]{2,20}) [^<=;(]{0,40}<\w{2,20}>/;
const DECORATIVE_RULE = /^[-_=─]{4,} ?| ?(?<![-=─])[-=─]{4,}$/g;

/** Undoes what figures, notes, formulas and boxes do to the text around them. */
export function repairParagraphs(
  paragraphs: Paragraph[],
  bodyFont: BodyFont,
  vocabulary: Vocabulary,
): Paragraph[] {
  const textParagraphs = removeSymbolNotes(removeFigureLabels(paragraphs, bodyFont));
  return joinSplitParagraphs(textParagraphs, vocabulary).map((paragraph) => ({
    ...paragraph,
    text: readSpeakableText(paragraph, bodyFont),
  }));
}

function readSpeakableText(paragraph: Paragraph, bodyFont: BodyFont): string {
  if (isDisplayFormula(paragraph)) return UNREADABLE;
  if (!isCodeListing(paragraph, bodyFont)) return paragraph.text.replace(DECORATIVE_RULE, '');
  // The command is the subject of the description under its synopsis.
  const command = paragraph.lines.length === 1 ? COMMAND_SYNOPSIS.exec(paragraph.text)?.[1] : undefined;
  return command ? `${command}:` : UNREADABLE;
}

/** A figure's labels are fragments in small print, or fragments away from the margin that lead up to a caption. */
function removeFigureLabels(paragraphs: Paragraph[], bodyFont: BodyFont): Paragraph[] {
  let captionPageNumber: number | null = null;
  const retainedParagraphs = paragraphs.toReversed().filter(({ text, firstLine }) => {
    const { pageNumber, left, columnLeft, fontSize, hasMath } = firstLine;
    const isFragment = countWords(text) <= MAX_FRAGMENT_WORD_COUNT && !parseListMarker(text) && !hasMath;
    const isSmall = fontSize < bodyFont.fontSize * MAX_FIGURE_LABEL_SIZE_RATIO;
    const isInFigure = pageNumber === captionPageNumber && left > columnLeft + fontSize;
    if (FIGURE_CAPTION.test(text)) captionPageNumber = pageNumber;
    else if (!isFragment && !isSmall) captionPageNumber = null;
    return !isFragment || !(isSmall || isInFigure);
  });
  return retainedParagraphs.reverse();
}

/** Removes the notes under a table. An asterisk is a bullet only if a neighbor has one too. */
function removeSymbolNotes(paragraphs: Paragraph[]): Paragraph[] {
  const hasAsterisk = (index: number): boolean => /^\*[^*]/.test(paragraphs[index]?.text ?? '');
  return paragraphs.filter(({ text }, index) => {
    const isAsteriskNote = hasAsterisk(index) && !hasAsterisk(index - 1) && !hasAsterisk(index + 1);
    return !isAsteriskNote && !NOTE_START.test(text);
  });
}

function joinSplitParagraphs(paragraphs: Paragraph[], vocabulary: Vocabulary): Paragraph[] {
  const joined: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const start = findStart(paragraph, joined.slice(-MAX_INTERRUPTION_PARAGRAPH_COUNT));
    if (start) {
      joined[joined.lastIndexOf(start)] = createParagraph(
        [start.firstLine, ...start.lines.slice(1), ...paragraph.lines],
        vocabulary,
      );
    } else joined.push(paragraph);
  }
  return joined;
}

/** Finds the "Chapter 2" that `paragraph` is the title of, or the sentence that it finishes after a box or caption. */
function findStart({ text, firstLine }: Paragraph, recent: Paragraph[]): Paragraph | undefined {
  const previous = recent.at(-1);
  if (previous && isDivisionTitle(previous.text) && !stripNumbering(previous.text) && !hasSentenceEnd(text)) {
    return previous;
  }
  if (!startsInLowercase(text) || parseListMarker(text) || isDisplayed(firstLine)) return undefined;
  return recent
    .slice(0, -1)
    .findLast(
      (start) =>
        start.lastLine.fontSize === firstLine.fontSize &&
        start.lastLine.fontFamily === firstLine.fontFamily &&
        !isSameColumn(start.lastLine, firstLine) &&
        firstLine.pageNumber - start.lastLine.pageNumber <= 1 &&
        isCutOff(start),
    );
}

/** A list item can be complete without a period, so it never counts. */
function isCutOff({ text, lastLine }: Paragraph): boolean {
  const isFullLine =
    lastLine.right - lastLine.columnLeft > (lastLine.columnRight - lastLine.columnLeft) * MIN_FULL_LINE_RATIO;
  return isFullLine && !hasSentenceEnd(text) && !text.endsWith(':') && !parseListMarker(text);
}

function isCodeListing({ lines }: Paragraph, bodyFont: BodyFont): boolean {
  return lines.every((line) => line.fontStyle === 'monospace' && line.fontFamily !== bodyFont.fontFamily);
}

function isDisplayed({ hasMath, left, columnLeft, fontSize }: Line): boolean {
  return hasMath && left - columnLeft > fontSize * MIN_DISPLAY_INDENT_EM;
}

function isDisplayFormula({ text, lines, firstLine }: Paragraph): boolean {
  if (!lines.some((line) => line.hasMath) || parseListMarker(text)?.ordinal) return false;
  if (lines.length === 1 && isDisplayed(firstLine) && !hasSentenceEnd(text) && !parseListMarker(text))
    return true;
  const letterCount = text.match(/[a-z]{3,}/gi)?.join('').length ?? 0;
  return letterCount < text.replaceAll(' ', '').length * MIN_PROSE_LETTER_RATIO;
}
