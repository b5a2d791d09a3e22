import { meanBy } from 'es-toolkit';
import type { DocumentIndex } from './indexDocument.ts';
import { scoreNameSimilarity } from './text/similarity.ts';
import { createPhraseKey, removeArticle } from './text/stems.ts';
import { TERM_TECHNIQUES, type FactQuestion } from './types.ts';

const MIN_DOMINANT_MENTION_COUNT = 6;
const DOMINANCE_RATIO = 3;
const DOMINANT_ANSWER_BONUS = -22;
const TYPICAL_SIMILARITY = 4;
const SIMILARITY_WEIGHT = 3;
/** A name or acronym may stand for any kind of thing, so unrelated ones are ruled out at a glance. */
const UNRELATED_NAMES_BONUS = -14;

/** Scores what shows only once the distractors are chosen. */
export function scoreOptions(question: FactQuestion, document: DocumentIndex): number {
  const isTermQuestion = TERM_TECHNIQUES.includes(question.technique);
  if (!isTermQuestion && question.technique !== 'category') return 0;
  const dominanceBonus = hasDominantAnswer(question, document) ? DOMINANT_ANSWER_BONUS : 0;
  return dominanceBonus + (isTermQuestion ? scoreLikeness(question, document) : 0);
}

/** A listener who knows nothing picks the option that the document keeps repeating. */
function hasDominantAnswer(
  { correctOption, distractors }: FactQuestion,
  { sentences }: DocumentIndex,
): boolean {
  const [answerCount = 0, ...distractorCounts] = [correctOption, ...distractors]
    .map(createPhraseKey)
    .map((key) => sentences.filter(({ phraseKey }) => phraseKey.includes(key)).length);
  return answerCount >= Math.max(MIN_DOMINANT_MENTION_COUNT, DOMINANCE_RATIO * Math.max(...distractorCounts));
}

function scoreLikeness(
  { technique, correctOption, distractors }: FactQuestion,
  document: DocumentIndex,
): number {
  const similarity = meanBy(distractors, (distractor) =>
    scoreNameSimilarity(removeArticle(correctOption), removeArticle(distractor)),
  );
  const letterCase = document.termsByKey.get(createPhraseKey(correctOption))?.letterCase ?? 'lowerCase';
  const hasUnrelatedNames =
    letterCase !== 'lowerCase' && technique !== 'siblingTerm' && similarity <= TYPICAL_SIMILARITY;
  return (
    SIMILARITY_WEIGHT * (similarity - TYPICAL_SIMILARITY) + (hasUnrelatedNames ? UNRELATED_NAMES_BONUS : 0)
  );
}
