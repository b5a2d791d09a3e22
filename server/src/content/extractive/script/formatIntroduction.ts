import { clamp, difference, orderBy, sortBy, uniq } from 'es-toolkit';
import { isAspectTitle } from '../../partition/titleText.ts';
import type { Fact } from '../facts/types.ts';
import { countWords, formatSentence, formatSeries, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { HOST_NAMES } from './Dialogue.ts';
import { calculateOverlap, listKeywords } from './keywords.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { isSpeakableHeading, readHeading, type Topic } from './readHeading.ts';
import { sumLengths } from './selectFacts.ts';

export interface LessonHeader {
  title: string;
  topics: string[];
  lessonIndex: number;
  /** By abbreviation. The estimate of a lesson's duration does without them. */
  fullNames?: ReadonlyMap<string, string>;
}

interface Subject {
  name: string;
  firstFactIndex: number;
  taughtLength: number;
}

const MIN_SUBJECT_COUNT = 3;
const MAX_SUBJECT_COUNT = 4;
const MAX_SUBJECT_WORD_COUNT = 9;
const MAX_TITLE_SHARE = 0.7;
const SUBTITLE = /(?:[:;] | [–-] |—).*/;
const TITLE_SEPARATOR = /\??; /g;

export function formatWelcome({ title, lessonIndex }: LessonHeader): string {
  const spokenTitle = isSpeakableHeading(title) ? `: ${title.replace(TITLE_SEPARATOR, ', and ')}` : '';
  return `${formatSentence(`Welcome to lesson ${lessonIndex + 1}${spokenTitle}`)} I'm ${HOST_NAMES.hostA}.`;
}

/** Names the largest sections that `facts` teach, and key terms when there are few sections. */
export function formatAgenda(header: LessonHeader, facts: Fact[], { usage }: PhraseBook): string {
  const terms = listDefinedTerms(facts);
  const sections = chooseSections(header, facts);
  const keyTerms = sections.length > 1 ? [] : chooseKeyTerms(header, facts, terms, sections);
  // One section is seldom the whole lesson.
  const opening = sections.length === 1 ? "Along the way, we'll cover" : "We'll cover";
  const sentences = [
    sections.length > 0 && `${opening} ${joinSubjects(sections.map((name) => usage.formatPhrase(name)))}.`,
    keyTerms.length > 1 &&
      `Key terms include ${joinSubjects(keyTerms.map((name) => usage.matchCase(name)))}.`,
  ].filter(Boolean);
  return `And I'm ${HOST_NAMES.hostB}. ${sentences.join(' ') || "We'll go through the key points one at a time."}`;
}

function joinSubjects(subjects: string[]): string {
  const hasInnerAnd = subjects.length > 1 && subjects.some((subject) => subject.includes(' and '));
  return hasInnerAnd
    ? `${subjects.slice(0, -1).join('; ')}${subjects.length > 2 ? ';' : ','} and ${subjects.at(-1)}`
    : formatSeries(subjects);
}

function listDefinedTerms(facts: Fact[]): string[] {
  return facts.flatMap((fact) =>
    fact.kind === 'definition' && askAboutFact(fact)[0]?.term ? fact.term : [],
  );
}

/** The outline's topics come first, and subheadings make up a short list. */
function chooseSections({ title, topics }: LessonHeader, facts: Fact[]): string[] {
  // The later paragraphs of a glossary entry are filed under its term, which is no section.
  const terms = facts.flatMap((fact) => (fact.kind === 'definition' ? fact.term : []));
  const listSubjects = (names: string[]): Subject[] =>
    rankSubjects(names, facts, isUnderHeading, title).filter(
      ({ taughtLength }) => taughtLength < sumLengths(facts),
    );
  const sections = listSubjects(difference(topics, terms));
  const subheadings = difference(uniq(facts.flatMap(({ headingPath }) => headingPath.slice(-1))), terms);
  const subjects =
    sections.length >= MIN_SUBJECT_COUNT ? sections : [...sections, ...listSubjects(subheadings)];
  return takeDistinctNames(subjects, clamp(sections.length, MIN_SUBJECT_COUNT, MAX_SUBJECT_COUNT));
}

/** A topic that is no heading is a key phrase. One of a single word, such as "data", says too little. */
function chooseKeyTerms(
  { title, topics }: LessonHeader,
  facts: Fact[],
  terms: string[],
  sections: string[],
): string[] {
  const names = [...terms, ...topics.filter((topic) => countWords(topic) > 1)];
  const subjects = rankSubjects(difference(names, sections), facts, mentionsPhrase, title);
  return takeDistinctNames(subjects, MIN_SUBJECT_COUNT);
}

/** Leaves out a name that does not fit in a series, repeats the title or is not taught. The largest comes first. */
function rankSubjects(
  headings: string[],
  facts: Fact[],
  isTaughtBy: (fact: Fact, key: string) => boolean,
  title: string,
): Subject[] {
  const subjects = headings.flatMap((heading) => {
    const topic = readHeading(heading);
    if (!topic || !fitsInSeries(topic) || repeatsTitle(topic.name, title)) return [];
    const key = createKey(heading);
    const taughtFacts = facts.filter((fact) => isTaughtBy(fact, key));
    const firstFactIndex = facts.findIndex((fact) => fact === taughtFacts[0]);
    return firstFactIndex === -1
      ? []
      : { name: topic.name, firstFactIndex, taughtLength: sumLengths(taughtFacts) };
  });
  return orderBy(subjects, ['taughtLength'], ['desc']);
}

/** Returns the names of the first `count` subjects that repeat no earlier one, in teaching order. */
function takeDistinctNames(subjects: Subject[], count: number): string[] {
  const distinctSubjects = subjects.filter(
    ({ name }, index) => !subjects.slice(0, index).some((earlier) => includesName(name, earlier.name)),
  );
  return sortBy(distinctSubjects.slice(0, count), ['firstFactIndex']).map(({ name }) => name);
}

function fitsInSeries({ name, form }: Topic): boolean {
  return (
    form === 'phrase' &&
    !name.includes(',') &&
    !isAspectTitle(name) &&
    countWords(name) <= MAX_SUBJECT_WORD_COUNT
  );
}

/** The outline cuts the subtitle off a long heading. */
function isUnderHeading({ headingPath }: Fact, key: string): boolean {
  return headingPath
    .map(createKey)
    .some((heading) => heading === key || heading.replace(SUBTITLE, '') === key);
}

function mentionsPhrase({ text }: Fact, key: string): boolean {
  return text.toLowerCase().includes(key);
}

function createKey(name: string): string {
  return removeParentheticals(name).toLowerCase();
}

function includesName(name: string, otherName: string): boolean {
  return calculateOverlap(listKeywords(otherName), listKeywords(name)) === 1;
}

function repeatsTitle(name: string, title: string): boolean {
  // A title that joins two sections does not stand in for either.
  return (
    includesName(title, name) && calculateOverlap(listKeywords(title), listKeywords(name)) > MAX_TITLE_SHARE
  );
}
