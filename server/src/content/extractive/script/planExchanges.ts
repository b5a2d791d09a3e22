import { formatAnswer } from '../facts/createKeyedQuestionFacts.ts';
import type { Fact, ListFact } from '../facts/types.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { findTopicChange } from './findTopicChange.ts';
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

export function planExchanges(facts: Fact[], phraseBook: PhraseBook): Exchange[] {
  const interviewer = new Interviewer(phraseBook);
  const exchanges: Exchange[] = [];
  for (const fact of facts) {
    const previous = exchanges.at(-1);
    const reply = wordReply(fact, previous);
    const prompt = choosePrompt(fact, previous, interviewer);
    if (previous && prompt === undefined && fitsInReply(previous, fact, MAX_REPLY_WORD_COUNT)) {
      previous.reply += ` ${reply}`;
      previous.facts.push(fact);
    } else {
      exchanges.push({ prompt, reply: prompt === undefined ? fact.text : reply, facts: [fact] });
    }
  }
  return exchanges;
}

/** The answer to a question about `fact`, without the question that the fact itself may hold. */
export function wordAnswer(fact: Fact): string {
  if (fact.kind === 'list' && fact.leadIn.endsWith('?')) return formatSentence(fact.spokenItems);
  return fact.kind === 'keyedQuestion' && fact.prompt.endsWith('?') ? formatAnswer(fact.answer) : fact.text;
}

function wordReply(fact: Fact, previous: Exchange | undefined): string {
  if (fact.kind !== 'list' || !continuesList(fact, previous)) return wordAnswer(fact);
  return formatSentence(`Also: ${fact.spokenItems}`);
}

function choosePrompt(
  fact: Fact,
  previous: Exchange | undefined,
  interviewer: Interviewer,
): string | undefined {
  const previousFact = previous?.facts.at(-1);
  if (fact.kind === 'list' && previous && continuesList(fact, previous)) {
    return fitsInReply(previous, fact, MAX_REPLY_WORD_COUNT) ? undefined : interviewer.askForMoreItems();
  }
  const question = interviewer.askSpecificQuestion(fact, previousFact);
  const topicChange = findTopicChange(fact, previousFact);
  if (topicChange) return interviewer.openTopic(topicChange, question);
  if (question) return question;
  if (!previous) return FIRST_QUESTION;
  if (fitsInReply(previous, fact, SHORT_REPLY_WORD_COUNT)) return undefined;
  // After an answer the other host may simply add a fact, but two unprompted turns never follow each other.
  const needsFollowUp = previous.prompt === undefined && !fitsInReply(previous, fact, MAX_REPLY_WORD_COUNT);
  return interviewer.askAboutSubject(fact) ?? (needsFollowUp ? interviewer.askFollowUp(fact) : undefined);
}

function continuesList(fact: ListFact, previous: Exchange | undefined): boolean {
  const isSameList = (other: Fact): boolean =>
    other.kind === 'list' && other.leadIn === fact.leadIn && other.headingPath === fact.headingPath;
  return previous?.facts.some(isSameList) ?? false;
}

function fitsInReply({ reply, facts }: Exchange, fact: Fact, maxWordCount: number): boolean {
  const isProse = [...facts, fact].every(({ kind }) => kind !== 'keyedQuestion' && kind !== 'tableRow');
  return isProse && countWords(`${reply} ${fact.text}`) <= maxWordCount;
}
