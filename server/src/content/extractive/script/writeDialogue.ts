import { clamp, range } from 'es-toolkit';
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
const REPEATED_CHECK_SCORE = -100;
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
  const parts = splitIntoParts(planExchanges(facts, header.title, phraseBook));
  for (const part of parts) {
    for (const exchange of part) {
      const opensLaterPart = exchange === part[0] && part !== parts[0];
      addExchange(dialogue, opensLaterPart ? swapRoles(dialogue, exchange, phraseBook) : exchange);
    }
    const taughtFacts = [...dialogue.turnIndexByFact.keys()];
    const check = createRecallCheck(
      taughtFacts,
      (fact) => scoreTiming(fact, part, takeaways, checkedFacts),
      phraseBook,
    );
    if (!check) continue;
    dialogue.addTurn(
      'question',
      `${phraseBook.takePhrase(LISTENER_PROMPTS)} ${check.question}`,
      [],
      RECALL_PAUSE_SEC,
    );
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

/** Prefers a fact of this part that was not heard a moment ago, is no takeaway and differs from the last check. */
function scoreTiming(fact: Fact, part: Exchange[], takeaways: Fact[], checkedFacts: Fact[]): number {
  if (checkedFacts.includes(fact)) return REPEATED_CHECK_SCORE;
  const isTaughtIn = (exchanges: Exchange[]): boolean => exchanges.some(({ facts }) => facts.includes(fact));
  const criteria = [
    isTaughtIn(part.slice(0, -1)),
    !isTaughtIn(part.slice(-RECENT_EXCHANGE_COUNT)),
    !takeaways.includes(fact),
    fact.kind !== checkedFacts.at(-1)?.kind,
  ];
  return TIMING_SCORE * criteria.filter(Boolean).length;
}

function addClosing(dialogue: Dialogue, takeaways: Fact[], phraseBook: PhraseBook): void {
  dialogue.addTurn('framing', phraseBook.takePhrase(TAKEAWAY_INTRODUCTIONS) ?? '');
  for (const fact of takeaways) dialogue.addTurn('recap', addTopic(fact.text, fact, phraseBook), [fact]);
  dialogue.addTurn('framing', phraseBook.takePhrase(SIGN_OFFS) ?? '');
}
