import type { Sentence } from '../text/sentences.ts';
import { isCoordinated, isInParentheses } from '../text/positions.ts';
import type { Blank } from './types.ts';

const TIMED_ACTION = /(?<=\p{L} )(before|prior to|after) (\p{L}+ing)\b/gu;
/** Most rules are precautions, so "before" is what a learner guesses. */
const PRECAUTION_BONUS = -15;
const DURATION_BEFORE = /\b(?:minute|hour|day|week|month|year)s? $/;

/**
 * Finds "before" and "after" with an action. Common sense usually decides between them,
 * unless the document has one rule for before that action and another for after it.
 */
export function findTimingBlanks(sentence: string, documentSentences: Sentence[]): Blank[] {
  return [...sentence.matchAll(TIMED_ACTION)].flatMap(
    ({ 1: preposition = '', 2: action, index }): Blank[] => {
      const span = { start: index, end: index + preposition.length };
      if (
        isCoordinated(sentence, span) ||
        isInParentheses(sentence, span) ||
        DURATION_BEFORE.test(sentence.slice(0, index))
      )
        return [];
      const opposites = preposition === 'after' ? ['before', 'prior to'] : ['after'];
      const isContrasted = documentSentences.some(({ text }) =>
        opposites.some((opposite) => text.includes(`${opposite} ${action}`)),
      );
      if (!isContrasted) return [];
      return [
        {
          ...span,
          technique: 'timing',
          listAlternatives: () => [...opposites.slice(0, 1), 'while', 'instead of'],
          bonus: preposition === 'after' ? 0 : PRECAUTION_BONUS,
        },
      ];
    },
  );
}
