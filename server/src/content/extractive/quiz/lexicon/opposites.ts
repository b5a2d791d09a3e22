import { once } from 'es-toolkit';
import { cacheByText } from '../text/cacheByText.ts';
import { CONTRASTS } from './contrasts.ts';
import { createPhraseMatcher } from './createPhraseMatcher.ts';

const CONTRASTING_PREFIX =
  /^(?:intra|inter|extra|un|non|in|out|semi|multi|hyper|hypo|pre|post)-?(?=\p{L}{4})/u;
const COMPOUND_START = /^\p{L}+(?=-)/u;

export const getContrastMatcher = once(() => createPhraseMatcher(CONTRASTS));

const listOpposites = cacheByText((word) => getContrastMatcher()(word).flatMap(({ siblings }) => siblings));

/** True for "controlled" and "uncontrolled", "time-driven" and "event-driven", or "innate" and "adaptive", before one noun. */
export function areOpposedTerms(term: string, otherTerm: string): boolean {
  if (term.at(-1) !== otherTerm.at(-1)) return false;
  const [word = '', ...nouns] = term.toLowerCase().split(' ');
  const [otherWord = '', ...otherNouns] = otherTerm.toLowerCase().split(' ');
  if (nouns.length === 0 || nouns.at(-1) !== otherNouns.at(-1)) return false;
  if (word.replace('-', '') === otherWord.replace('-', '')) return false;
  const differsOnlyIn = (part: RegExp): boolean => word.replace(part, '') === otherWord.replace(part, '');
  return [CONTRASTING_PREFIX, COMPOUND_START].some(differsOnlyIn) || listOpposites(word).includes(otherWord);
}
