import type { DocumentIndex } from '../indexDocument.ts';
import { findKindBySuffix, isPerson } from '../lexicon/nounKinds.ts';
import type { NounPhrase } from '../text/nounPhrases.ts';
import { isInEnumeration, isInParentheses, isIntroducedByName } from '../text/positions.ts';
import { createPhraseKey, listStems } from '../text/stems.ts';
import { findNamedSubject } from '../text/subjects.ts';
import { findTermPhrases, isAgent, isDefined, isWholePhrase } from '../text/termPhrases.ts';
import { isVagueTerm, scoreProminence } from '../text/terms.ts';
import { listOtherRoles, listSiblingTerms, listSimilarTerms } from './termAlternatives.ts';
import type { Blank } from './types.ts';

const DEFINED_BONUS = 16;
const SUBJECT_BONUS = -4;
/** A sentence says less about its object than about its subject, so other terms often fit too. */
const OBJECT_BONUS = -26;
const MIN_SPECIFIC_STEM_COUNT = 9;
const MISSING_STEM_BONUS = -5;
/** Drugs and diseases exclude each other wherever they stand. */
const EXCLUSIVE_KIND_BONUS = 8;
/** Several roles can review or consider a thing, but only one approves it or answers for it. */
const EXCLUSIVE_DUTY =
  /\b(?:responsib|accountab|only|must|(?:approv|designat|determin|issu|prepar|decid|verifi|certifi)e[sd]?\b|(?:sign|assign|appoint|submit)(?:s|ed)?\b)/;
const SHARED_DUTY_BONUS = -22;

/** Finds the document's own terms and roles in `sentence`, with its other ones as alternatives. */
export function findTermBlanks(sentence: string, document: DocumentIndex): Blank[] {
  return findTermPhrases(sentence).flatMap((phrase): Blank[] => {
    const term = document.termsByKey.get(createPhraseKey(phrase.text));
    if (!term || isVagueTerm(term) || !canHide(sentence, phrase)) return [];
    const hiddenTerm = { term, phrase, document };
    if (isPerson(term.text) && term.letterCase !== 'name' && isAgent(sentence, phrase)) {
      const bonus = EXCLUSIVE_DUTY.test(sentence) ? 0 : SHARED_DUTY_BONUS;
      return [{ ...phrase, technique: 'actor', listAlternatives: () => listOtherRoles(hiddenTerm), bonus }];
    }
    const kindBonus = findKindBySuffix(term.text) ? EXCLUSIVE_KIND_BONUS : 0;
    const bonus = scorePosition(sentence, phrase) + scoreProminence(term) + kindBonus;
    return [
      { ...phrase, technique: 'siblingTerm', listAlternatives: () => listSiblingTerms(hiddenTerm), bonus },
      { ...phrase, technique: 'keyTerm', listAlternatives: () => listSimilarTerms(hiddenTerm), bonus },
    ];
  });
}

function canHide(sentence: string, phrase: NounPhrase): boolean {
  if (isInParentheses(sentence, phrase) || !isWholePhrase(sentence, phrase)) return false;
  return isIntroducedByName(sentence, phrase) || !isInEnumeration(sentence, phrase);
}

function scorePosition(sentence: string, phrase: NounPhrase): number {
  if (isDefined(sentence, phrase)) return DEFINED_BONUS;
  const isSubject =
    findNamedSubject(sentence)?.name === phrase.text || sentence.startsWith(`${phrase.text}: `);
  const missingStemCount = Math.max(0, MIN_SPECIFIC_STEM_COUNT - listStems(sentence).length);
  return (isSubject ? SUBJECT_BONUS : OBJECT_BONUS) + MISSING_STEM_BONUS * missingStemCount;
}
