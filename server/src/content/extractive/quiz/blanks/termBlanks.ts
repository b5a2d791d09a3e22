import { sum, uniq } from 'es-toolkit';
import { isPluralNoun } from '../../language/vocabulary.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { findKindBySuffix, isPerson } from '../lexicon/nounKinds.ts';
import { rankBy } from '../rankBy.ts';
import { findNounPhrases, type NounPhrase } from '../text/nounPhrases.ts';
import { isAtClauseEnd, isInEnumeration, isInParentheses, isIntroducedByName } from '../text/positions.ts';
import { scoreNameSimilarity } from '../text/similarity.ts';
import { createPhraseKey } from '../text/stems.ts';
import { findNamedSubject, scorePredicate } from '../text/subjects.ts';
import { followsArticle, isVagueTerm, scoreProminence, type Term } from '../text/terms.ts';
import { listTermFamilies } from './termFamilies.ts';
import type { Blank } from './types.ts';

const LAST_WORD = /\p{L}+$/u;
const NAMED_BONUS = 26;
const SUBJECT_BONUS = 4;
const LABEL_BONUS = -4;
/** A sentence says less about its object than about its subject, so other terms often fit too. */
const CLAUSE_END_BONUS = -14;
const INNER_POSITION_BONUS = -20;
/** The members of these families exclude each other wherever they stand. */
const EXCLUSIVE_FAMILY_BONUS = 8;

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
    const hasArticle = followsArticle(sentence, phrase.start);
    const listTexts = (terms: Term[]): string[] => inflectLike(phrase, rankAlternatives(term, terms));
    return [
      {
        ...blank,
        technique: 'siblingTerm',
        listAlternatives: () => listTexts(listSiblingTerms(term, document)),
      },
      {
        ...blank,
        technique: 'keyTerm',
        listAlternatives: () => listTexts(listSameShapeTerms(term, hasArticle, document)),
      },
    ];
  });
}

function listSiblingTerms(term: Term, document: DocumentIndex): Term[] {
  return uniq(listTermFamilies(term).flatMap((family) => document.termsByFamily.get(family) ?? []));
}

function listSameShapeTerms(term: Term, hasArticle: boolean, document: DocumentIndex): Term[] {
  return document.distractorTerms.filter(
    (other) => other.letterCase === term.letterCase && (other.isPlural || other.takesArticle === hasArticle),
  );
}

/** Prefers key terms that look like `term` and that the listener hears about as often. */
function rankAlternatives(term: Term, others: Term[]): Term[] {
  return rankBy(others, (other) =>
    sum([
      scoreNameSimilarity(term.text, other.text),
      Number(other.isKeyTerm),
      -Math.abs(Math.log(other.mentionCount / term.mentionCount)),
    ]),
  );
}

/** Returns the texts of the `terms` that have, or can be given, the grammatical number of `phrase`. */
function inflectLike({ head }: NounPhrase, terms: Term[]): string[] {
  const isPlural = isPluralNoun(head.text);
  return terms
    .filter((term) => term.isPlural === isPlural || term.headLemma === head.lemma)
    .map((term) => (term.isPlural === isPlural ? term.text : term.text.replace(LAST_WORD, head.text)));
}

function scorePosition(sentence: string, phrase: NounPhrase): number {
  if (isIntroducedByName(sentence, phrase)) return NAMED_BONUS;
  if (sentence.startsWith(`${phrase.text}: `)) return LABEL_BONUS;
  const subject = findNamedSubject(sentence);
  if (subject?.name === phrase.text) return SUBJECT_BONUS + scorePredicate(subject.clause);
  return isAtClauseEnd(sentence, phrase) ? CLAUSE_END_BONUS : INNER_POSITION_BONUS;
}

function scoreTerm(term: Term): number {
  if (findKindBySuffix(term.text)) return EXCLUSIVE_FAMILY_BONUS;
  const isRole = isPerson(term.text) && term.text.includes(' ');
  return scoreProminence(term) + (isRole ? EXCLUSIVE_FAMILY_BONUS : 0);
}
