import type { DocumentIndex } from '../indexDocument.ts';
import { findKindBySuffix, isPerson } from '../lexicon/nounKinds.ts';
import { findNounPhrases, type NounPhrase } from '../text/nounPhrases.ts';
import { isAtClauseEnd, isInEnumeration, isInParentheses, isIntroducedByName } from '../text/positions.ts';
import { createPhraseKey } from '../text/stems.ts';
import { findNamedSubject, scorePredicate } from '../text/subjects.ts';
import { followsArticle, isVagueTerm, scoreProminence, type Term } from '../text/terms.ts';
import type { Technique } from '../types.ts';
import {
  inflectLike,
  listOppositeTerms,
  listSameHeadTerms,
  listSameShapeTerms,
  listSiblingTerms,
} from './termAlternatives.ts';
import type { Blank } from './types.ts';

const NAMED_BONUS = 26;
const SUBJECT_BONUS = 4;
const LABEL_BONUS = -10;
/** A sentence says less about its object than about its subject, so other terms often fit too. */
const CLAUSE_END_BONUS = -22;
const INNER_POSITION_BONUS = -28;
/** Drugs, diseases and roles exclude each other wherever they stand. */
const EXCLUSIVE_KIND_BONUS = 8;

/** Finds the document's own terms in `sentence`, with other terms of the document as alternatives. */
export function findTermBlanks(sentence: string, document: DocumentIndex): Blank[] {
  return findNounPhrases(sentence).flatMap((phrase): Blank[] => {
    const term = document.termsByKey.get(createPhraseKey(phrase.text));
    if (!term || isVagueTerm(term) || isInParentheses(sentence, phrase)) return [];
    if (isInEnumeration(sentence, phrase) && !isIntroducedByName(sentence, phrase)) return [];

    const bonus = scorePosition(sentence, phrase) + scoreTerm(term);
    const createBlank = (technique: Technique, listTerms: () => Term[]): Blank => ({
      technique,
      start: phrase.start,
      end: phrase.end,
      listAlternatives: () => inflectLike(phrase, listTerms()),
      bonus,
    });
    const listSimilarTerms = (): Term[] =>
      listSameShapeTerms(term, followsArticle(sentence, phrase.start), document);
    const blanks = [
      createBlank('siblingTerm', () => listSiblingTerms(term, document)),
      createBlank('keyTerm', listSimilarTerms),
    ];
    const opposites = listOppositeTerms(term, document);
    if (opposites.length === 0) return blanks;
    return [
      createBlank('opposedTerm', () => [
        ...opposites,
        ...listSameHeadTerms(term, document),
        ...listSimilarTerms(),
      ]),
      ...blanks,
    ];
  });
}

function scorePosition(sentence: string, phrase: NounPhrase): number {
  if (isIntroducedByName(sentence, phrase)) return NAMED_BONUS;
  if (sentence.startsWith(`${phrase.text}: `)) return LABEL_BONUS;
  const subject = findNamedSubject(sentence);
  if (subject?.name === phrase.text) return SUBJECT_BONUS + scorePredicate(subject.clause);
  return isAtClauseEnd(sentence, phrase) ? CLAUSE_END_BONUS : INNER_POSITION_BONUS;
}

function scoreTerm(term: Term): number {
  const isRole = isPerson(term.text) && term.text.includes(' ');
  return scoreProminence(term) + (isRole || findKindBySuffix(term.text) ? EXCLUSIVE_KIND_BONUS : 0);
}
