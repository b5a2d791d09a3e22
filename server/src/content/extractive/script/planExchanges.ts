import { formatAnswer } from '../facts/createKeyedQuestionFacts.ts';
import type { Fact, ListFact } from '../facts/types.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { addTopic, lacksRestriction } from './describeTopic.ts';
import { findFirstTopic, findTopicChange } from './findTopicChange.ts';
import { Interviewer } from './Interviewer.ts';
import type { PhraseBook } from './PhraseBook.ts';

/** One host's prompt, if any, and the other's reply. */
export interface Exchange {
  prompt: string | undefined;
  reply: string;
  facts: Fact[];
}

const FIRST_QUESTION = 'Where do we start?';
const MAX_REPLY_WORD_COUNT = 50;
/** A reply this short is extended even by a fact that could have an open question of its own. */
const SHORT_REPLY_WORD_COUNT = 30;

export function planExchanges(facts: Fact[], lessonTitle: string, phraseBook: PhraseBook): Exchange[] {
  const interviewer = new Interviewer(facts, phraseBook);
  const exchanges: Exchange[] = [];
  for (const fact of facts) {
    const previous = exchanges.at(-1);
    const prompt = previous
      ? choosePrompt(fact, previous, interviewer)
      : chooseFirstPrompt(fact, lessonTitle, interviewer);
    const restrictReply = (reply: string, heardText: string): string =>
      lacksRestriction(fact, heardText) ? addTopic(reply, fact, phraseBook) : reply;
    if (previous && prompt === undefined && fitsInReply(previous, fact, MAX_REPLY_WORD_COUNT)) {
      const heardText = `${previous.prompt ?? ''} ${previous.reply}`;
      previous.reply += ` ${restrictReply(wordReply(fact, previous.facts), heardText)}`;
      previous.facts.push(fact);
    } else {
      const reply = prompt === undefined ? fact.text : wordReply(fact, previous?.facts.slice(-1) ?? []);
      exchanges.push({ prompt, reply: restrictReply(reply, prompt ?? ''), facts: [fact] });
    }
  }
  return exchanges;
}

/** The answer to a question about `fact`, without the question that the fact itself may hold. */
export function wordAnswer(fact: Fact): string {
  if (fact.kind === 'list' && fact.leadIn.endsWith('?')) return formatSentence(fact.spokenItems);
  return fact.kind === 'keyedQuestion' && fact.prompt.endsWith('?') ? formatAnswer(fact.answer) : fact.text;
}

/** A list does not repeat a lead-in that one of `recentFacts` has just spoken. */
function wordReply(fact: Fact, recentFacts: Fact[]): string {
  if (fact.kind !== 'list' || !recentFacts.some((other) => isSameList(fact, other))) return wordAnswer(fact);
  return formatSentence(`Also: ${fact.spokenItems}`);
}

function chooseFirstPrompt(fact: Fact, lessonTitle: string, interviewer: Interviewer): string {
  const question = interviewer.askSpecificQuestion(fact, undefined);
  const topic = findFirstTopic(fact, lessonTitle);
  return topic ? interviewer.openTopic(topic, question) : (question ?? FIRST_QUESTION);
}

function choosePrompt(fact: Fact, previous: Exchange, interviewer: Interviewer): string | undefined {
  const previousFact = previous.facts.at(-1);
  const canJoinReply = fitsInReply(previous, fact, MAX_REPLY_WORD_COUNT);
  if (fact.kind === 'list' && isSameList(fact, previousFact)) {
    return canJoinReply ? undefined : interviewer.askForMoreItems();
  }
  const question = interviewer.askSpecificQuestion(fact, previousFact);
  const topicChange = previousFact && findTopicChange(fact, previousFact);
  if (topicChange) return interviewer.openTopic(topicChange, question);
  if (question || fitsInReply(previous, fact, SHORT_REPLY_WORD_COUNT)) return question;
  // After an answer the other host may simply add a fact, but then a question is due.
  const needsFollowUp = previous.prompt === undefined && !canJoinReply;
  return interviewer.askAboutSubject(fact) ?? (needsFollowUp ? interviewer.askFollowUp(fact) : undefined);
}

function isSameList(fact: ListFact, other: Fact | undefined): boolean {
  return other?.kind === 'list' && other.leadIn === fact.leadIn && other.headingPath === fact.headingPath;
}

function fitsInReply({ reply, facts }: Exchange, fact: Fact, maxWordCount: number): boolean {
  const isProse = [...facts, fact].every(({ kind }) => kind !== 'keyedQuestion' && kind !== 'tableRow');
  return isProse && countWords(`${reply} ${fact.text}`) <= maxWordCount;
}
