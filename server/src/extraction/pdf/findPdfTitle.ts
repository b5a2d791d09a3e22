import { maxBy } from 'es-toolkit';
import { countWords, getComparisonKey } from '../prose/sentences.ts';
import type { BodyFont, Paragraph } from './types.ts';

const MAX_TITLE_WORD_COUNT = 22;
const GENERATED_TITLE = /^(?:microsoft |untitled|slide \d|powerpoint|document\d*$)|\.\w{3,4}$|_/i;
const SUBJECT_LINE = /^(?:Subject|Title): (.{5,120}?)(?: \w+:.*)?$/;

/** Metadata is often a file name or left from a template, so it counts only when the first pages bear it out. */
export function findPdfTitle(
  metadataTitle: string | null,
  firstParagraphs: Paragraph[],
  bodyFont: BodyFont,
): string | null {
  const pageKey = getComparisonKey(firstParagraphs.map((paragraph) => paragraph.text).join(''));
  if (metadataTitle && isTitle(metadataTitle) && !GENERATED_TITLE.test(metadataTitle)) {
    const words = metadataTitle.split(' ');
    if (words.filter((word) => pageKey.includes(getComparisonKey(word))).length > words.length / 2) {
      return metadataTitle;
    }
  }
  const segments = firstParagraphs.flatMap((paragraph) => paragraph.lines).flatMap((line) => line.segments);
  const subject = segments.map((segment) => SUBJECT_LINE.exec(segment.text)?.[1]).find(Boolean);
  const candidates = firstParagraphs.filter(
    ({ text, firstLine }) =>
      isTitle(text) && (firstLine.fontSize > bodyFont.fontSize || firstLine.fontStyle === 'bold'),
  );
  return subject ?? maxBy(candidates, ({ firstLine }) => firstLine.fontSize)?.text ?? null;
}

function isTitle(text: string): boolean {
  return /\p{L}{4}/u.test(text) && countWords(text) <= MAX_TITLE_WORD_COUNT;
}
