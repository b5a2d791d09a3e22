import type { SourceBlock } from '../../../extraction/types.ts';
import { QUIZ_QUESTION_COUNT } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { findKeyWords } from './techniques/wordBlank.ts';
import type { FactQuestion } from './types.ts';

interface QuizRequest {
  lessonFacts: Fact[];
  documentFacts: Fact[];
  blocks: SourceBlock[];
}

export function createQuiz({ lessonFacts }: QuizRequest): FactQuestion[] {
  const words = findKeyWords(lessonFacts).slice(0, QUIZ_QUESTION_COUNT);
  return words.map(({ fact, token }) => ({
    fact,
    technique: 'word',
    conceptName: token.text,
    prompt: `${fact.text.slice(0, token.start)}____${fact.text.slice(token.end)}`,
    correctOption: token.text,
    distractors: words.filter((word) => word.token !== token).map((word) => word.token.text),
    explanation: fact.text,
    blockIndexes: fact.blockIndexes,
  }));
}
