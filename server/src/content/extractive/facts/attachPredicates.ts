import { isPassivePredicate, isPredicate } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import { countWords, formatSeries, removeParentheticals } from '../language/words.ts';
import { isModifierLabel, isTermLabel } from './labelShape.ts';

const MAX_SUBJECT_WORD_COUNT = 6;
const MAY_BE_PLURAL = / and |\/|\b(?:mitochondria|bacteria|criteria|cilia|media|fungi)$/i;
const COMMA_OUTSIDE_PARENTHESES = /, (?![^(]*\))/;

/** True for a label or heading that a verb in the third person singular can follow. */
export function isSingularSubject(label: string): boolean {
  const name = removeParentheticals(label);
  const [head = name] = name.split(/ (?:of|for|in|to) /);
  return (
    countWords(name) <= MAX_SUBJECT_WORD_COUNT &&
    ![name, head].some((phrase) => isPluralNoun(phrase) || MAY_BE_PLURAL.test(phrase)) &&
    isTermLabel(name) &&
    !isModifierLabel(name)
  );
}

/** Makes a sentence of `subject` and `phrases`, or returns undefined unless each phrase lacks only its subject. */
export function attachPredicates(subject: string, phrases: string[]): string | undefined {
  const predicates = phrases.flatMap(splitPredicates).map(completePredicate);
  if (predicates.length === 0 || predicates.includes(undefined) || !isSingularSubject(subject))
    return undefined;
  return `${subject} ${formatSeries(predicates.filter((predicate) => predicate !== undefined))}`;
}

/** "stores water, holds waste" has two predicates, and "causes tremor, rash" has one. */
function splitPredicates(phrase: string): string[] {
  const parts = phrase.split(COMMA_OUTSIDE_PARENTHESES);
  return parts.every(completePredicate) ? parts : [phrase];
}

function completePredicate(phrase: string): string | undefined {
  if (isPassivePredicate(phrase)) return `is ${decapitalizeSentence(phrase)}`;
  return isPredicate(phrase) ? decapitalizeSentence(phrase) : undefined;
}
