import { sum } from 'es-toolkit';
import type { DocumentIndex } from './indexDocument.ts';
import { isEverydayWord } from './lexicon/nounKinds.ts';
import { scoreNameSimilarity } from './text/similarity.ts';
import { createPhraseKey } from './text/stems.ts';
import { isEstablishedTerm } from './text/terms.ts';

/** The best evidence that two terms are alike, and yet not both right. */
const CONTRASTED_BONUS = 10;
const SAME_NOUN_BONUS = 4;
const LABEL_BONUS = 3;
/** A phrase that the document uses only in passing is either absurd or true too. */
const INCIDENTAL_PHRASE_BONUS = -3;
const EVERYDAY_WORD_BONUS = -5;

/** Higher, up to about 25, for a term that a learner could take for `answer` and that surely differs from it. */
export function scoreDistractor(distractor: string, answer: string, document: DocumentIndex): number {
  const [distractorName, answerName] = [document.spellOut(distractor), document.spellOut(answer)];
  return sum([
    scoreNameSimilarity(answerName, distractorName),
    document.areContrasted(answer, distractor) ? CONTRASTED_BONUS : 0,
    getLastStem(answerName) === getLastStem(distractorName) ? SAME_NOUN_BONUS : 0,
    scoreTermEvidence(distractor, document),
    isEverydayWord(distractor) && !isEverydayWord(answer) ? EVERYDAY_WORD_BONUS : 0,
  ]);
}

function scoreTermEvidence(
  distractor: string,
  { labelKeys, termsByKey, findMentions }: DocumentIndex,
): number {
  const key = createPhraseKey(distractor);
  const term = termsByKey.get(key);
  if (labelKeys.has(key) && (term || findMentions(distractor).length > 0)) return LABEL_BONUS;
  return term && isEstablishedTerm(term) ? 0 : INCIDENTAL_PHRASE_BONUS;
}

function getLastStem(name: string): string | undefined {
  return createPhraseKey(name).trim().split(' ').at(-1);
}
