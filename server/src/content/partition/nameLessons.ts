import { once, sumBy, uniqBy } from 'es-toolkit';
import { stemmer } from 'stemmer';
import type { ExtractedDocument, SourceBlock } from '../../extraction/types.ts';
import { capitalizeSentence, removeParentheticals } from '../extractive/language/words.ts';
import { isInRange, sliceRange } from './blockRanges.ts';
import { readOwnTitle } from './chooseCourseTitle.ts';
import { findKeyPhrases } from './findKeyPhrases.ts';
import { findKeyTerms } from './findKeyTerms.ts';
import {
  isSubdivided,
  DOMINANT_SHARE,
  findLessonSections,
  selectLargestSections,
  type LessonSections,
} from './findLessonSections.ts';
import { findNamingSections, separateTitleSections } from './findNamingSections.ts';
import { joinTitles, MAX_TITLE_LENGTH, shortenTitle } from './titleText.ts';
import type { BlockRange } from './types.ts';

const MAX_HEADING_TOPIC_COUNT = 6;
const KEY_PHRASE_TOPIC_COUNT = 4;
/** Headings that cover less of a lesson than this do not describe it. */
const MIN_NAMED_SHARE = 0.2;
const MAX_OPENING_NAMED_SHARE = 0.5;
const LARGE_SHARE = 0.4;

interface NamedLesson extends BlockRange {
  title: string;
  topics: string[];
}

interface LessonStructure extends LessonSections {
  range: BlockRange;
  /** Lazy, because only a lesson without usable headings needs the tagger. */
  getKeyPhrases(): string[];
}

/** Gives each lesson a distinct title and topics: from its headings where they name it, else its key phrases. */
export function nameLessons(
  document: ExtractedDocument,
  weights: number[],
  ranges: BlockRange[],
): NamedLesson[] {
  const { blocks } = document;
  const ownTitle = ranges.length > 1 ? readOwnTitle(document) : '';
  const namingSections = findNamingSections(blocks);
  const { sections, titleSections } =
    ranges.length > 1
      ? separateTitleSections(namingSections, weights, ownTitle)
      : { sections: namingSections, titleSections: [] };
  const usedNames = new Set([stemmer(ownTitle)]);
  const isUnused = (name: string): boolean => !usedNames.has(stemmer(name));
  const isUsable = (title: string): boolean =>
    title !== '' && title.length <= MAX_TITLE_LENGTH && isUnused(title);

  return ranges.map((range, index) => {
    const getKeyPhrases = once(() =>
      findSubjects(sliceRange(blocks, range), blocks, weights).filter(isUnused),
    );
    const structure = { ...findLessonSections(sections, weights, range), range, getKeyPhrases };
    const isIntroduction = (): boolean =>
      findLessonSections(titleSections, weights, range).enclosingSection !== undefined ||
      (sections.length > 0 && isUnnamedProse(structure, blocks));
    const overviewTitles =
      index === 0 && ownTitle && isIntroduction() ? [`${ownTitle.split(': ')[0]}: overview`] : [];
    const title =
      [...overviewTitles, ...listHeadingTitles(structure, isUnused)].find(isUsable) ??
      listKeyPhraseTitles(structure).find(isUsable) ??
      `Lesson ${index + 1}`;
    const topics = chooseTopics(structure, title);
    const namesInTitle = [title, ...topics].filter((name) => includesPhrase(title, name));
    for (const name of namesInTitle) usedNames.add(stemmer(name));
    return { ...range, title, topics };
  });
}

function findSubjects(lessonBlocks: SourceBlock[], blocks: SourceBlock[], weights: number[]): string[] {
  const taughtBlocks = lessonBlocks.filter(({ index }) => weights[index] !== 0);
  const terms = findKeyTerms(lessonBlocks);
  return terms.length > 1 ? terms : findKeyPhrases(taughtBlocks, blocks);
}

/** True for prose that lies mostly outside the named sections, as under "Introduction" or no heading. */
function isUnnamedProse(
  { range, enclosingSection, ownedSections }: LessonStructure,
  blocks: SourceBlock[],
): boolean {
  const namedShare = sumBy(selectLargestSections(ownedSections, Infinity), ({ share }) => share);
  const isUnnamed = !enclosingSection && namedShare <= MAX_OPENING_NAMED_SHARE;
  return isUnnamed && findKeyTerms(sliceRange(blocks, range)).length === 0;
}

function listHeadingTitles(
  { range, enclosingSection, ownedSections }: LessonStructure,
  isUnused: (name: string) => boolean,
): string[] {
  const startsInLesson = ({ firstBlockIndex }: BlockRange): boolean => isInRange(firstBlockIndex, range);
  const unusedSections = ownedSections.filter(
    (section) => startsInLesson(section) && isUnused(removeParentheticals(section.title)),
  );
  const enclosing = enclosingSection ? [enclosingSection] : [];
  const largest = selectLargestSections(unusedSections, 1);
  const largestTwo = selectLargestSections(unusedSections, 2);
  const candidates = [
    { sections: largest, minShare: DOMINANT_SHARE },
    { sections: largestTwo, minShare: DOMINANT_SHARE },
    { sections: enclosing.filter(startsInLesson), minShare: DOMINANT_SHARE },
    { sections: largestTwo, minShare: MIN_NAMED_SHARE },
    { sections: largest, minShare: MIN_NAMED_SHARE },
  ];
  return candidates
    .filter(({ sections, minShare }) => sumBy(sections, ({ share }) => share) >= minShare)
    .map(({ sections }) => capitalizeSentence(joinTitles(sections.map(({ title }) => shortenTitle(title)))));
}

function listKeyPhraseTitles({ enclosingSection, getKeyPhrases }: LessonStructure): string[] {
  const heading = enclosingSection?.title;
  const phrases = getKeyPhrases().filter((phrase) => !includesPhrase(heading ?? '', phrase));
  const subjects = [joinTitles(phrases.slice(0, 2)), ...phrases.slice(0, 1)].filter(
    (subject) => subject !== '',
  );
  const subtitles = heading ? subjects.map((subject) => `${heading}: ${subject}`) : [];
  return [...subtitles, ...subjects].map(capitalizeSentence);
}

function chooseTopics({ ownedSections, getKeyPhrases }: LessonStructure, title: string): string[] {
  // A large section is described better by its subsections.
  const subsections = ownedSections.filter(
    (section) => section.share < LARGE_SHARE || !isSubdivided(section, ownedSections),
  );
  const headings = selectLargestSections(subsections, MAX_HEADING_TOPIC_COUNT).map((section) =>
    shortenTitle(section.title),
  );
  const names =
    headings.length > 1
      ? headings
      : [...headings, ...getKeyPhrases()]
          .filter((name) => stemmer(name) !== stemmer(title))
          .slice(0, KEY_PHRASE_TOPIC_COUNT);
  return uniqBy(names.map(capitalizeSentence), (topic) => stemmer(topic));
}

function includesPhrase(text: string, phrase: string): boolean {
  return text.toLowerCase().includes(phrase.toLowerCase());
}
