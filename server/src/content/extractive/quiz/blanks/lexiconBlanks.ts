import { once } from 'es-toolkit';
import { CATEGORIES } from '../lexicon/categories.ts';
import { CONTRASTS } from '../lexicon/contrasts.ts';
import { createPhraseMatcher, type PhraseMatch } from '../lexicon/createPhraseMatcher.ts';
import { isCoordinated, isInEnumeration, isInParentheses } from '../text/positions.ts';
import type { Technique } from '../types.ts';
import type { Blank } from './types.ts';

/** Everyone knows that a measure is meant to reduce risk and to increase safety. */
const VALUE_JUDGMENT =
  /^(?: \S+){0,3} (?:risks?|costs?|expensive|safe(?:ty)?|secur(?:e|ity)|efficien\w+|effective\w*|performance|quality|errors?|harm|damage|likelihood|chances?|important|useful|complex\w*|difficult|accura\w+|reliab\w+|detail\w*)\b/i;
const CAPITALIZED_WORD_BEFORE = /\S \p{Lu}\S* $/u;
const CAPITALIZED_WORD_AFTER = /^ \p{Lu}/u;
const TITLE_CASE = /^\p{Lu}\p{Ll}/u;

const getCategoryMatcher = once(() => createPhraseMatcher(CATEGORIES));
const getContrastMatcher = once(() => createPhraseMatcher(CONTRASTS));

/** Finds the members of well-known sets, such as the electrolytes or the network layers. */
export function findCategoryBlanks(sentence: string): Blank[] {
  return getCategoryMatcher()(sentence)
    .filter((match) => isStandalone(sentence, match) && !isInEnumeration(sentence, match))
    .map((match) => createBlank('category', match));
}

/** Finds the words that have one opposite. Two of them make a question. */
export function findContrastBlanks(sentence: string): Blank[] {
  return getContrastMatcher()(sentence)
    .filter((match) => isStandalone(sentence, match) && !isCoordinated(sentence, match))
    .filter((match) => !VALUE_JUDGMENT.test(sentence.slice(match.end)))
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

function createBlank(technique: Technique, { start, end, siblings }: PhraseMatch): Blank {
  return { technique, start, end, alternatives: siblings, bonus: 0 };
}
