import type { DraftQuestion } from '../../types.ts';
import type { Fact } from '../facts/types.ts';

export type Technique = 'word';

export interface FactQuestion extends Omit<DraftQuestion, 'turnIndex'> {
  /** The element of `lessonFacts` that the script must teach. */
  fact: Fact;
  technique: Technique;
}
