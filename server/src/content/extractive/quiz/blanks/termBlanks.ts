import { orderBy, uniq } from 'es-toolkit';
import { isPluralNoun } from '../../language/parseClause.ts';
import { countWords } from '../../language/words.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { findNounPhrases, type NounPhrase } from '../text/nounPhrases.ts';
import {
  isAtClauseEnd,
  isInEnumeration,
  isInParentheses,
  isIntroducedByName,
  isSubject,
} from '../text/positions.ts';
import { createPhraseKey } from '../text/stems.ts';
import { followsArticle, type Term } from '../text/terms.ts';
import { isVagueTerm, listTermFamilies } from './termFamilies.ts';
import type { Blank } from './types.ts';

const MAX_ALTERNATIVE_COUNT = 12;
const NAMED_BONUS = 22;
const SUBJECT_BONUS = 8;
const CLAUSE_END_BONUS = 3;
const KEY_TERM_BONUS = 6;
const PASSING_MENTION_BONUS = -14;
const COMMON_WORD_BONUS = -10;
/** Mentions beyond this many make a term no more plausible as a distractor. */
const MAX_COUNTED_MENTIONS = 4;

/** Finds the document's own terms in `sentence`, with other terms of the document as alternatives. */
export function findTermBlanks(sentence: string, document: DocumentIndex): Blank[] {
  return findNounPhrases(sentence).flatMap((phrase): Blank[] => {
    const term = document.termsByKey.get(createPhraseKey(phrase.text));
    if (!term || isVagueTerm(term) || isInParentheses(sentence, phrase)) return [];
    if (isInEnumeration(sentence, phrase) && !isIntroducedByName(sentence, phrase)) return [];
    const blank = {
      start: phrase.start,
      end: phrase.end,
      bonus: scorePosition(sentence, phrase) + scoreTerm(term),
    };
    const sameShapeTerms = listSameShapeTerms(term, followsArticle(sentence, phrase.start), document);
    return [
      {
        ...blank,
        technique: 'siblingTerm',
        alternatives: inflectLike(phrase, listSiblingTerms(term, document)),
      },
      { ...blank, technique: 'keyTerm', alternatives: inflectLike(phrase, sameShapeTerms) },
    ];
  });
}

function listSiblingTerms(term: Term, document: DocumentIndex): Term[] {
  const siblings = listTermFamilies(term).flatMap((family) => document.termsByFamily.get(family) ?? []);
  return rankAlternatives(term, uniq(siblings));
}

function listSameShapeTerms(term: Term, hasArticle: boolean, document: DocumentIndex): Term[] {
  const isSingleWord = countWords(term.text) === 1;
  const sameShapeTerms = document.establishedTerms.filter(
    (other) =>
      other.letterCase === term.letterCase &&
      (other.isPlural || other.takesArticle === hasArticle) &&
      other.text.includes(' ') !== isSingleWord,
  );
  return rankAlternatives(term, sameShapeTerms);
}

/** Prefers terms that are as prominent as `term`, and among those the ones of a similar length. */
function rankAlternatives(term: Term, others: Term[]): Term[] {
  const countMentions = ({ sentenceIndexes }: Term): number =>
    Math.min(sentenceIndexes.length, MAX_COUNTED_MENTIONS);
  return orderBy(
    others.filter((other) => other !== term),
    [
      (other) => Number(other.isKeyTerm),
      (other) => Math.abs(countMentions(other) - countMentions(term)),
      (other) => Math.abs(other.text.length - term.text.length),
    ],
    ['desc', 'asc', 'asc'],
  );
}

/** Returns the texts of the `terms` that have, or can be given, the grammatical number of `phrase`. */
function inflectLike({ head }: NounPhrase, terms: Term[]): string[] {
  const isPlural = isPluralNoun(head.text);
  return terms
    .filter((term) => term.isPlural === isPlural || term.headLemma === head.lemma)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map((term) => (term.isPlural === isPlural ? term.text : term.text.replace(/\p{L}+$/u, head.text)));
}

function scorePosition(sentence: string, phrase: NounPhrase): number {
  if (isIntroducedByName(sentence, phrase)) return NAMED_BONUS;
  if (isSubject(sentence, phrase)) return SUBJECT_BONUS;
  return isAtClauseEnd(sentence, phrase) ? CLAUSE_END_BONUS : 0;
}

function scoreTerm(term: Term): number {
  if (term.isKeyTerm) return KEY_TERM_BONUS;
  const isPlainWord = term.letterCase === 'lowerCase' && !term.text.includes(' ');
  if (isPlainWord) return listTermFamilies(term).length > 0 ? KEY_TERM_BONUS : COMMON_WORD_BONUS;
  return term.sentenceIndexes.length === 1 ? PASSING_MENTION_BONUS : 0;
}
