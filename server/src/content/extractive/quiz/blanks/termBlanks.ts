import { sum } from 'es-toolkit';
import { createWordSet } from '../../language/vocabulary.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { isEverydayWord, isPerson, listKinds } from '../lexicon/nounKinds.ts';
import type { NounPhrase } from '../text/nounPhrases.ts';
import {
  isInCountedList,
  isInEnumeration,
  isInParentheses,
  isIntroducedByName,
  isWholeListItem,
} from '../text/positions.ts';
import { createPhraseKey } from '../text/stems.ts';
import { findNamedSubject } from '../text/subjects.ts';
import { findTermPhrases, isDefined, isWholePhrase } from '../text/termPhrases.ts';
import { isRole, isVagueTerm, type Term } from '../text/terms.ts';
import { findRoleBlank } from './roleBlanks.ts';
import { listSimilarTerms, type HiddenTerm } from './termAlternatives.ts';
import type { Blank } from './types.ts';

const DEFINED_BONUS = 26;
/** A sentence says more about its subject than about its object, so fewer other terms fit. */
const SUBJECT_BONUS = 16;
/** Many things may help, or are important. */
const UNSPECIFIC_PREDICATE =
  /^(?: \([^()]*\))? (?:(?:may|can|could|might|would|should)\b|(?:is|are) (?:\w+ ){0,3}(?:important|essential|critical|helpful|useful|necessary|beneficial|key|factor|value)\b)/;
const UNSPECIFIC_PREDICATE_BONUS = -20;
const KEY_TERM_BONUS = 16;
const EVERYDAY_WORD_BONUS = -14;
/** Things of these kinds exclude each other, whereas activities and ideas overlap. */
const EXCLUSIVE_KINDS = createWordSet('bodyPart cell condition drug enzyme organism place record');
const EXCLUSIVE_KIND_BONUS = 16;
/** Keeps the best blank from outranking a definition. */
const MAX_BONUS = 38;

/** Finds the document's own terms and roles in `sentence`, with its other ones as alternatives. */
export function findTermBlanks(sentence: string, document: DocumentIndex): Blank[] {
  return findTermPhrases(sentence).flatMap((phrase) => {
    const term = document.termsByKey.get(createPhraseKey(phrase.text));
    if (!term || isVagueTerm(term) || !canHide(sentence, phrase)) return [];
    if (document.agencies.includes(term.text)) return [];
    const hiddenTerm = { term, phrase, document };
    if (isRole(term)) return findRoleBlank(sentence, hiddenTerm) ?? [];
    return isPerson(term.text) && term.letterCase !== 'name' ? [] : createKeyTermBlank(sentence, hiddenTerm);
  });
}

function canHide(sentence: string, phrase: NounPhrase): boolean {
  if (isInParentheses(sentence, phrase) || !isWholePhrase(sentence, phrase)) return false;
  if (isWholeListItem(sentence, phrase)) return false;
  return (
    isIntroducedByName(sentence, phrase) ||
    isInCountedList(sentence, phrase) ||
    !isInEnumeration(sentence, phrase)
  );
}

function createKeyTermBlank(sentence: string, hiddenTerm: HiddenTerm): Blank {
  const { term, phrase } = hiddenTerm;
  return {
    ...phrase,
    technique: 'keyTerm',
    listAlternatives: () => listSimilarTerms(hiddenTerm),
    bonus: Math.min(MAX_BONUS, scorePosition(sentence, phrase) + scoreTerm(term)),
  };
}

function scorePosition(sentence: string, phrase: NounPhrase): number {
  if (UNSPECIFIC_PREDICATE.test(sentence.slice(phrase.end))) return UNSPECIFIC_PREDICATE_BONUS;
  if (isDefined(sentence, phrase) || isInCountedList(sentence, phrase)) return DEFINED_BONUS;
  const isSubject =
    findNamedSubject(sentence)?.name === phrase.text || sentence.startsWith(`${phrase.text}: `);
  return isSubject ? SUBJECT_BONUS : 0;
}

function scoreTerm({ text, isKeyTerm }: Term): number {
  return sum([
    isKeyTerm ? KEY_TERM_BONUS : 0,
    isEverydayWord(text) ? EVERYDAY_WORD_BONUS : 0,
    EXCLUSIVE_KINDS.has(listKinds(text)[0] ?? '') ? EXCLUSIVE_KIND_BONUS : 0,
  ]);
}
