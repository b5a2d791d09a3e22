import type { Span } from '../text/nounPhrases.ts';
import type { Technique } from '../types.ts';

/** A part of a sentence that a question can hide. */
export interface Blank extends Span {
  technique: Technique;
  /** Returns wrong values that fit the sentence's grammar, the most plausible first. */
  listAlternatives(): string[];
  /** Added to the technique's score. */
  bonus: number;
}
