import { maxBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { countWords, formatSentence, trimPunctuation } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { addTopic, mentionsTopic } from './describeTopic.ts';
import { scoreFact } from './scoreFact.ts';

/** A question for the listener about a fact that the hosts have already taught. */
export interface RecallCheck {
  fact: Fact;
  question: string;
  answer: string;
}

type Wording = Omit<RecallCheck, 'fact'>;

const MAX_PROMPT_WORD_COUNT = 28;
const WORD_SCORE = -0.04;
const COUNTED_UNIT =
  /(?<=\b(?:within|least|than|to|for|every|below|above|under|over|is|are|of|after|exceed|lasts?) )\d[\d,.]*(?: to \d[\d,.]*)? ((?:calendar.)?(?:seconds|minutes|hours|days|weeks|months|years)|feet|miles|knots|pounds|beats|breaths|percent|times|watts|volts)\b/;
const DIGIT = /\d/;

/** Each technique with its score: a short, definite answer suits a three-second pause best. */
const TECHNIQUES: [(fact: Fact, sentence: string) => Wording | undefined, number][] = [
  [askForNumber, 4],
  [askForTerm, 3],
  [askSpecificQuestion, 3],
  [askForEnding, 0],
];

/** Words a question about the most suitable of `facts`. */
export function createRecallCheck(facts: Fact[]): RecallCheck | undefined {
  const candidates = facts.flatMap((fact) => {
    const [sentence = fact.text] = splitSentences(fact.text);
    return TECHNIQUES.flatMap(([ask, techniqueScore]) => {
      const wording = ask(fact, sentence);
      if (!wording) return [];
      const lengthScore = WORD_SCORE * countWords(`${wording.question} ${wording.answer}`);
      return [{ check: { ...wording, fact }, score: techniqueScore + scoreFact(fact) + lengthScore }];
    });
  });
  const check = maxBy(candidates, ({ score }) => score)?.check;
  if (!check || check.fact.kind === 'keyedQuestion' || check.fact.kind === 'definition') return check;
  return { ...check, question: addTopic(check.question, check.fact) };
}

export function getReplyText(fact: Fact): string {
  return fact.kind === 'keyedQuestion' && fact.prompt.endsWith('?') ? formatSentence(fact.answer) : fact.text;
}

function askForNumber(fact: Fact, sentence: string): Wording | undefined {
  const quantity = COUNTED_UNIT.exec(sentence)?.[0];
  const question = sentence.replace(COUNTED_UNIT, 'how many $1');
  if (!quantity || sentence !== fact.text || DIGIT.test(question)) return undefined;
  if (countWords(sentence) > MAX_PROMPT_WORD_COUNT) return undefined;
  return { question: `${trimPunctuation(question)}?`, answer: `${quantity}. ${sentence}` };
}

function askForTerm(fact: Fact): Wording | undefined {
  if (fact.kind !== 'definition') return undefined;
  const [description = ''] = fact.definition.split('; ');
  const isFair = /^(?:an?|the|any) /i.test(description) && !mentionsTopic(description, fact.term);
  if (!isFair || countWords(description) > MAX_PROMPT_WORD_COUNT || countWords(description) < 6)
    return undefined;
  return {
    question: `What do we call ${decapitalizeSentence(description)}?`,
    answer: formatSentence(fact.term),
  };
}

function askSpecificQuestion(fact: Fact): Wording | undefined {
  const question = askAboutFact(fact).find(({ technique }) => technique !== 'action');
  return question && { question: question.text, answer: getReplyText(fact) };
}

/** The last resort stops the sentence after the verb or preposition nearest to its middle. */
function askForEnding(fact: Fact, sentence: string): Wording | undefined {
  const tokens = tagTokens(sentence).filter(({ end }) => sentence.charAt(end) === ' ');
  const cut = maxBy(tokens, ({ pos, end }) => {
    const distance = Math.abs(end / sentence.length - 0.6);
    return ['VERB', 'AUX', 'ADP'].includes(pos) ? 1 - distance : -distance;
  });
  if (!cut) return undefined;
  const beginning = trimPunctuation(sentence.slice(0, cut.end));
  return { question: `How does this sentence end? "${beginning}…"`, answer: fact.text };
}
