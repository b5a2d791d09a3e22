import { clamp, range } from 'es-toolkit';
import type { ScriptTurn } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { formatSentence, formatSeries } from '../language/words.ts';
import { createRecallCheck, getReplyText } from './createRecallCheck.ts';
import { addTopic, isNounPhrase, isSpeakableHeading } from './describeTopic.ts';
import { Dialogue, HOST_NAMES } from './Dialogue.ts';
import { PhraseBook } from './PhraseBook.ts';
import { LISTENER_PROMPTS, ROLE_SWAPS, TAKEAWAY_INTRODUCTIONS } from './phrases.ts';
import { planExchanges, type Exchange } from './planExchanges.ts';

export interface LessonHeader {
  title: string;
  topics: string[];
  lessonIndex: number;
}

export interface Script {
  turns: ScriptTurn[];
  /** The turn that first teaches each fact. */
  turnIndexByFact: Map<Fact, number>;
}

const RECALL_PAUSE_SEC = 3;
const MIN_PART_COUNT = 2;
const MAX_PART_COUNT = 4;
const EXCHANGES_PER_PART = 8;

/** A lesson is an introduction, two to four parts that each end with a recall check, and the takeaways. */
export function writeDialogue(header: LessonHeader, facts: Fact[], takeaways: Fact[]): Script {
  const dialogue = new Dialogue();
  const phraseBook = new PhraseBook(header.lessonIndex);
  const turnIndexByFact = new Map<Fact, number>();
  addIntroduction(dialogue, header);
  for (const [index, part] of splitIntoParts(planExchanges(facts, phraseBook)).entries()) {
    if (index > 0) swapRoles(dialogue, part, phraseBook);
    for (const exchange of part) {
      addExchange(dialogue, exchange);
      for (const fact of exchange.facts) turnIndexByFact.set(fact, dialogue.turns.length - 1);
    }
    const partFacts = part.flatMap((exchange) => exchange.facts);
    addRecallCheck(dialogue, partFacts.length > 0 ? partFacts : facts.slice(-1), phraseBook);
  }
  addClosing(dialogue, takeaways, phraseBook);
  return { turns: dialogue.turns, turnIndexByFact };
}

function splitIntoParts(exchanges: Exchange[]): Exchange[][] {
  const partCount = clamp(Math.round(exchanges.length / EXCHANGES_PER_PART), MIN_PART_COUNT, MAX_PART_COUNT);
  const getStart = (index: number): number => Math.ceil((index * exchanges.length) / partCount);
  return range(partCount).map((index) => exchanges.slice(getStart(index), getStart(index + 1)));
}

function addIntroduction(dialogue: Dialogue, { title, topics, lessonIndex }: LessonHeader): void {
  const name = isSpeakableHeading(title) ? `: ${title}` : '';
  dialogue.addTurn(
    'framing',
    `${formatSentence(`Welcome to lesson ${lessonIndex + 1}${name}`)} I'm ${HOST_NAMES.hostA}.`,
  );
  const subjects = topics.filter(isSpeakableHeading).filter(isNounPhrase).map(decapitalizeSentence);
  const agenda = subjects.length > 0 ? formatSeries(subjects) : 'the key points, one at a time';
  dialogue.addTurn('framing', `And I'm ${HOST_NAMES.hostB}. We'll cover ${agenda}.`);
}

function swapRoles(dialogue: Dialogue, [exchange]: Exchange[], phraseBook: PhraseBook): void {
  if (exchange?.prompt === undefined) return;
  exchange.prompt = `${phraseBook.takePhrase(ROLE_SWAPS, dialogue.nextHostName)} ${exchange.prompt}`;
  dialogue.switchSpeaker();
}

function addExchange(dialogue: Dialogue, { prompt, facts }: Exchange): void {
  if (prompt !== undefined) dialogue.addTurn(prompt.endsWith('?') ? 'question' : 'framing', prompt);
  dialogue.addTurn('fact', facts.map(getReplyText).join(' '), facts);
}

function addRecallCheck(dialogue: Dialogue, facts: Fact[], phraseBook: PhraseBook): void {
  const check = createRecallCheck(facts);
  if (!check) return;
  dialogue.addTurn(
    'question',
    `${phraseBook.takePhrase(LISTENER_PROMPTS)} ${check.question}`,
    [],
    RECALL_PAUSE_SEC,
  );
  dialogue.addTurn('answer', check.answer, [check.fact]);
}

function addClosing(dialogue: Dialogue, takeaways: Fact[], phraseBook: PhraseBook): void {
  dialogue.addTurn('framing', phraseBook.takePhrase(TAKEAWAY_INTRODUCTIONS) ?? '');
  for (const fact of takeaways) dialogue.addTurn('recap', addTopic(fact.text, fact), [fact]);
  dialogue.addTurn('framing', "That's the lesson. The quiz is waiting whenever your hands are free.");
}
