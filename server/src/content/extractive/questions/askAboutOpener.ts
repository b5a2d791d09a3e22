import { isPastForm } from '../language/findMainVerb.ts';
import type { Clause } from '../language/parseClause.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { askAboutDuty, askAboutHabit, OBLIGATION_VERBS } from './askAboutAction.ts';
import { isCompleteStem } from './askAboutAdjunct.ts';
import { invertClause, takeFirstClause } from './clauseText.ts';
import type { Wording } from './types.ts';

const CONDITION_OPENER =
  /^(?:if|when|whenever|once|in case of|in the event) (?!(?:possible|necessary|needed|available|applicable|so|not)$)/i;
const TIME_OPENER = /^(?:before|after|during|prior to|upon) /i;
const GROUP_OPENER =
  /^(?:for|in) (?:\w+ )?(?:patients?|people|adults?|child(?:ren)?|clients?|women|men|infants?)\b/i;
const PURPOSE_OPENER = /^(?:in order )?to (?!date|the|an?\b)\w+/i;
/** "If used twice" and "When landing" have no subject that something could happen to. */
const PARTICIPLE_OPENER = /^\w+ \w+(?:ing|[^e]ed)\b/;
const DATE_OPENER = /^(?:in|on) (?:\d{1,2} )?(?:[A-Z]\w+ )?(?:\d{1,2}, )?\d{4}$/i;
const UNCLEAR_REFERENCE = /\b(?:I|me|my|this|these|such(?! as))\b|\b(?:it|them)$/;
const ADVICE = /^(?:recommended|advised|preferred|(?:important|best|necessary|essential) to)\b/;

/** "If the pulse is slow, hold the dose." gives "What should you do if the pulse is slow". */
export function askAboutOpener(clause: Clause): Wording | undefined {
  const opener = decapitalizeSentence(clause.opener);
  const isCondition = CONDITION_OPENER.test(opener);
  const isOccasion = [TIME_OPENER, GROUP_OPENER, PURPOSE_OPENER].some((pattern) => pattern.test(opener));
  if ((!isCondition && !isOccasion) || UNCLEAR_REFERENCE.test(opener)) return undefined;
  const hasOutcome = isCondition && !PARTICIPLE_OPENER.test(opener);
  const question = askWhatToDo(clause) ?? (hasOutcome ? askWhatHappens(clause) : undefined);
  if (!question) return undefined;
  const { subject, adverbs, verb, predicate } = clause;
  const answer = [subject, adverbs, verb.text, takeFirstClause(predicate)].filter(Boolean).join(' ');
  return { text: `${question} ${opener}`, answer };
}

/** "In 1903 the brothers flew a glider." gives "When did the brothers fly a glider". */
export function askAboutDate(clause: Clause): Wording | undefined {
  if (!DATE_OPENER.test(clause.opener) || !isEvent(clause)) return undefined;
  const stem = takeFirstClause(clause.predicate);
  const inverted = !stem.includes(' and ') && isCompleteStem(clause, stem) && invertClause(clause, stem);
  return inverted ? { text: `When ${inverted}`, answer: clause.opener } : undefined;
}

function askWhatToDo(clause: Clause): string | undefined {
  const { subject, verb, predicate } = clause;
  if (subject === '') return 'What should you do';
  const question = askAboutDuty(clause) ?? askAboutHabit(clause);
  if (question) return question;
  if (verb.text === 'should' || (verb.lemma === 'be' && ADVICE.test(predicate))) return 'What is recommended';
  return OBLIGATION_VERBS.has(verb.text) ? 'What is required' : undefined;
}

function askWhatHappens({ verb }: Clause): string {
  if (verb.text === 'would') return 'What would happen';
  return isPastForm(verb) ? 'What happened' : 'What happens';
}

function isEvent({ verb, predicateTokens }: Clause): boolean {
  return isPastForm(verb) && (verb.lemma !== 'be' || predicateTokens[0]?.pos === 'VERB');
}
