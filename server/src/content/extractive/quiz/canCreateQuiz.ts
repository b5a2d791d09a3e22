import { QUIZ_QUESTION_COUNT } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { listContentWords } from './blanks/wordBlanks.ts';
import { listSentences } from './text/sentences.ts';

const MAX_WORD_BLANK_FACT_COUNT = 8;

/** True when createQuiz is sure to return four questions: four distinct words are each other's distractors. */
export function canCreateQuiz(lessonFacts: Fact[]): boolean {
  return countContentWords(selectWordBlankFacts(lessonFacts, QUIZ_QUESTION_COUNT)) >= QUIZ_QUESTION_COUNT;
}

/** Returns the first facts that each add a content word, until they have `wordCount` words. */
export function selectWordBlankFacts(lessonFacts: Fact[], wordCount = Infinity): Fact[] {
  const facts: Fact[] = [];
  let foundWordCount = 0;
  for (const fact of lessonFacts) {
    if (foundWordCount >= wordCount || facts.length === MAX_WORD_BLANK_FACT_COUNT) break;
    const countWithFact = countContentWords([...facts, fact]);
    if (countWithFact > foundWordCount) facts.push(fact);
    foundWordCount = countWithFact;
  }
  return facts;
}

function countContentWords(facts: Fact[]): number {
  return listContentWords(facts.flatMap(listSentences).map(({ text }) => text)).length;
}
