import type { Fact } from '../../facts/types.ts';

export interface RecallDraft {
  technique:
    | 'number'
    | 'keyed'
    | 'clause'
    | 'statement'
    | 'term'
    | 'label'
    | 'value'
    | 'abbreviation'
    | 'ending'
    | 'lastWords';
  /** The whole question, or the part of it that comes from the fact. */
  cue: string;
  answer: string;
  /** The sentence that holds the answer, when it can be repeated after it. */
  sentence?: string;
  /** Set for a question that is asked only when a lesson has no other. */
  isFlawed?: boolean;
}

/** A question for the listener, with one short answer, about a fact that the hosts have taught. */
export interface RecallCheck extends RecallDraft {
  fact: Fact;
  score: number;
}
