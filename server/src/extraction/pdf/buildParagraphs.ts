import { groupBy, mapValues, median } from 'es-toolkit';
import { getLast, groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { joinLines, type Vocabulary } from '../prose/joinLines.ts';
import { isMidSentence, isParagraphBreak, isSameColumn } from './paragraphBreaks.ts';
import type { Line, Paragraph } from './types.ts';

const DEFAULT_LEADING_EM = 1.3;
const MAX_LEADING_EM = 2.6;

/** Groups a document's lines into paragraphs, also across columns and pages. */
export function buildParagraphs(lines: Line[], vocabulary: Vocabulary): Paragraph[] {
  const leadings = measureLeadings(lines);
  const groups = groupConsecutive(lines, (line, paragraphLines, index) => {
    const leading = leadings[line.fontSize] ?? line.fontSize * DEFAULT_LEADING_EM;
    const lineBreak = {
      paragraphLines,
      previous: getLast(paragraphLines),
      line,
      next: lines[index + 1],
      leading,
    };
    return !isParagraphBreak(lineBreak);
  });
  return groups.map((group) => createParagraph(group, vocabulary));
}

export function createParagraph(lines: NonEmptyArray<Line>, vocabulary: Vocabulary): Paragraph {
  return {
    text: joinLines(
      lines.map((line) => line.text),
      vocabulary,
    ),
    lines,
    firstLine: lines[0],
    lastLine: getLast(lines),
  };
}

/** Measures, by font size, the baseline distance at line breaks within a sentence. */
function measureLeadings(lines: Line[]): Record<number, number> {
  const samples = lines.flatMap((line, index) => {
    const previous = lines[index - 1];
    if (!previous || !isSameColumn(previous, line) || !isMidSentence({ previous, line })) return [];
    const distance = line.baseline - previous.baseline;
    return distance < line.fontSize * MAX_LEADING_EM ? { fontSize: line.fontSize, distance } : [];
  });
  return mapValues(
    groupBy(samples, (sample) => sample.fontSize),
    (group) => median(group.map((sample) => sample.distance)),
  );
}
