import type { Fact } from '../facts/types.ts';
import { parseClause } from '../language/parseClause.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { countWords, formatSentence } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { getSimpleSubject, removeParentheticals } from '../questions/clauseText.ts';
import { describeTopic, isNounPhrase, isSpeakableHeading, mentionsTopic } from './describeTopic.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { FIRST_TOPIC, FOLLOW_UP_QUESTIONS, NEXT_TOPIC, TERM_QUESTIONS, TOPIC_QUESTIONS } from './phrases.ts';

/** One host's prompt, if any, and the facts with which the other replies. */
export interface Exchange {
  prompt: string | undefined;
  facts: Fact[];
}

const MAX_REPLY_WORD_COUNT = 55;
const MAX_SUBJECT_TOKEN_COUNT = 5;

export function planExchanges(facts: Fact[], phraseBook: PhraseBook): Exchange[] {
  const exchanges: Exchange[] = [];
  const askedQuestions = new Set<string>();
  for (const fact of facts) {
    const previous = exchanges.at(-1);
    const question = askAboutFact(fact).find(
      ({ text }) => fact.kind === 'keyedQuestion' || !askedQuestions.has(text),
    )?.text;
    if (question) askedQuestions.add(question);
    const topic = findNewTopic(fact, previous?.facts.at(-1));
    if (topic !== undefined) {
      exchanges.push({
        prompt: openTopic(topic, fact, question, previous === undefined, phraseBook),
        facts: [fact],
      });
    } else if (previous && !question && canExtendReply(previous, fact)) {
      previous.facts.push(fact);
    } else {
      const prompt = question ?? askAboutName(fact, phraseBook) ?? askFollowUp(fact, previous, phraseBook);
      exchanges.push({ prompt, facts: [fact] });
    }
  }
  return exchanges;
}

/** Names the headings that `fact` is under and `previous` was not. */
function findNewTopic({ headingPath }: Fact, previous: Fact | undefined): string | undefined {
  const previousPath = previous?.headingPath ?? headingPath.slice(0, -1);
  if (headingPath.at(-1) === previousPath.at(-1) && headingPath.at(-2) === previousPath.at(-2))
    return undefined;
  const topic = describeTopic(headingPath);
  const parent = headingPath.at(-2);
  if (!topic || !parent || previousPath.includes(parent)) return topic;
  return isSpeakableHeading(parent) && isNounPhrase(parent) && !mentionsTopic(topic, parent)
    ? `${parent}, starting with ${decapitalizeSentence(topic)}`
    : topic;
}

function openTopic(
  topic: string,
  fact: Fact,
  specificQuestion: string | undefined,
  isFirst: boolean,
  phraseBook: PhraseBook,
): string {
  if (topic.endsWith('?') && fact.kind !== 'keyedQuestion') return topic;
  const question = specificQuestion ?? askAboutName(fact, phraseBook);
  if (question && mentionsTopic(question, topic)) return question;
  if (!question && isNounPhrase(topic)) {
    const topicQuestion = phraseBook.takePhrase(TOPIC_QUESTIONS, decapitalizeSentence(topic));
    if (topicQuestion) return topicQuestion;
  }
  const transition = phraseBook.takePhrase(isFirst ? FIRST_TOPIC : NEXT_TOPIC, decapitalizeSentence(topic));
  return [formatSentence(transition ?? topic), question].filter(Boolean).join(' ');
}

function canExtendReply({ facts }: Exchange, fact: Fact): boolean {
  const reply = [...facts, fact];
  return (
    getName(fact) === undefined &&
    reply.every(({ kind }) => kind !== 'keyedQuestion' && kind !== 'tableRow') &&
    countWords(reply.map(({ text }) => text).join(' ')) <= MAX_REPLY_WORD_COUNT
  );
}

function getName(fact: Fact): string | undefined {
  if (fact.kind === 'definition') return fact.term;
  return fact.kind === 'tableRow' ? fact.cells[0]?.value : undefined;
}

function askAboutName(fact: Fact, phraseBook: PhraseBook): string | undefined {
  const name = getName(fact);
  if (name === undefined || !isNounPhrase(name)) return undefined;
  return phraseBook.takePhrase(TERM_QUESTIONS, decapitalizeSentence(removeParentheticals(name)));
}

/** After a question the other host may simply add a fact, but two unprompted turns never follow each other. */
function askFollowUp(fact: Fact, previous: Exchange | undefined, phraseBook: PhraseBook): string | undefined {
  const subject = findNamedSubject(fact);
  if (subject && !previous?.prompt?.includes(subject)) return phraseBook.takePhrase(TOPIC_QUESTIONS, subject);
  const topic = describeTopic(fact.headingPath);
  if (previous?.prompt !== undefined || topic === undefined || !isNounPhrase(topic)) return undefined;
  return phraseBook.takePhrase(FOLLOW_UP_QUESTIONS, decapitalizeSentence(topic));
}

/** Returns the subject when it is a compound noun, such as "hand hygiene", which makes a topic of its own. */
function findNamedSubject({ text }: Fact): string | undefined {
  const clause = parseClause(splitSentences(text)[0] ?? text);
  const tokens = clause?.subjectTokens.filter(({ lemma }) => !['the', 'a', 'an', '-'].includes(lemma)) ?? [];
  const isCompoundNoun =
    tokens.length > 1 &&
    tokens.length <= MAX_SUBJECT_TOKEN_COUNT &&
    tokens.every(({ pos }) => ['NOUN', 'PROPN', 'ADJ'].includes(pos));
  return clause && isCompoundNoun ? getSimpleSubject(clause) : undefined;
}
