import { QUIZ_QUESTION_COUNT } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { listKeyWords } from './blanks/wordBlanks.ts';
import { listSentences } from './text/sentences.ts';

/** A lesson that needs word blanks is short, so they are sought in its first facts only. */
export const WORD_BLANK_FACT_COUNT = 8;

/** True when createQuiz is sure to return four questions: four distinct words are each other's distractors. */
export function canCreateQuiz(lessonFacts: Fact[]): boolean {
  const sentences = lessonFacts.slice(0, WORD_BLANK_FACT_COUNT).flatMap(listSentences);
  return listKeyWords(sentences.map(({ text }) => text)).length >= QUIZ_QUESTION_COUNT;
}
