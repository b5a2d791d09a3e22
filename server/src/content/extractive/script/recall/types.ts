import type { Fact } from '../../facts/types.ts';

export interface RecallDraft {
  technique:
    'number' | 'keyed' | 'clause' | 'term' | 'label' | 'value' | 'abbreviation' | 'ending' | 'confirmation';
  /** The whole question, or the part of it that comes from the fact. */
  cue: string;
  answer: string;
  /** The sentence that holds the answer, when it can be repeated after it. */
  sentence?: string;
}

/** A question for the listener, with one short answer, about a fact that the hosts have taught. */
export interface RecallCheck extends RecallDraft {
  fact: Fact;
  score: number;
}
