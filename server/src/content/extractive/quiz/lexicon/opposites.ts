import { once } from 'es-toolkit';
import { cacheByText } from '../text/cacheByText.ts';
import { CONTRASTS } from './contrasts.ts';
import { createPhraseMatcher } from './createPhraseMatcher.ts';

const CONTRASTING_PREFIX = /^(?:intra|inter|extra|un|non|in|semi|multi|hyper|hypo|pre|post)-?(?=\p{L}{4})/u;
const COMPOUND_START = /^\p{L}+(?=-)/u;

export const getContrastMatcher = once(() => createPhraseMatcher(CONTRASTS));

const listOpposites = cacheByText((word) => getContrastMatcher()(word).flatMap(({ siblings }) => siblings));

/** True for "controlled" and "uncontrolled", "time-driven" and "event-driven", or "innate" and "adaptive". */
export function areOpposites(word: string, otherWord: string): boolean {
  if (word.replace('-', '') === otherWord.replace('-', '')) return false;
  const differsOnlyIn = (part: RegExp): boolean => word.replace(part, '') === otherWord.replace(part, '');
  return (
    differsOnlyIn(CONTRASTING_PREFIX) ||
    differsOnlyIn(COMPOUND_START) ||
    listOpposites(word).includes(otherWord)
  );
}
