import { countWords, formatSentence, trimPunctuation } from '../../language/words.ts';
import { changesQuantity } from '../changesQuantity.ts';
import { formatTopic } from '../describeTopic.ts';
import { listKeywords } from '../keywords.ts';
import { findMissingTopic, findOmittedRestriction } from '../missingTopic.ts';
import type { PhraseBook } from '../PhraseBook.ts';
import * as phrases from '../phrases.ts';
import type { RecallCheck } from './types.ts';

const QUESTION_TEMPLATES: Partial<Record<RecallCheck['technique'], string[]>> = {
  term: phrases.TERM_RECALL_QUESTIONS,
  label: phrases.LABEL_RECALL_QUESTIONS,
  value: phrases.VALUE_RECALL_QUESTIONS,
  abbreviation: phrases.ABBREVIATION_QUESTIONS,
  ending: phrases.ENDING_RECALL_QUESTIONS,
  lastWords: phrases.ENDING_RECALL_QUESTIONS,
};
const ENCLOSING_QUOTES = /^["“]([^"”]+)["”]$/;
const BARE_NUMBER = /^\d+$/;
const SHORT_SENTENCE_WORD_COUNT = 8;
const MAX_SENTENCE_WORD_COUNT = 22;
const SHORT_ANSWER_WORD_COUNT = 4;
const SHORT_CUE_KEYWORD_COUNT = 4;

export function formatRecallCheck(
  check: RecallCheck,
  phraseBook: PhraseBook,
): { question: string; answer: string } {
  const { fact, technique, cue } = check;
  const wording = phraseBook.takePhrase(QUESTION_TEMPLATES[technique] ?? [], cue) ?? cue;
  const question = phraseBook.usage.matchFirstWord(wording, fact);
  const topic = needsTopic(check) ? findMissingTopic(`${cue} ${check.answer}`, fact) : undefined;
  const scope = topic && phraseBook.takePhrase(phrases.RECALL_TOPICS, formatTopic(topic, phraseBook));
  const answer = formatRecallAnswer(check, phraseBook);
  return {
    question: scope ? `${scope} ${question}` : question,
    answer: changesQuantity(answer, fact.text) ? fact.text : answer,
  };
}

/** "When should you hold the dose?" does not say of which drug. */
function needsTopic({ fact, technique, cue }: RecallCheck): boolean {
  const isShort =
    !['term', 'abbreviation'].includes(technique) && listKeywords(cue).size <= SHORT_CUE_KEYWORD_COUNT;
  return isShort || findOmittedRestriction(cue, fact) !== undefined;
}

/** A short answer is followed by its sentence, unless that is long, or short enough to be the answer. */
function formatRecallAnswer(
  { fact, technique, answer, sentence }: RecallCheck,
  phraseBook: PhraseBook,
): string {
  if (technique === 'term' || technique === 'label') {
    const term = phraseBook.usage.matchFirstWord(phraseBook.usage.matchCase(answer), fact);
    return phraseBook.takePhrase(phrases.TERM_ANSWERS, term) ?? formatSentence(term);
  }
  const shortAnswer = formatSentence(trimPunctuation(answer.replace(ENCLOSING_QUOTES, '$1')));
  if (sentence === undefined) return shortAnswer;
  if (answer === 'No') return `${shortAnswer} ${sentence}`;
  if (countWords(sentence) > MAX_SENTENCE_WORD_COUNT || countWords(answer) > SHORT_ANSWER_WORD_COUNT)
    return shortAnswer;
  const opensWithAnswer = sentence.toLowerCase().startsWith(answer.toLowerCase());
  return opensWithAnswer || BARE_NUMBER.test(answer) || countWords(sentence) <= SHORT_SENTENCE_WORD_COUNT
    ? sentence
    : `${shortAnswer} ${sentence}`;
}
