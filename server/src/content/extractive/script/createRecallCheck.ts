import { maxBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { capitalizeSentence, countWords, removeParentheticals, trimPunctuation } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import type { HostQuestion } from '../questions/types.ts';
import { getFactName } from './describeTopic.ts';
import { wordAnswer } from './planExchanges.ts';
import { scoreFact } from './scoreFact.ts';

/** A question for the listener about a fact that the hosts have already taught. */
interface RecallCheck {
  fact: Fact;
  question: string;
  answer: string;
}

interface RecallSubject {
  fact: Fact;
  /** The first sentence of the fact. */
  sentence: string;
  hostQuestions: HostQuestion[];
}

type Wording = Omit<RecallCheck, 'fact'>;

const MIN_QUESTION_WORD_COUNT = 5;
const MAX_QUESTION_WORD_COUNT = 28;
const MAX_TERM_WORD_COUNT = 3;
const WORD_SCORE = -0.07;
const COUNTED_UNIT =
  /(?<=\b(?:within|least|than|up to|for|every|below|above|under|over|is|are|of|after|about|exceed|lasts?) )\d[\d,.]*(?: to \d[\d,.]*)? ((?:calendar.)?(?:seconds|minutes|hours|days|weeks|months|years)|feet|miles|knots|pounds|watts|volts|(?:beats|breaths|liters) per minute)\b(?! old)/;
const YEAR = /\b(in) (1\d{3}|20\d\d)(?=[ ,.])/i;
const LEADING_YEAR_QUESTION = /^In which year,? (.*)/;
const TRAILING_REASON = /, (?:because|so) .*/;
const EXCEPTION = /\. (?:However|But|Otherwise)\b|\b(?:except|unless)\b/;
const DIGIT = /\d/;
const PAUSE_TAGS = createWordSet('VERB AUX ADP');
const PAUSE_POSITION = 0.75;

/** Each technique with its score: a short, definite answer suits a three-second pause best. */
const TECHNIQUES: [(subject: RecallSubject) => Wording | undefined, number][] = [
  [askForNumber, 8],
  [askForYear, 7],
  [askForTerm, 6],
  [askSpecificQuestion, 6],
  [askForLabel, 3],
  [askOpenQuestion, 2],
  [askForEnding, -8],
];

/** Words a question about the most suitable of `facts`. `scoreTiming` rates how apt this moment is for a fact. */
export function createRecallCheck(
  facts: Fact[],
  scoreTiming: (fact: Fact) => number,
): RecallCheck | undefined {
  const candidates = facts.flatMap((fact) => {
    const [sentence = fact.text] = splitSentences(fact.text);
    const subject = { fact, sentence, hostQuestions: askAboutFact(fact) };
    return TECHNIQUES.flatMap(([ask, techniqueScore]) => {
      const wording = ask(subject);
      if (!wording) return [];
      const lengthScore = WORD_SCORE * countWords(`${wording.question} ${wording.answer}`);
      return [
        {
          check: { ...wording, fact },
          score: techniqueScore + scoreFact(fact) + scoreTiming(fact) + lengthScore,
        },
      ];
    });
  });
  return maxBy(candidates, ({ score }) => score)?.check;
}

function askForNumber({ fact, sentence }: RecallSubject): Wording | undefined {
  const statement = trimPunctuation(removeParentheticals(sentence).replace(TRAILING_REASON, ''));
  const quantity = COUNTED_UNIT.exec(statement)?.[0];
  const question = statement.replace(COUNTED_UNIT, 'how many $1');
  if (!quantity || sentence !== fact.text || DIGIT.test(question) || !hasQuestionLength(question))
    return undefined;
  return { question: `${question}?`, answer: `${quantity}. ${sentence}` };
}

function askForYear({ sentence }: RecallSubject): Wording | undefined {
  const year = YEAR.exec(sentence)?.[2];
  const question = trimPunctuation(sentence.replace(YEAR, '$1 which year'));
  if (!year || DIGIT.test(question) || !hasQuestionLength(question)) return undefined;
  return {
    question: `${capitalizeSentence(question.replace(LEADING_YEAR_QUESTION, '$1, in which year'))}?`,
    answer: `${year}. ${sentence}`,
  };
}

function askForTerm({ fact, hostQuestions }: RecallSubject): Wording | undefined {
  const term = hostQuestions[0]?.term;
  if (fact.kind !== 'definition' || !term) return undefined;
  const [description = ''] = fact.definition.split('; ');
  if (mentionsTopic(description, fact.term) || !hasQuestionLength(description)) return undefined;
  return {
    question: `What do we call ${decapitalizeSentence(description)}?`,
    answer: `${capitalizeSentence(term)}.`,
  };
}

function askSpecificQuestion({ fact, sentence, hostQuestions }: RecallSubject): Wording | undefined {
  const question = hostQuestions.find(
    ({ technique, text }) => technique === 'keyed' || (technique !== 'action' && hasQuestionLength(text)),
  );
  const needsWholeFact = fact.kind === 'keyedQuestion' || fact.kind === 'list' || EXCEPTION.test(fact.text);
  return question && { question: question.text, answer: needsWholeFact ? wordAnswer(fact) : sentence };
}

function askForLabel({ fact }: RecallSubject): Wording | undefined {
  if (fact.kind !== 'definition' || DIGIT.test(fact.text) || mentionsTopic(fact.definition, fact.term))
    return undefined;
  const question = `Which term goes with "${decapitalizeSentence(fact.definition)}"?`;
  return fact.definition.includes(' ') &&
    countWords(fact.term) <= MAX_TERM_WORD_COUNT &&
    hasQuestionLength(question)
    ? { question, answer: `${capitalizeSentence(fact.term)}.` }
    : undefined;
}

function askOpenQuestion({ fact }: RecallSubject): Wording | undefined {
  const name = fact.kind === 'list' ? fact.leadIn : getFactName(fact);
  if (!name || !isNounPhrase(name) || (fact.kind === 'list' && name !== fact.headingPath.at(-1)))
    return undefined;
  return {
    question: `${capitalizeSentence(removeParentheticals(name))}: what do you remember?`,
    answer: fact.text,
  };
}

/** The last resort stops the sentence after a verb or preposition near its end. */
function askForEnding({ fact, sentence }: RecallSubject): Wording | undefined {
  const tokens = tagTokens(sentence).filter(({ end }) => sentence.charAt(end) === ' ');
  const lastToken = maxBy(tokens, ({ pos, end }) => {
    const distance = Math.abs(end / sentence.length - PAUSE_POSITION);
    return PAUSE_TAGS.has(pos) ? 1 - distance : -distance;
  });
  if (!lastToken) return undefined;
  return {
    question: `How does this end: "${trimPunctuation(sentence.slice(0, lastToken.end))}…"?`,
    answer: fact.text,
  };
}

function hasQuestionLength(text: string): boolean {
  return countWords(text) >= MIN_QUESTION_WORD_COUNT && countWords(text) <= MAX_QUESTION_WORD_COUNT;
}
