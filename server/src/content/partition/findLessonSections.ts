import { orderBy, sortBy, sum, sumBy } from 'es-toolkit';
import { intersectRanges, sliceRange } from './blockRanges.ts';
import type { BlockRange, Section } from './types.ts';

/** A part this large stands for the whole. */
export const DOMINANT_SHARE = 0.7;

interface LessonSection extends Section {
  /** The fraction of the lesson that lies in the section. */
  share: number;
}

export interface LessonSections {
  /** The innermost section that holds most of the lesson. */
  enclosingSection: LessonSection | undefined;
  /** The sections that lie mostly in the lesson, in document order. */
  ownedSections: LessonSection[];
}

export function findLessonSections(
  sections: Section[],
  weights: number[],
  lesson: BlockRange,
): LessonSections {
  const sumWeights = (range: BlockRange): number => sum(sliceRange(weights, range));
  const lessonWeight = sumWeights(lesson);
  const overlapping = sections.flatMap((section) => {
    const share = sumWeights(intersectRanges(section, lesson)) / lessonWeight;
    return share > 0 ? [{ ...section, share }] : [];
  });
  return {
    enclosingSection: overlapping.findLast(({ share }) => share >= DOMINANT_SHARE),
    ownedSections: overlapping.filter(
      (section) => section.share * lessonWeight >= DOMINANT_SHARE * sumWeights(section),
    ),
  };
}

/** Selects among the outermost of `sections`, and returns them in document order. */
export function selectLargestSections(sections: LessonSection[], count: number): LessonSection[] {
  const headingIndexes = new Set(sections.map((section) => section.firstBlockIndex));
  const outermost = sections.filter(({ ancestors }) =>
    ancestors.every((ancestor) => !headingIndexes.has(ancestor.firstBlockIndex)),
  );
  return sortBy(orderBy(outermost, ['share'], ['desc']).slice(0, count), ['firstBlockIndex']);
}

/** True when two or more subsections hold most of `parent`. */
export function isSubdivided(parent: LessonSection, sections: LessonSection[]): boolean {
  const children = sections.filter(
    ({ ancestors }) => ancestors.at(-1)?.firstBlockIndex === parent.firstBlockIndex,
  );
  return children.length > 1 && sumBy(children, ({ share }) => share) > parent.share / 2;
}
