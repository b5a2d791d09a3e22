import type { DraftQuestion } from '../../types.ts';
import { OPTION_COUNT } from '../../validation/validateLessonContent.ts';
import type { Fact } from '../facts/types.ts';

export const DISTRACTOR_COUNT = OPTION_COUNT - 1;
export const BLANK = '____';

/** Higher for a technique whose questions are more often fair. */
export const TECHNIQUE_SCORES = {
  keyedQuestion: 100,
  definition: 94,
  answeredQuestion: 90,
  stepOrder: 88,
  actor: 84,
  quantity: 80,
  series: 80,
  minimalPair: 80,
  category: 78,
  agency: 76,
  tableCell: 72,
  designation: 62,
  fullName: 66,
  properName: 62,
  keyTerm: 54,
  word: -70,
};

export type Technique = keyof typeof TECHNIQUE_SCORES;

/** The answer to these is a term of the document. */
export const TERM_TECHNIQUES: Technique[] = ['definition', 'actor', 'keyTerm', 'word'];

/** What a technique proposes. The guards then choose its distractors, or reject it. */
export interface Proposal {
  technique: Technique;
  fact: Fact;
  conceptName: string;
  /** Without its topic. */
  prompt: string;
  correctOption: string;
  /** Returns possible distractors, the most plausible first. Only the best proposals are asked for them. */
  listAlternatives(): string[];
  /** Without its topic. */
  explanation: string;
  /** Added to the technique's score. */
  bonus: number;
}

export interface FactQuestion extends Omit<DraftQuestion, 'turnIndex'> {
  /** The element of `lessonFacts` that the script must teach. */
  fact: Fact;
  technique: Technique;
}

export interface Candidate {
  question: FactQuestion;
  score: number;
}
