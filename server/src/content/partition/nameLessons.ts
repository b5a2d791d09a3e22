import { once, orderBy, sortBy, sum, uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { capitalizeSentence } from '../extractive/language/words.ts';
import { intersectRanges, isInRange, sliceRange } from './blockRanges.ts';
import { findKeyPhrases } from './findKeyPhrases.ts';
import { findSections } from './findSections.ts';
import { isAspectTitle, joinTitles, MAX_TITLE_LENGTH, shortenTitle } from './titleText.ts';
import type { BlockRange, Section } from './types.ts';

const MAX_TOPIC_COUNT = 5;
const MIN_TOPIC_COUNT = 3;
const DOMINANT_SHARE = 0.7;
const MIN_NAMED_SHARE = 0.25;

export interface NamedLesson extends BlockRange {
  title: string;
  topics: string[];
}

interface LessonSection extends Section {
  /** The fraction of the lesson that lies in the section. */
  share: number;
}

interface LessonStructure {
  range: BlockRange;
  /** The innermost section that holds most of the lesson. */
  enclosingSection: LessonSection | undefined;
  /** The sections that lie mostly in the lesson, in document order. */
  ownedSections: LessonSection[];
  getKeyPhrases(): string[];
}

/** Gives each lesson a distinct title and topics: from its headings where they name it, else its key phrases. */
export function nameLessons(blocks: SourceBlock[], weights: number[], ranges: BlockRange[]): NamedLesson[] {
  const sections = findSections(blocks).filter((section) => !isAspectTitle(section.title));
  const usedNames = new Set<string>();
  const isUnused = (name: string): boolean => !usedNames.has(name.toLowerCase());
  return ranges.map((range, index) => {
    const getKeyPhrases = once(() => {
      const texts = sliceRange(blocks, range).map((block) => block.text);
      return findKeyPhrases(texts).filter(isUnused).slice(0, MAX_TOPIC_COUNT);
    });
    const structure = { ...findLessonSections(sections, weights, range), range, getKeyPhrases };
    const title = chooseHeadingTitle(structure, isUnused) ?? chooseKeyPhraseTitle(structure, isUnused);
    const topics = chooseTopics(structure, title);
    for (const name of [
      title ?? '',
      ...topics.filter((topic) => title?.toLowerCase().includes(topic.toLowerCase())),
    ]) {
      usedNames.add(name.toLowerCase());
    }
    return { ...range, title: title ?? `Lesson ${index + 1}`, topics };
  });
}

function findLessonSections(
  sections: Section[],
  weights: number[],
  range: BlockRange,
): Pick<LessonStructure, 'enclosingSection' | 'ownedSections'> {
  const sumWeights = (blockRange: BlockRange): number => sum(sliceRange(weights, blockRange));
  const lessonWeight = sumWeights(range);
  const overlapping = sections
    .map((section) => ({ ...section, share: sumWeights(intersectRanges(section, range)) / lessonWeight }))
    .filter(({ share }) => share > 0);
  return {
    enclosingSection: overlapping.findLast(({ share }) => share >= DOMINANT_SHARE),
    ownedSections: overlapping.filter(
      (section) => section.share * lessonWeight >= DOMINANT_SHARE * sumWeights(section),
    ),
  };
}

function chooseHeadingTitle(
  { range, enclosingSection, ownedSections }: LessonStructure,
  isUnused: (name: string) => boolean,
): string | undefined {
  const largest = selectLargestSections(ownedSections, 1);
  const largestTwo = selectLargestSections(ownedSections, 2);
  const enclosing = enclosingSection ? [enclosingSection] : [];
  const candidates = [
    enclosing.filter((section) => ownedSections.includes(section)),
    sumShares(largestTwo) >= DOMINANT_SHARE ? largestTwo : [],
    enclosing.filter((section) => isInRange(section.firstBlockIndex, range)),
    largestTwo,
    largest,
  ];
  return candidates
    .filter(
      (candidate) => candidate.length > 0 && sumShares([...candidate, ...ownedSections]) >= MIN_NAMED_SHARE,
    )
    .map((candidate) => joinTitles(candidate.map(({ title }) => shortenTitle(title))))
    .find((title) => title.length <= MAX_TITLE_LENGTH && isUnused(title));
}

function chooseKeyPhraseTitle(
  { enclosingSection, getKeyPhrases }: LessonStructure,
  isUnused: (name: string) => boolean,
): string | undefined {
  const heading = enclosingSection?.title ?? '';
  const phrases = getKeyPhrases().filter((phrase) => !heading.toLowerCase().includes(phrase.toLowerCase()));
  const subject = joinTitles(phrases.slice(0, 2));
  const candidates = [
    heading && subject && `${heading}: ${subject}`,
    shortenTitle(capitalizeSentence(subject)),
  ];
  return candidates.find((title) => title !== '' && title.length <= MAX_TITLE_LENGTH && isUnused(title));
}

function chooseTopics({ ownedSections, getKeyPhrases }: LessonStructure, title = ''): string[] {
  const subsections = ownedSections.filter(({ share }) => share < DOMINANT_SHARE);
  const headings = selectLargestSections(subsections, MAX_TOPIC_COUNT).map((section) => section.title);
  const names =
    headings.length > 1 ? headings : [...headings, ...getKeyPhrases()].slice(0, MIN_TOPIC_COUNT + 1);
  const topics = uniqBy(names.map(shortenTitle).map(capitalizeSentence), (topic) => topic.toLowerCase());
  return headings.length > 1 ? topics : topics.filter((topic) => topic.toLowerCase() !== title.toLowerCase());
}

/** Selects among the outermost of `sections`, and returns them in document order. */
function selectLargestSections(sections: LessonSection[], count: number): LessonSection[] {
  const headingIndexes = new Set(sections.map((section) => section.firstBlockIndex));
  const outermost = sections.filter(({ ancestors }) =>
    ancestors.every((ancestor) => !headingIndexes.has(ancestor.firstBlockIndex)),
  );
  return sortBy(orderBy(outermost, ['share'], ['desc']).slice(0, count), ['firstBlockIndex']);
}

function sumShares(sections: LessonSection[]): number {
  return sum(sections.map(({ share }) => share));
}
