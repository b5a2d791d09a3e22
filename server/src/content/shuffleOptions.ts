import { shuffle } from 'es-toolkit';
import type { DraftQuestion } from './types.ts';

export interface ShuffledOptions {
  options: string[];
  correctIndex: number;
}

export function shuffleOptions(question: DraftQuestion): ShuffledOptions {
  const options = shuffle([question.correctOption, ...question.distractors]);
  return { options, correctIndex: options.indexOf(question.correctOption) };
}
