import { clamp, difference, range } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { formatSentence, formatSeries, removeParentheticals } from '../language/words.ts';
import { createRecallCheck } from './createRecallCheck.ts';
import { addTopic, isSpeakableHeading } from './describeTopic.ts';
import { Dialogue, HOST_NAMES } from './Dialogue.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { LISTENER_PROMPTS, ROLE_SWAPS, SIGN_OFFS, TAKEAWAY_INTRODUCTIONS } from './phrases.ts';
import { planExchanges, type Exchange } from './planExchanges.ts';

export interface LessonHeader {
  title: string;
  topics: string[];
  lessonIndex: number;
}

const RECALL_PAUSE_SEC = 3;
const RECENT_EXCHANGE_COUNT = 2;
const TIMING_SCORE = 2;
const MIN_PART_COUNT = 2;
const MAX_PART_COUNT = 4;
const EXCHANGES_PER_PART = 8;

/** A lesson is an introduction, two to four parts that each end with a recall check, and the takeaways. */
export function writeDialogue(
  header: LessonHeader,
  facts: Fact[],
  takeaways: Fact[],
  phraseBook: PhraseBook,
): Dialogue {
  const dialogue = new Dialogue();
  const checkedFacts: Fact[] = [];
  addIntroduction(dialogue, header, phraseBook);
  for (const [partIndex, part] of splitIntoParts(planExchanges(facts, header.title, phraseBook)).entries()) {
    for (const [index, exchange] of part.entries()) {
      addExchange(
        dialogue,
        partIndex > 0 && index === 0 ? swapRoles(dialogue, exchange, phraseBook) : exchange,
      );
    }
    const taughtFacts = [...dialogue.turnIndexByFact.keys()];
    const uncheckedFacts = difference(taughtFacts, checkedFacts);
    const check = createRecallCheck(uncheckedFacts.length > 0 ? uncheckedFacts : taughtFacts, (fact) =>
      scoreTiming(fact, part, takeaways),
    );
    if (!check) continue;
    const question = `${phraseBook.takePhrase(LISTENER_PROMPTS)} ${addTopic(check.question, check.fact, phraseBook)}`;
    dialogue.addTurn('question', question, [], RECALL_PAUSE_SEC);
    dialogue.addTurn('answer', check.answer, [check.fact]);
    checkedFacts.push(check.fact);
  }
  addClosing(dialogue, takeaways, phraseBook);
  return dialogue;
}

function splitIntoParts(exchanges: Exchange[]): Exchange[][] {
  const partCount = clamp(Math.round(exchanges.length / EXCHANGES_PER_PART), MIN_PART_COUNT, MAX_PART_COUNT);
  const getStart = (index: number): number => Math.ceil((index * exchanges.length) / partCount);
  return range(partCount).map((index) => exchanges.slice(getStart(index), getStart(index + 1)));
}

function addIntroduction(
  dialogue: Dialogue,
  { title, topics, lessonIndex }: LessonHeader,
  phraseBook: PhraseBook,
): void {
  const welcome = `Welcome to lesson ${lessonIndex + 1}${isSpeakableHeading(title) ? `: ${title}` : ''}`;
  dialogue.addTurn('framing', `${formatSentence(welcome)} I'm ${HOST_NAMES.hostA}.`);
  const subjects = topics.map(removeParentheticals).filter(isSpeakableHeading);
  const agenda = wordAgenda(subjects.map((subject) => phraseBook.matchCase(subject)));
  dialogue.addTurn('framing', `And I'm ${HOST_NAMES.hostB}. ${agenda}`);
}

function wordAgenda(subjects: string[]): string {
  if (subjects.length === 0) return "We'll go through the key points one at a time.";
  const fitsInSeries = subjects.every((subject) => isNounPhrase(subject) && !subject.includes(' and '));
  return fitsInSeries
    ? `We'll cover ${formatSeries(subjects)}.`
    : formatSentence(`Here's what we'll cover: ${subjects.join('; ').replaceAll('?', '')}`);
}

/** The host who has just answered asks the next question. */
function swapRoles(dialogue: Dialogue, exchange: Exchange, phraseBook: PhraseBook): Exchange {
  if (exchange.prompt === undefined) return exchange;
  const handover = phraseBook.takePhrase(ROLE_SWAPS, dialogue.nextHostName);
  dialogue.switchSpeaker();
  return { ...exchange, prompt: `${handover} ${exchange.prompt}` };
}

function addExchange(dialogue: Dialogue, { prompt, reply, facts }: Exchange): void {
  if (prompt !== undefined) dialogue.addTurn(prompt.endsWith('?') ? 'question' : 'framing', prompt);
  dialogue.addTurn('fact', reply, facts);
}

/** Prefers facts of this part that were not heard a moment ago and will not be heard again as takeaways. */
function scoreTiming(fact: Fact, part: Exchange[], takeaways: Fact[]): number {
  const isEarlierInPart = part.slice(0, -1).some((exchange) => exchange.facts.includes(fact));
  const isJustHeard = part.slice(-RECENT_EXCHANGE_COUNT).some((exchange) => exchange.facts.includes(fact));
  return TIMING_SCORE * [isEarlierInPart, !isJustHeard, !takeaways.includes(fact)].filter(Boolean).length;
}

function addClosing(dialogue: Dialogue, takeaways: Fact[], phraseBook: PhraseBook): void {
  dialogue.addTurn('framing', phraseBook.takePhrase(TAKEAWAY_INTRODUCTIONS) ?? '');
  for (const fact of takeaways) dialogue.addTurn('recap', addTopic(fact.text, fact, phraseBook), [fact]);
  dialogue.addTurn('framing', phraseBook.takePhrase(SIGN_OFFS) ?? '');
}
