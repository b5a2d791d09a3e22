import { partition, sortBy } from 'es-toolkit';
import { createWordSet, isPluralNoun } from '../../language/vocabulary.ts';
import { isAcronym } from '../../terms/abbreviations.ts';
import { isVagueNoun } from '../../terms/genericWords.ts';
import { findKindBySuffix, isEverydayWord, isPerson } from '../lexicon/nounKinds.ts';
import { isTerm } from './glossary.ts';
import { type NounPhrase } from './nounPhrases.ts';
import type { Sentence } from './sentences.ts';
import { createPhraseKey } from './stems.ts';
import { findTermPhrases, isAgent, isDefined } from './termPhrases.ts';

type LetterCase = 'acronym' | 'name' | 'lowerCase';

/** A noun phrase, with what the whole document shows of it. */
export interface Term {
  /** As written in the middle of a sentence. */
  text: string;
  headLemma: string;
  letterCase: LetterCase;
  /** The forms that the document uses. */
  singular: string | undefined;
  plural: string | undefined;
  /** Most mentions follow "a", "an" or "the". */
  takesArticle: boolean;
  /** The document defines the term, introduces it by name or has it as a heading. */
  isKeyTerm: boolean;
  /** It is the subject of a sentence, or the agent of a passive. */
  isAgent: boolean;
  mentionCount: number;
}

interface Mention {
  phrase: NounPhrase;
  sentence: string;
}

/** A frequent term that ends in one of these, such as "electrical devices", covers many of the other terms. */
const HYPERNYM_NOUNS = createWordSet(
  'action care data device equipment material operation policy practice procedure requirement service setting system',
);
const MIN_HYPERNYM_MENTION_COUNT = 4;
/** These include the holders of every other role. */
const GENERIC_PERSON_NOUNS = createWordSet(
  'employee individual member participant party people person personnel staff stakeholder team user worker',
);
const INITIAL_CAPITAL = /^\p{Lu}/u;
const SENTENCE_CASE = /^\p{Lu}\p{Ll}[\p{Ll}-]*(?: \P{Lu}.*| \p{Lu}(?!\p{Ll}).* \p{Ll}+)?$/u;
const ARTICLE_BEFORE = /\b(?:an?|the) $/i;

/** A phrase that occurs once, such as "brief report", is more often a description than a term. */
export function isEstablishedTerm({ text, isKeyTerm, letterCase, mentionCount }: Term): boolean {
  if (isKeyTerm || letterCase !== 'lowerCase' || findKindBySuffix(text)) return true;
  if (text.includes(' ') || isPerson(text)) return mentionCount > 1;
  return !isEverydayWord(text);
}

export function isRole(term: Term): boolean {
  const isGeneric = GENERIC_PERSON_NOUNS.has(term.headLemma) && !(term.isKeyTerm && term.text.includes(' '));
  return isPerson(term.text) && term.letterCase !== 'name' && !isGeneric;
}

export function isVagueTerm(term: Term): boolean {
  const isSetPhrase = term.text.includes(' ') && (term.isKeyTerm || term.mentionCount > 1);
  const isHypernym = HYPERNYM_NOUNS.has(term.headLemma) && term.mentionCount >= MIN_HYPERNYM_MENTION_COUNT;
  return isHypernym || !isTerm(term.text) || (isVagueNoun(term.headLemma) && !isSetPhrase);
}

/** Returns the noun phrases of `sentences` by phrase key, so that "T cell" and "T cells" are one term. */
export function indexTerms(sentences: Sentence[], labelKeys: Set<string>): Map<string, Term> {
  const mentionsByKey = new Map<string, [Mention, ...Mention[]]>();
  for (const { text: sentence } of sentences) {
    for (const phrase of findTermPhrases(sentence)) {
      const key = createPhraseKey(phrase.text);
      mentionsByKey.set(key, [{ phrase, sentence }, ...(mentionsByKey.get(key) ?? [])]);
    }
  }
  return new Map([...mentionsByKey].map(([key, mentions]) => [key, createTerm(key, mentions, labelKeys)]));
}

function createTerm(key: string, mentions: [Mention, ...Mention[]], labelKeys: Set<string>): Term {
  // A mention inside a sentence and in lower case shows best how the term is written.
  const phrases = sortBy(
    mentions.map(({ phrase }) => phrase),
    [({ start }) => Number(start === 0), ({ text }) => Number(INITIAL_CAPITAL.test(text))],
  );
  const [phrase = mentions[0].phrase] = phrases;
  const [plurals, singulars] = partition(phrases, ({ head }) => isPluralNoun(head.text));
  const textsBefore = mentions.map((mention) => mention.sentence.slice(0, mention.phrase.start));
  const text = removePositionalCapital(phrase);
  const headLemma = phrase.head.lemma.toLowerCase();
  const isKeyTerm =
    labelKeys.has(key) || mentions.some((mention) => isDefined(mention.sentence, mention.phrase));
  return {
    text,
    headLemma,
    letterCase: classifyLetterCase(text),
    singular: singulars.map(removePositionalCapital)[0],
    plural: plurals.map(removePositionalCapital)[0],
    takesArticle: textsBefore.filter((before) => ARTICLE_BEFORE.test(before)).length * 2 >= singulars.length,
    isKeyTerm,
    isAgent: mentions.some((mention) => isAgent(mention.sentence, mention.phrase)),
    mentionCount: mentions.length,
  };
}

function removePositionalCapital({ text, start }: NounPhrase): string {
  if (start > 0 || !SENTENCE_CASE.test(text)) return text;
  return text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase());
}

function classifyLetterCase(text: string): LetterCase {
  if (isAcronym(text)) return 'acronym';
  return text.split(' ').every((word) => INITIAL_CAPITAL.test(word)) ? 'name' : 'lowerCase';
}
