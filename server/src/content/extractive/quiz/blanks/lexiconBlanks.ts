import { dropRightWhile, once } from 'es-toolkit';
import { tagTokens, type Token } from '../../language/tagTokens.ts';
import { createWordSet, isPluralNoun } from '../../language/vocabulary.ts';
import { CATEGORIES } from '../lexicon/categories.ts';
import { createPhraseMatcher, type PhraseMatch } from '../lexicon/createPhraseMatcher.ts';
import { getContrastMatcher } from '../lexicon/opposites.ts';
import { findNounPhrases, isNoun } from '../text/nounPhrases.ts';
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
/** Modifiers that go with any member of a set. Another, as in "spear phishing", fits one member only. */
const NEUTRAL_MODIFIERS = createWordSet('blood elevated excess high low mild normal oral serum severe');
/** What follows these nouns and a preposition is the point of a statement: "a sign of hypokalemia". */
const RELATIONAL_NOUNS = createWordSet(`
  absorption amount antidote capital cause conversion deficiency example form function hallmark lack level loss product
  production release risk secretion sign site source symptom synthesis type unit
`);
const CAPITALIZED_WORD_BEFORE = /\S (?!An? |The )\p{Lu}\S* $/u;
const CAPITALIZED_WORD_AFTER = /^ \p{Lu}/u;
const TITLE_CASE = /^\p{Lu}\p{Ll}/u;
const COMPOUND_BEFORE = /\w-\w+ $/;
const ITEM_START = /^$|[,:] $/;
const ITEM_END = /^(?: \([^)]*\))?[,.]/;
const MIN_LIST_ITEM_COUNT = 3;

const getCategoryMatcher = once(() => createPhraseMatcher(CATEGORIES));

/** Finds the members of well-known sets, such as the electrolytes or the network layers. */
export function findCategoryBlanks(sentence: string): Blank[] {
  return getCategoryMatcher()(sentence)
    .filter((match) => isStandalone(sentence, match) && !isListItem(sentence, match))
    .filter((match) => match.isAnchored || isAskable(sentence, match))
    .map((match) => createBlank('category', match));
}

/** Finds the words that have one opposite. Two of them make a question. */
export function findContrastBlanks(sentence: string): Blank[] {
  return getContrastMatcher()(sentence)
    .filter((match) => isStandalone(sentence, match) && !VALUE_JUDGMENT.test(sentence.slice(match.end)))
    .map((match) => createBlank('minimalPair', match));
}

/** False for a part of a name, such as "Pacific" in "Union Pacific", and for an aside. */
function isStandalone(sentence: string, match: PhraseMatch): boolean {
  const hasCapitalizedNeighbor =
    CAPITALIZED_WORD_BEFORE.test(sentence.slice(0, match.start)) ||
    CAPITALIZED_WORD_AFTER.test(sentence.slice(match.end));
  const isPartOfName = hasCapitalizedNeighbor && TITLE_CASE.test(sentence.slice(match.start));
  return !isPartOfName && !isInParentheses(sentence, match);
}

/** A list seldom claims to be complete, so a sibling may belong in it too. */
function isListItem(sentence: string, match: PhraseMatch): boolean {
  const isInCommaList =
    sentence.split(', ').length >= MIN_LIST_ITEM_COUNT &&
    ITEM_START.test(sentence.slice(0, match.start)) &&
    ITEM_END.test(sentence.slice(match.end));
  return isInCommaList || isInEnumeration(sentence, match);
}

/** True when the siblings fit the words around `match`, and the sentence does more than mention it. */
function isAskable(sentence: string, match: PhraseMatch): boolean {
  const tokens = tagTokens(sentence);
  const precedingTokens = tokens.filter(({ end }) => end <= match.start);
  const nextToken = tokens.find(({ start }) => start >= match.end);
  const isAfterCompound = COMPOUND_BEFORE.test(sentence.slice(0, match.start));
  if (isAfterCompound || isSpecificModifier(precedingTokens.at(-1))) return false;
  if (NEUTRAL_HEAD_NOUNS.has(nextToken?.lemma ?? '')) return true;
  return !modifiesNoun(sentence, match) && !isNounAdjunct(precedingTokens);
}

/** A word that the tagger takes for a plural noun is a verb here, as in "Diuretics: causes hypokalemia". */
function isSpecificModifier(token: Token | undefined): boolean {
  if (!token || NEUTRAL_MODIFIERS.has(token.text.toLowerCase())) return false;
  return token.pos === 'ADJ' || token.pos === 'NUM' || (isNoun(token) && !isPluralNoun(token.text));
}

function modifiesNoun(sentence: string, { start, end }: PhraseMatch): boolean {
  const isModifier = findNounPhrases(sentence).some((phrase) => phrase.start <= start && phrase.end > end);
  return isModifier && !isPluralNoun(sentence.slice(start, end));
}

/** True after "a leaflet for people with", where the phrase only says which people are meant. */
function isNounAdjunct(precedingTokens: Token[]): boolean {
  const [noun, preposition] = dropRightWhile(
    precedingTokens,
    ({ pos }) => pos === 'DET' || pos === 'ADJ',
  ).slice(-2);
  return (
    noun !== undefined && isNoun(noun) && preposition?.pos === 'ADP' && !RELATIONAL_NOUNS.has(noun.lemma)
  );
}

function createBlank(technique: Technique, { start, end, siblings }: PhraseMatch): Blank {
  return { technique, start, end, listAlternatives: () => siblings, bonus: 0 };
}
