import { isPluralNoun } from '../../language/vocabulary.ts';
import { findKindBySuffix, isAcronym, isEverydayWord, isPerson } from '../lexicon/nounKinds.ts';
import { isTerm } from './glossary.ts';
import { findNounPhrases, isVagueNoun, type NounPhrase } from './nounPhrases.ts';
import { isIntroducedByName } from './positions.ts';
import type { Sentence } from './sentences.ts';
import { createPhraseKey } from './stems.ts';

type LetterCase = 'acronym' | 'name' | 'lowerCase';

/** A noun phrase, with what the whole document shows of it. */
export interface Term {
  /** As written in the middle of a sentence. */
  text: string;
  headLemma: string;
  letterCase: LetterCase;
  isPlural: boolean;
  /** Most mentions follow "a", "an" or "the". */
  takesArticle: boolean;
  /** The document defines the term, introduces it by name or has it as a heading. */
  isKeyTerm: boolean;
  mentionCount: number;
}

interface Mention {
  phrase: NounPhrase;
  sentence: string;
}

const KEY_TERM_SCORE = 6;
const PASSING_MENTION_SCORE = -10;
const EVERYDAY_WORD_SCORE = -18;
const VAGUE_TERM_SCORE = -30;
const INITIAL_CAPITAL = /^\p{Lu}/u;
const SENTENCE_CASE = /^\p{Lu}\p{Ll}[\p{Ll}-]*(?: \P{Lu}.*| \p{Lu}(?!\p{Ll}).* \p{Ll}+)?$/u;
const ARTICLE_BEFORE = /\b(?:an?|the) $/i;

export function followsArticle(sentence: string, start: number): boolean {
  return ARTICLE_BEFORE.test(sentence.slice(0, start));
}

/** Positive for a term that the document teaches, and negative for a phrase that it only uses. */
export function scoreProminence(term: Term | undefined): number {
  if (!term || isVagueTerm(term)) return VAGUE_TERM_SCORE;
  if (term.isKeyTerm || findKindBySuffix(term.text)) return KEY_TERM_SCORE;
  if (isEverydayWord(term.text) && !isPerson(term.text)) return EVERYDAY_WORD_SCORE;
  return term.mentionCount === 1 ? PASSING_MENTION_SCORE : 0;
}

export function isVagueTerm(term: Term): boolean {
  const isSetPhrase = term.text.includes(' ') && (term.isKeyTerm || term.mentionCount > 1);
  return !isTerm(term.text) || (isVagueNoun(term.headLemma) && !isSetPhrase);
}

/** Returns the noun phrases of `sentences` by phrase key, so that "T cell" and "T cells" are one term. */
export function indexTerms(sentences: Sentence[], labelKeys: Set<string>): Map<string, Term> {
  const mentionsByKey = new Map<string, [Mention, ...Mention[]]>();
  for (const { text: sentence } of sentences) {
    for (const phrase of findNounPhrases(sentence)) {
      const key = createPhraseKey(phrase.text);
      mentionsByKey.set(key, [{ phrase, sentence }, ...(mentionsByKey.get(key) ?? [])]);
    }
  }
  return new Map([...mentionsByKey].map(([key, mentions]) => [key, createTerm(key, mentions, labelKeys)]));
}

function createTerm(key: string, mentions: [Mention, ...Mention[]], labelKeys: Set<string>): Term {
  const innerMentions = mentions.filter(({ phrase }) => phrase.start > 0);
  const { phrase } =
    innerMentions.find((mention) => !INITIAL_CAPITAL.test(mention.phrase.text)) ??
    innerMentions[0] ??
    mentions[0];
  const text = removePositionalCapital(phrase);
  const articleCount = mentions.filter((mention) =>
    followsArticle(mention.sentence, mention.phrase.start),
  ).length;
  return {
    text,
    headLemma: phrase.head.lemma.toLowerCase(),
    letterCase: classifyLetterCase(text),
    isPlural: isPluralNoun(phrase.head.text),
    takesArticle: articleCount * 2 >= mentions.length,
    isKeyTerm:
      labelKeys.has(key) || mentions.some((mention) => isIntroducedByName(mention.sentence, mention.phrase)),
    mentionCount: mentions.length,
  };
}

function removePositionalCapital({ text, start }: NounPhrase): string {
  if (start > 0 || !SENTENCE_CASE.test(text)) return text;
  return text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase());
}

export function classifyLetterCase(text: string): LetterCase {
  if (isAcronym(text)) return 'acronym';
  return text.split(' ').every((word) => INITIAL_CAPITAL.test(word)) ? 'name' : 'lowerCase';
}
