import { sortBy } from 'es-toolkit';
import type { Span } from '../text/nounPhrases.ts';
import { parseLexicon, type PhraseSet } from './parseLexicon.ts';

export interface PhraseMatch extends Span {
  /** The other members of the matched phrase's set, those listed nearest to it first, then the set's fillers. */
  siblings: string[];
  /** A pattern of the set has matched the words next to the phrase, so the siblings are known to fit them. */
  isAnchored: boolean;
}

interface Entry {
  member: string;
  set: PhraseSet;
}

const WORD = /[\p{L}\d]+(?:[-'’][\p{L}\d]+)*/gu;
const MAX_PHRASE_WORD_COUNT = 4;
const ANCHOR = '#';
const CAPITALIZED_WORD = /\b\p{Lu}(?=\p{Ll})/gu;
const CAPITALIZED_START = /^\p{Lu}/u;
const LOWER_CASE_WORD = /(?<!\S)(?!(?:an?|and|as|by|in|of|the|to)\b)\p{Ll}(?=\p{Ll})/gu;

/** `lexicon` is in the format of parseLexicon. Of the sets that share a member, the first that applies is used. */
export function createPhraseMatcher(lexicon: string): (sentence: string) => PhraseMatch[] {
  const entriesByKey = indexEntries(parseLexicon(lexicon));

  return (sentence) => {
    const matches: PhraseMatch[] = [];
    for (const span of listPhraseSpans(sentence)) {
      const isInsidePreviousMatch = span.start < (matches.at(-1)?.end ?? 0);
      if (isInsidePreviousMatch) continue;
      const entries = entriesByKey.get(createKey(sentence.slice(span.start, span.end))) ?? [];
      const [match] = entries.flatMap((entry) => matchEntry(entry, sentence, span) ?? []);
      if (match) matches.push(match);
    }
    return matches;
  };
}

/** A set without a pattern always applies, so it comes after those with one. */
function indexEntries(sets: PhraseSet[]): Map<string, Entry[]> {
  const entriesByKey = new Map<string, Entry[]>();
  for (const set of sortBy(sets, [({ patterns }) => Number(patterns.length === 0)])) {
    for (const member of set.members) {
      const key = createKey(member);
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), { member, set }]);
    }
  }
  return entriesByKey;
}

/** "Liver" matches "liver", but "arp" does not match "ARP". */
function createKey(phrase: string): string {
  return phrase.replace(CAPITALIZED_WORD, (letter) => letter.toLowerCase()).replaceAll('’', "'");
}

/** Lists the runs of words from left to right, the longest first. */
function listPhraseSpans(sentence: string): Span[] {
  const words = [...sentence.matchAll(WORD)];
  return words.flatMap((first, index) =>
    words
      .slice(index, index + MAX_PHRASE_WORD_COUNT)
      .map((last) => ({ start: first.index, end: last.index + last[0].length }))
      .reverse(),
  );
}

function matchEntry(entry: Entry, sentence: string, span: Span): PhraseMatch | undefined {
  const phrase = sentence.slice(span.start, span.end);
  const isCommonNounForName = CAPITALIZED_START.test(entry.member) && !CAPITALIZED_START.test(phrase);
  if (isCommonNounForName) return undefined;

  const maskedSentence = sentence.slice(0, span.start) + ANCHOR + sentence.slice(span.end);
  const matchedTexts = entry.set.patterns.map((pattern) => pattern.exec(maskedSentence)?.[0]);
  if (matchedTexts.includes(undefined)) return undefined;

  const siblings = listSiblings(entry);
  return {
    ...span,
    siblings: isInTitleCase(phrase, entry.member, span) ? siblings.map(convertToTitleCase) : siblings,
    isAnchored: matchedTexts.some((text) => text?.includes(ANCHOR)),
  };
}

function listSiblings({ member, set: { members, fillers } }: Entry): string[] {
  const getDistance = (other: string): number => Math.abs(members.indexOf(other) - members.indexOf(member));
  return [...members.toSorted((left, right) => getDistance(left) - getDistance(right)).slice(1), ...fillers];
}

/** The capital of a sentence's first word says nothing about the style. */
function isInTitleCase(phrase: string, member: string, { start }: Span): boolean {
  const offset = start === 0 ? 1 : 0;
  return phrase === convertToTitleCase(member) && phrase.slice(offset) !== member.slice(offset);
}

function convertToTitleCase(phrase: string): string {
  return phrase.replace(LOWER_CASE_WORD, (letter) => letter.toUpperCase());
}
