import { dropWhile } from 'es-toolkit';
import { parseClause } from './parseClause.ts';
import { tagTokens } from './tagTokens.ts';
import { AMBIGUOUS_VERBS } from './vocabulary.ts';

const PREDICATE_OPENING = /^(?:\w+ly )?(?:\w+[^s\W]s|can|cannot|may|must|should|is|are) /i;
const QUESTION = /^(?:what|why|how|when|where|who|which)\b|\?$/i;
const PREPOSITION_OPENING = /^(?:prior to|before|after|during|in|on|at|for|as|if) /i;

/** True for a phrase that lacks only its subject, such as "lowers blood pressure". */
export function isPredicate(phrase: string): boolean {
  if (!PREDICATE_OPENING.test(phrase)) return false;
  const [first, second] = dropWhile([...tagTokens(phrase)], ({ pos }) => pos === 'ADV');
  if (!first || !second) return false;
  if (first.pos === 'AUX') return true;
  const isVerb = first.pos === 'VERB' || AMBIGUOUS_VERBS.has(first.text.toLowerCase());
  return isVerb && !['of', 'that', 'include'].includes(second.lemma) && second.pos !== 'AUX';
}

export function isSentence(text: string): boolean {
  return !isPredicate(text) && parseClause(text) !== undefined;
}

/** True for a heading that fits after "What should we know about…". */
export function isNounPhrase(heading: string): boolean {
  return !QUESTION.test(heading) && !PREPOSITION_OPENING.test(heading) && !parseClause(heading)?.predicate;
}
