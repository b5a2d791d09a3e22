import { meanBy } from 'es-toolkit';
import type { DocumentIndex } from './indexDocument.ts';
import { scoreNameSimilarity } from './text/similarity.ts';
import { createPhraseKey, listStems, removeArticle } from './text/stems.ts';
import { TERM_TECHNIQUES, type FactQuestion } from './types.ts';

const MIN_FAMILIAR_MENTION_COUNT = 4;
const DOUBLED_MENTIONS_BONUS = -12;
const OPENING_ANSWER_BONUS = -22;
/** The similarity of two single words of the same kind. */
const TYPICAL_SIMILARITY = 5;
const SIMILARITY_WEIGHT = 5;
const MIN_DISTINCTIVE_STEM_COUNT = 4;
const MISSING_STEM_BONUS = -5;

/** Scores what shows only once the distractors are chosen. */
export function scoreOptions(question: FactQuestion, document: DocumentIndex): number {
  const isTermQuestion = TERM_TECHNIQUES.includes(question.technique);
  if (!isTermQuestion && !['category', 'designation'].includes(question.technique)) return 0;
  const dominanceBonus = scoreDominance(question, document);
  return (
    dominanceBonus + (isTermQuestion ? scoreLikeness(question) + scoreDistinctiveness(question, document) : 0)
  );
}

/** A listener who knows nothing picks the option that the document opens with or keeps repeating. */
function scoreDominance(
  { correctOption, distractors }: FactQuestion,
  { sentences, findMentions }: DocumentIndex,
): number {
  if (sentences[0]?.phraseKey.startsWith(createPhraseKey(correctOption))) return OPENING_ANSWER_BONUS;
  const [answerCount = 0, ...distractorCounts] = [correctOption, ...distractors].map(
    (option) => findMentions(option).length,
  );
  const ratio = answerCount / Math.max(MIN_FAMILIAR_MENTION_COUNT, ...distractorCounts);
  return DOUBLED_MENTIONS_BONUS * Math.max(0, Math.log2(ratio));
}

function scoreLikeness({ correctOption, distractors }: FactQuestion): number {
  const answer = removeArticle(correctOption);
  const similarity = meanBy(distractors, (distractor) =>
    scoreNameSimilarity(answer, removeArticle(distractor)),
  );
  return SIMILARITY_WEIGHT * Math.min(0, similarity - TYPICAL_SIMILARITY);
}

/** A prompt made only of the document's commonest words fits many of its terms. */
function scoreDistinctiveness({ prompt }: FactQuestion, { commonStems }: DocumentIndex): number {
  const distinctiveStems = listStems(prompt).filter((stem) => !commonStems.has(stem));
  return MISSING_STEM_BONUS * Math.max(0, MIN_DISTINCTIVE_STEM_COUNT - distinctiveStems.length);
}
