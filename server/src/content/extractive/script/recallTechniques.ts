import { maxBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import {
  capitalizeSentence,
  countWords,
  formatSentence,
  removeParentheticals,
  trimPunctuation,
} from '../language/words.ts';
import type { HostQuestion } from '../questions/types.ts';
import { getFactName } from './describeTopic.ts';
import * as phrases from './phrases.ts';
import { wordAnswer } from './planExchanges.ts';

interface RecallSubject {
  fact: Fact;
  /** The first sentence of the fact. */
  sentence: string;
  hostQuestions: HostQuestion[];
}

interface Wording {
  /** The whole question, or the value to fill into one of `templates`. */
  cue: string;
  templates?: string[];
  answer: string;
}

const MIN_CUE_WORD_COUNT = 3;
const MAX_CUE_WORD_COUNT = 28;
const MAX_LABEL_WORD_COUNT = 3;
const COUNTED_UNIT =
  /(?<=\b(?:within|least|than|up to|for|every|below|above|under|over|is|are|of|after|about|exceed|lasts?) )\d[\d,.]*(?: to \d[\d,.]*)? ((?:calendar.)?(?:seconds|minutes|hours|days|weeks|months|years)|feet|miles|knots|pounds|watts|volts|(?:beats|breaths|liters) per minute)\b(?! old)/;
const YEAR = /\b(in) (1\d{3}|20\d\d)(?=[ ,.])/i;
const LEADING_YEAR_QUESTION = /^In which year,? (.*)/;
const TRAILING_REASON = /, (?:because|so) .*/;
const EXCEPTION = /\. (?:However|But|Otherwise)\b|\b(?:except|unless)\b/;
/** Many things are "a sign of shock". Neither a name nor a second clause fits after "What do we call". */
const NON_DEFINING =
  /^an? (?:part|element|example|sign|symptom|\w+ly) |^the \p{Lu}|, (?:and|but) \w+s (?:in|to|on|with|an?|the) |: /u;
const DIGIT = /\d/;
const PAUSE_TAGS = createWordSet('VERB AUX ADP');
const PAUSE_TAG_SCORE = 0.25;
const PAUSE_POSITION = 0.75;

/** A short, definite answer suits a three-second pause best. The last technique fits any fact. */
export const RECALL_TECHNIQUES = [
  { ask: askForNumber, score: 8 },
  { ask: askForYear, score: 7 },
  { ask: askForTerm, score: 6 },
  { ask: repeatHostQuestion, score: 6 },
  { ask: askForLabel, score: 3 },
  { ask: askOpenQuestion, score: 2 },
  { ask: askForEnding, score: -8 },
];

function askForNumber({ fact, sentence }: RecallSubject): Wording | undefined {
  const statement = trimPunctuation(removeParentheticals(sentence).replace(TRAILING_REASON, ''));
  const quantity = COUNTED_UNIT.exec(statement)?.[0];
  const question = statement.replace(COUNTED_UNIT, 'how many $1');
  if (!quantity || sentence !== fact.text || DIGIT.test(question) || !hasCueLength(question))
    return undefined;
  return { cue: `${question}?`, answer: `${quantity}. ${sentence}` };
}

function askForYear({ sentence }: RecallSubject): Wording | undefined {
  const year = YEAR.exec(sentence)?.[2];
  const question = trimPunctuation(sentence.replace(YEAR, '$1 which year')).replace(
    LEADING_YEAR_QUESTION,
    '$1, in which year',
  );
  if (!year || DIGIT.test(question) || !hasCueLength(question)) return undefined;
  return { cue: `${capitalizeSentence(question)}?`, answer: `${year}. ${sentence}` };
}

function askForTerm({ fact, hostQuestions }: RecallSubject): Wording | undefined {
  const term = hostQuestions[0]?.term;
  const cue = describeWithoutTerm(fact);
  return term && cue
    ? { cue, templates: phrases.TERM_RECALL_QUESTIONS, answer: formatSentence(term) }
    : undefined;
}

function repeatHostQuestion({ fact, sentence, hostQuestions }: RecallSubject): Wording | undefined {
  // Phrases under a question heading are only part of its answer.
  if (fact.kind === 'list' && fact.leadIn.endsWith('?')) return undefined;
  // "What must the pilot do?" has too many answers once the moment has passed.
  const question = hostQuestions.find(
    ({ text, technique }) => technique === 'keyed' || !text.endsWith(' do?'),
  );
  const needsWholeFact =
    ['keyedQuestion', 'list', 'tableRow'].includes(fact.kind) || EXCEPTION.test(fact.text);
  return question && { cue: question.text, answer: needsWholeFact ? wordAnswer(fact) : sentence };
}

function askForLabel({ fact }: RecallSubject): Wording | undefined {
  const label = getFactName(fact) ?? '';
  const cue = describeWithoutTerm(fact);
  if (!cue || DIGIT.test(fact.text) || countWords(label) > MAX_LABEL_WORD_COUNT) return undefined;
  return { cue, templates: phrases.LABEL_RECALL_QUESTIONS, answer: formatSentence(label) };
}

function askOpenQuestion({ fact }: RecallSubject): Wording | undefined {
  const isListUnderHeading =
    fact.kind === 'list' &&
    fact.leadIn === fact.headingPath.at(-1) &&
    fact.text.includes(':', fact.leadIn.length);
  const name = isListUnderHeading
    ? fact.text.slice(0, fact.text.indexOf(':', fact.leadIn.length))
    : getFactName(fact);
  if (!name || !isNounPhrase(name)) return undefined;
  return {
    cue: decapitalizeSentence(removeParentheticals(name)),
    templates: phrases.OPEN_RECALL_QUESTIONS,
    answer: fact.text,
  };
}

/** Stops the sentence after a verb or preposition near its end. */
function askForEnding({ fact, sentence }: RecallSubject): Wording | undefined {
  const tokens = tagTokens(sentence).filter(({ end }) => sentence.charAt(end) === ' ');
  const lastToken = maxBy(tokens, ({ pos, end }) => {
    const distance = Math.abs(end / sentence.length - PAUSE_POSITION);
    return PAUSE_TAGS.has(pos) ? PAUSE_TAG_SCORE - distance : -distance;
  });
  if (!lastToken) return undefined;
  return {
    cue: trimPunctuation(sentence.slice(0, lastToken.end)),
    templates: phrases.ENDING_RECALL_QUESTIONS,
    answer: fact.text,
  };
}

/** Returns the first clause of a definition, unless it gives its own term away or does not single it out. */
function describeWithoutTerm(fact: Fact): string | undefined {
  if (fact.kind !== 'definition') return undefined;
  const [description = ''] = fact.definition.split('; ');
  return hasCueLength(description) &&
    !mentionsTopic(description, fact.term) &&
    !NON_DEFINING.test(description)
    ? decapitalizeSentence(description)
    : undefined;
}

function hasCueLength(text: string): boolean {
  return countWords(text) >= MIN_CUE_WORD_COUNT && countWords(text) <= MAX_CUE_WORD_COUNT;
}
