import type { Span } from '../text/nounPhrases.ts';
import type { Proposal } from '../types.ts';

/** A part of a sentence that a question can hide, with wrong values that fit the sentence's grammar. */
export type Blank = Span & Pick<Proposal, 'technique' | 'listAlternatives' | 'bonus'>;
