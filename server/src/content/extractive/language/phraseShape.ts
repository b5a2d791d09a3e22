import { dropWhile } from 'es-toolkit';
import { mayHaveVerb } from './findMainVerb.ts';
import { parseClause } from './parseClause.ts';
import { tagTokens } from './tagTokens.ts';
import { AMBIGUOUS_VERBS } from './vocabulary.ts';
import { countWords, removeParentheticals } from './words.ts';

const PREDICATE_OPENING =
  /^(?:(?:\w+ly|also|always|often|sometimes) )?(?!always|sometimes)(?:\w+[^su\W]s|can|cannot|may|must|should|is|are) /i;
// Only a participle that states a lasting property is listed: "elected in Ohio" would need "was".
const PASSIVE_OPENING =
  /^(?:(?:\w+ly|also|often|not|never) )?(?:(?:used|found|known|applied|placed|located|stored|measured|composed|covered|caused|characterized|relieved|treated|transmitted|produced|secreted|designed|based|required|indicated|contraindicated|associated|responsible|useful|similar) (?:\w+ly )?(?:to|for|by|in|on|of|with|as|when)|given(?= (?:IV|IM|PO|\w+ly|by|with|for)\b)) /i;
const PAST_DATE = /\b(?:1\d|20)\d\ds?\b|\bcentury\b/;
const LOWER_CASE_WORD = /(?:^| )(?!(?:stands|for|of|and) )\p{Ll}/gu;
const MIN_LOWER_CASE_SHARE = 0.25;
const QUESTION = /^(?:what|why|how|when|where|who|which)\b|(?:\?| when)$/i;
const PRONOUN_SUBJECT = /^(?:I['’]|(?:[Ww]e|[Yy]ou|[Tt]hey)\b)| (?:while|if) (?:it|we|you|they)\b/;
const LONE_PARTICIPLE = /^\p{L}{3,}[^e]ed$/u;
/** A whole statement with no verb: "The larger the sample, the smaller the error". */
export const CORRELATIVE = /^the (?:more|less|\w+er) .+, the (?:more|less|\w+er) /i;
/** The tagger reads the verb of "Staff regularly audits…" as a noun, although no noun follows an adverb. */
const VERB_AFTER_ADVERB = /^\p{L}+ (?:routine|regular|usual|typical|periodical|automatical)ly \p{Ll}+s /u;
const VERB_OPENING = /^(?:go|get|become|improve|understand|manage|benefit from|focus on|trade(?= .+ for )) /i;
const PREPOSITION_OPENING = /^(?:prior to|before|after|during|in|on|at|for|as|if) /i;

/** True for a phrase that lacks only its subject, such as "lowers blood pressure". */
export function isPredicate(phrase: string): boolean {
  if (!PREDICATE_OPENING.test(phrase)) return false;
  const [first, second] = dropWhile([...tagTokens(phrase)], ({ pos }) => pos === 'ADV');
  if (!first || !second) return false;
  if (first.pos === 'AUX') return true;
  const isVerb = first.pos === 'VERB' || AMBIGUOUS_VERBS.has(first.text.toLowerCase());
  return (
    isVerb &&
    !['of', 'that', 'include'].includes(second.lemma) &&
    second.pos !== 'AUX' &&
    !(second.pos === 'VERB' && second.text === second.lemma)
  );
}

/** True for a phrase that lacks its subject and "is", such as "used for cooling". */
export function isPassivePredicate(phrase: string): boolean {
  return PASSIVE_OPENING.test(phrase) && !PAST_DATE.test(phrase);
}

export function isSentence(text: string): boolean {
  return !isPredicate(text) && parseClause(text) !== undefined;
}

/** The parser misses some sentences, so text counts as a fragment only on positive evidence. */
export function isFragment(text: string): boolean {
  if (isSentence(text) || CORRELATIVE.test(text) || VERB_AFTER_ADVERB.test(text)) return false;
  const tokens = tagTokens(text);
  const isBarePrepositionalPhrase =
    (tokens[0]?.pos === 'ADP' || tokens[0]?.lemma === 'to') &&
    !tokens.some(({ text, pos }) => text === ',' || pos === 'AUX');
  return (
    isBarePrepositionalPhrase ||
    isMostlyNames(text) ||
    !mayHaveVerb(isPredicate(text) ? tokens.slice(1) : tokens)
  );
}

/** True for a heading that fits after "What should we know about…". */
export function isNounPhrase(heading: string): boolean {
  if (QUESTION.test(heading) || PREPOSITION_OPENING.test(heading)) return false;
  if (PRONOUN_SUBJECT.test(heading) || LONE_PARTICIPLE.test(heading)) return false;
  // Two words, such as "Test statistic", are a compound noun more often than an instruction.
  return countWords(heading) <= 2 || !(parseClause(heading)?.predicate || VERB_OPENING.test(heading));
}

/** True for "do this", with or without a condition before it. */
export function isInstruction(text: string): boolean {
  return parseClause(text)?.subject === '';
}

/** True for a title, address or citation, in which few words are in lower case. */
export function isMostlyNames(text: string): boolean {
  const bareText = removeParentheticals(text);
  return (bareText.match(LOWER_CASE_WORD)?.length ?? 0) < MIN_LOWER_CASE_SHARE * countWords(bareText);
}
