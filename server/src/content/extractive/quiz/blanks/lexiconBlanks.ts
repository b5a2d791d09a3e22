import { once } from 'es-toolkit';
import { tagTokens } from '../../language/tagTokens.ts';
import { createWordSet, isPluralNoun } from '../../language/vocabulary.ts';
import { CATEGORIES } from '../lexicon/categories.ts';
import { createPhraseMatcher, type PhraseMatch } from '../lexicon/createPhraseMatcher.ts';
import { getContrastMatcher } from '../lexicon/opposites.ts';
import { findNounPhrases } from '../text/nounPhrases.ts';
import { isInEnumeration, isInParentheses } from '../text/positions.ts';
import type { Technique } from '../types.ts';
import type { Blank } from './types.ts';

/** Everyone knows that a measure is meant to reduce risk and to increase safety. */
const VALUE_JUDGMENT =
  /^(?: (?!and|but)\S+){0,3} (?:risks?|costs?|safe(?:ty)?|secur(?:e|ity)|efficien\w+|effective\w*|performance|quality|errors?|harm|damage|likelihood|chances?|latency|throughput|availability|mortality|complex\w*|accura\w+|reliab\w+)\b/i;
/** Nouns that go with any member of a set. Another noun, as in "sodium chloride", fits one member only. */
const NEUTRAL_HEAD_NOUNS = createWordSet(`
  concentration deficiency disease encryption failure function impairment injection intake ion level production
  protocol receptor release route secretion toxicity
`);
const CAPITALIZED_WORD_BEFORE = /\S \p{Lu}\S* $/u;
const CAPITALIZED_WORD_AFTER = /^ \p{Lu}/u;
const TITLE_CASE = /^\p{Lu}\p{Ll}/u;
const ENUMERATION_BONUS = -30;

const getCategoryMatcher = once(() => createPhraseMatcher(CATEGORIES));

/** Finds the members of well-known sets, such as the electrolytes or the network layers. */
export function findCategoryBlanks(sentence: string): Blank[] {
  return getCategoryMatcher()(sentence)
    .filter((match) => isStandalone(sentence, match) && (match.isAnchored || !isInCompound(sentence, match)))
    .map((match) => createBlank('category', match, isInEnumeration(sentence, match) ? ENUMERATION_BONUS : 0));
}

/** Finds the words that have one opposite. Two of them make a question. */
export function findContrastBlanks(sentence: string): Blank[] {
  return getContrastMatcher()(sentence)
    .filter((match) => isStandalone(sentence, match) && !VALUE_JUDGMENT.test(sentence.slice(match.end)))
    .map((match) => createBlank('minimalPair', match, 0));
}

/** False for a part of a name, such as "Pacific" in "Union Pacific", and for an aside. */
function isStandalone(sentence: string, match: PhraseMatch): boolean {
  const hasCapitalizedNeighbor =
    CAPITALIZED_WORD_BEFORE.test(sentence.slice(0, match.start)) ||
    CAPITALIZED_WORD_AFTER.test(sentence.slice(match.end));
  const isPartOfName = hasCapitalizedNeighbor && TITLE_CASE.test(sentence.slice(match.start));
  return !isPartOfName && !isInParentheses(sentence, match);
}

function isInCompound(sentence: string, { start, end }: PhraseMatch): boolean {
  const isModifier = findNounPhrases(sentence).some((phrase) => phrase.start <= start && phrase.end > end);
  const nextToken = tagTokens(sentence).find((token) => token.start >= end);
  return (
    isModifier && !isPluralNoun(sentence.slice(start, end)) && !NEUTRAL_HEAD_NOUNS.has(nextToken?.lemma ?? '')
  );
}

function createBlank(technique: Technique, { start, end, siblings }: PhraseMatch, bonus: number): Blank {
  return { technique, start, end, listAlternatives: () => siblings, bonus };
}
