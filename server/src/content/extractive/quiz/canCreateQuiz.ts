import { QUIZ_QUESTION_COUNT } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { findKeyWords } from './techniques/wordBlank.ts';

export function canCreateQuiz(lessonFacts: Fact[]): boolean {
  return findKeyWords(lessonFacts.slice(0, QUIZ_QUESTION_COUNT)).length >= QUIZ_QUESTION_COUNT;
}
