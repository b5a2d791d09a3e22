import { isEqual } from 'es-toolkit';
import { isDisclaimer } from '../facts/joinListItems.ts';
import type { Fact } from '../facts/types.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { findFirstTopic, findTopicChange, type TopicChange } from './findTopicChange.ts';
import { Interviewer, type Question } from './Interviewer.ts';
import { calculateOverlap, getFactKeywords } from './keywords.ts';
import { addTopic, lacksRestriction, namesTopic } from './missingTopic.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { ADDITIONS } from './phrases.ts';
import type { Topic } from './readHeading.ts';
import { getFactName, splitOffLabel } from './splitOffLabel.ts';
import { addLabelAside, removeSpokenLabel, formatReply } from './formatReply.ts';

/** One host's prompt and the other's reply. */
export interface Exchange {
  /** Empty when the other host simply adds a fact. */
  prompt: string;
  /** The question that ends the prompt. */
  question: Question | undefined;
  opensTopic: boolean;
  reply: string;
  facts: Fact[];
}

const MAX_REPLY_WORD_COUNT = 50;
/** A reply this short is extended even by a fact that could have an open question of its own. */
const SHORT_REPLY_WORD_COUNT = 28;
const MIN_RELATED_OVERLAP = 0.2;
const DEFINITION_HEADING = /^What(?:['’]s| is) an? \S+\?$/i;

export function planExchanges(facts: Fact[], lessonTitle: string, phraseBook: PhraseBook): Exchange[] {
  const interviewer = new Interviewer(lessonTitle, phraseBook);
  const exchanges: Exchange[] = [];
  const restrictReply = (reply: string, fact: Fact, heardText: string): string =>
    lacksRestriction(fact, heardText) ? addTopic(reply, fact, phraseBook) : reply;

  for (const fact of facts) {
    const previous = exchanges.at(-1);
    const previousFact = previous?.facts.at(-1);
    const topicChange = previousFact
      ? findTopicChange(fact, previousFact)
      : findFirstTopic(fact, lessonTitle);
    const bareQuestion = chooseQuestion(fact, previous, topicChange, interviewer);
    const question = bareQuestion && addLabelAside(bareQuestion, fact);
    const announcement = topicChange && interviewer.announceTopics(topicChange, question?.text);
    const prompt = [announcement, question?.text].filter(Boolean).join(' ');
    if (previous && prompt === '' && canExtendReply(previous, fact, MAX_REPLY_WORD_COUNT)) {
      const addition = formatAddition(fact, previous, phraseBook);
      previous.reply += ` ${restrictReply(addition, fact, `${previous.prompt} ${previous.reply}`)}`;
      previous.facts.push(fact);
    } else {
      const reply = restrictReply(formatReply(fact, prompt, question), fact, prompt);
      exchanges.push({ prompt, question, opensTopic: topicChange !== undefined, reply, facts: [fact] });
    }
  }
  return exchanges;
}

function chooseQuestion(
  fact: Fact,
  previous: Exchange | undefined,
  topicChange: TopicChange | undefined,
  interviewer: Interviewer,
): Question | undefined {
  const previousFact = previous?.facts.at(-1);
  if (previous && continuesList(fact, previousFact)) {
    const isRemainder = fact.text.includes('among other things');
    return isRemainder && !canExtendReply(previous, fact, MAX_REPLY_WORD_COUNT)
      ? interviewer.askForMoreItems()
      : undefined;
  }
  const question = interviewer.askSpecificQuestion(fact, previousFact);
  if (question) return question;
  if (topicChange && topicChange.kind !== 'resumed') {
    const { topic } = topicChange;
    const isAnswered = topic.form === 'question' ? answersHeading(fact, topic) : namesTopic(fact.text, topic);
    return (isAnswered ? interviewer.askAboutTopic(topic) : undefined) ?? interviewer.askOpenQuestion(fact);
  }
  if (previous && canExtendReply(previous, fact, SHORT_REPLY_WORD_COUNT)) return undefined;
  // A third statement in a row would sound like a page read in alternating voices.
  const needsFollowUp =
    previous?.prompt === '' && !topicChange && !canExtendReply(previous, fact, MAX_REPLY_WORD_COUNT);
  return interviewer.askOpenQuestion(fact) ?? (needsFollowUp ? interviewer.askFollowUp() : undefined);
}

/** When the definition under "What is a lien?" was left out, the next fact does not answer it. */
function answersHeading(fact: Fact, { name }: Topic): boolean {
  return !DEFINITION_HEADING.test(name) || fact.kind === 'definition' || fact.kind === 'list';
}

function continuesList(fact: Fact, previous: Fact | undefined): boolean {
  return (
    fact.kind === 'list' &&
    previous?.kind === 'list' &&
    fact.leadIn === previous.leadIn &&
    isEqual(fact.headingPath, previous.headingPath)
  );
}

/** One reply holds one thought: prose of one paragraph or on one subject, or the phrases under one heading. */
function canExtendReply({ reply, facts }: Exchange, fact: Fact, maxWordCount: number): boolean {
  const previous = facts.at(-1);
  if (!previous || countWords(`${reply} ${fact.text}`) > maxWordCount) return false;
  if ([...facts, fact].some(({ kind }) => kind === 'keyedQuestion' || kind === 'tableRow')) return false;
  const isSameBlock = previous.blockIndexes.includes(fact.blockIndexes[0] ?? -1);
  if (isSameBlock || continuesList(fact, previous)) return true;
  if (!isEqual(fact.headingPath, previous.headingPath)) return false;
  if ([previous, fact].some((other) => getFactName(other) !== undefined && splitOffLabel(other)))
    return false;
  const isUnderHeading = [...facts, fact].some((other) => splitOffLabel(other) !== undefined);
  return (
    isUnderHeading ||
    calculateOverlap(getFactKeywords(fact), getFactKeywords(previous)) >= MIN_RELATED_OVERLAP
  );
}

/** A list does not repeat a lead-in or heading that the exchange has spoken already. */
function formatAddition(fact: Fact, { prompt, reply, facts }: Exchange, phraseBook: PhraseBook): string {
  if (fact.kind !== 'list' || isDisclaimer(fact.leadIn)) return fact.text;
  const isLeadInSpoken =
    facts.some((other) => continuesList(fact, other)) ||
    removeSpokenLabel(fact, `${prompt} ${reply}`) !== undefined;
  const addition = isLeadInSpoken && phraseBook.takePhrase(ADDITIONS, fact.spokenItems);
  return addition ? formatSentence(addition) : fact.text;
}
