import { NestingStack } from '../NestingStack.ts';
import { isDivisionTitle, parseSectionNumber } from '../prose/markers.ts';
import { isUppercase } from '../prose/sentences.ts';
import type { Heading } from './parseHeading.ts';
import type { BodyFont } from './types.ts';

const CHAPTER_WORD = /^(?:chapter|appendix|annex)/i;
const CHAPTER_NUMBER = /^\d{1,2}\.? /;
const UNNUMBERED_DEPTH = 7;
/** Each weight outranks the sum of those after it. */
const PROMINENCE_WEIGHTS = {
  withinSection: -100_000,
  chapter: 10_000,
  fontSize: 100,
  numberingDepth: -4,
  bold: 2,
  otherFamily: 1,
};

/** Nests each heading under the nearest earlier heading that is more prominent. */
export function assignHeadingLevels(
  headings: Heading[],
  bodyFont: BodyFont,
): (Heading & { level: number })[] {
  const stack = new NestingStack();
  const enclosedHeadings = findEnclosedHeadings(headings);
  return headings.map((heading) => {
    const prominence =
      calculateProminence(heading, bodyFont) +
      Number(enclosedHeadings.has(heading)) * PROMINENCE_WEIGHTS.withinSection;
    return { ...heading, level: stack.push(-prominence) + 1 };
  });
}

/** An unnumbered heading between sections 4.1 and 4.2 belongs to 4.1, whatever its font. */
function findEnclosedHeadings(headings: Heading[]): Set<Heading> {
  const sections = headings.flatMap(({ title }, index) => {
    const chapter = parseSectionNumber(title)?.number.split('.')[0];
    return chapter ? { chapter, index } : [];
  });
  const enclosed = sections.flatMap((section, sectionIndex) => {
    const next = sections[sectionIndex + 1];
    const between = next?.chapter === section.chapter ? headings.slice(section.index + 1, next.index) : [];
    return between.some(({ title }) => isChapterTitle(title)) ? [] : between;
  });
  return new Set(enclosed);
}

function isChapterTitle(title: string): boolean {
  return isDivisionTitle(title) && CHAPTER_WORD.test(title);
}

function calculateProminence({ title, paragraph: { firstLine } }: Heading, bodyFont: BodyFont): number {
  const isTopLevel = isUppercase(title) || CHAPTER_NUMBER.test(title);
  const numberingDepth = parseSectionNumber(title)?.depth ?? (isTopLevel ? 1 : UNNUMBERED_DEPTH);
  // A run-in heading shares its line with regular text, so weight cannot rank numbered headings.
  const isBold = firstLine.fontStyle === 'bold' && numberingDepth === UNNUMBERED_DEPTH;
  return (
    Number(isChapterTitle(title)) * PROMINENCE_WEIGHTS.chapter +
    Math.round(firstLine.fontSize) * PROMINENCE_WEIGHTS.fontSize +
    numberingDepth * PROMINENCE_WEIGHTS.numberingDepth +
    Number(isBold) * PROMINENCE_WEIGHTS.bold +
    Number(firstLine.fontFamily !== bodyFont.fontFamily) * PROMINENCE_WEIGHTS.otherFamily
  );
}
