import { clamp, orderBy, sortBy, uniq } from 'es-toolkit';
import { isAspectTitle } from '../../partition/titleText.ts';
import type { Fact } from '../facts/types.ts';
import { countWords, formatSentence, formatSeries, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { HOST_NAMES } from './Dialogue.ts';
import { calculateOverlap, listKeywords } from './keywords.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { isSpeakableHeading, readHeading } from './readHeading.ts';
import { sumLengths } from './selectFacts.ts';

export interface LessonHeader {
  title: string;
  topics: string[];
  lessonIndex: number;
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
const TITLE_SEPARATOR = /\??; /g;

export function wordWelcome({ title, lessonIndex }: LessonHeader): string {
  const spokenTitle = isSpeakableHeading(title) ? `: ${title.replace(TITLE_SEPARATOR, ', and ')}` : '';
  return `${formatSentence(`Welcome to lesson ${lessonIndex + 1}${spokenTitle}`)} I'm ${HOST_NAMES.hostA}.`;
}

/** Names the largest subjects that `facts` teach. */
export function wordAgenda(header: LessonHeader, facts: Fact[], { usage }: PhraseBook): string {
  const subjects = chooseSubjects(header, facts).map((subject) => usage.wordPhrase(subject));
  const greeting = `And I'm ${HOST_NAMES.hostB}.`;
  if (subjects.length === 0) return `${greeting} We'll go through the key points one at a time.`;
  if (subjects.length === 1) return `${greeting} Along the way, we'll cover ${subjects[0]}.`;
  const series = subjects.some((subject) => subject.includes(' and '))
    ? `${subjects.slice(0, -1).join('; ')}; and ${subjects.at(-1)}`
    : formatSeries(subjects);
  return `${greeting} We'll cover ${series}.`;
}

/** The outline's topics come first. Subheadings, defined terms and key phrases make up a short list. */
function chooseSubjects({ title, topics }: LessonHeader, facts: Fact[]): string[] {
  const subheadings = uniq(facts.flatMap(({ headingPath }) => headingPath.slice(-1)));
  const terms = facts.flatMap((fact) =>
    fact.kind === 'definition' && askAboutFact(fact)[0]?.term ? fact.term : [],
  );
  const keyPhrases = topics.filter((topic) => countWords(topic) > 1);
  const listSubjects = (names: string[], isTaughtBy: (fact: Fact, key: string) => boolean): Subject[] => {
    const subjects = names.flatMap((name) => readSubject(name, facts, isTaughtBy) ?? []);
    return orderBy(subjects, ['taughtLength'], ['desc']).filter(({ name }) => !repeatsTitle(name, title));
  };
  const sections = listSubjects(topics, isFiledUnder);
  const reserves =
    sections.length >= MIN_SUBJECT_COUNT
      ? []
      : [
          ...listSubjects([...subheadings, ...terms], isFiledUnder),
          ...listSubjects(keyPhrases, mentionsPhrase),
        ];
  const subjects = [...sections, ...reserves].filter(
    ({ name }, index, all) => !all.slice(0, index).some((earlier) => includesName(name, earlier.name)),
  );
  const count = clamp(sections.length, MIN_SUBJECT_COUNT, MAX_SUBJECT_COUNT);
  return sortBy(subjects.slice(0, count), ['firstFactIndex']).map(({ name }) => name);
}

/** Returns undefined when `heading` does not fit in a series, or no fact teaches it. */
function readSubject(
  heading: string,
  facts: Fact[],
  isTaughtBy: (fact: Fact, key: string) => boolean,
): Subject | undefined {
  const { name, form } = readHeading(heading) ?? {};
  if (
    !name ||
    form !== 'phrase' ||
    name.includes(',') ||
    isAspectTitle(name) ||
    countWords(name) > MAX_SUBJECT_WORD_COUNT
  )
    return undefined;
  const key = createKey(heading);
  const taughtFacts = facts.filter((fact) => isTaughtBy(fact, key));
  const firstFactIndex = facts.findIndex((fact) => fact === taughtFacts[0]);
  return firstFactIndex === -1 ? undefined : { name, firstFactIndex, taughtLength: sumLengths(taughtFacts) };
}

/** The outline shortens a long heading, so its topic is only the start of the heading. */
function isFiledUnder(fact: Fact, key: string): boolean {
  const names = fact.kind === 'definition' ? [...fact.headingPath, fact.term] : fact.headingPath;
  return names.some((name) => createKey(name).startsWith(key));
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
