import type { Fact } from '../facts/types.ts';
import { Dialogue } from './Dialogue.ts';
import { addTopic } from './missingTopic.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { LISTENER_PROMPTS, ROLE_SWAPS, SIGN_OFFS, TAKEAWAY_INTRODUCTIONS } from './phrases.ts';
import { planExchanges, type Exchange } from './planExchanges.ts';
import { planRecallChecks } from './recall/planRecallChecks.ts';
import { splitIntoParts } from './splitIntoParts.ts';
import { formatAbbreviations } from './formatAbbreviations.ts';
import { formatAgenda, formatWelcome, type LessonHeader } from './formatIntroduction.ts';
import { formatRecallCheck } from './recall/formatRecallCheck.ts';

const RECALL_PAUSE_SEC = 3;

/** A lesson is an introduction, two to four parts, at least two of which end with a recall check, and the takeaways. */
export function writeDialogue(
  header: LessonHeader,
  facts: Fact[],
  takeaways: Fact[],
  phraseBook: PhraseBook,
): Dialogue {
  const dialogue = new Dialogue();
  dialogue.addTurn('framing', formatWelcome(header));
  const abbreviations = formatAbbreviations(facts, header.fullNames ?? new Map());
  dialogue.addTurn('framing', `${formatAgenda(header, facts, phraseBook)} ${abbreviations}`.trim());
  const parts = splitIntoParts(planExchanges(facts, header.title, phraseBook));
  const checks = planRecallChecks(parts, takeaways);
  for (const [partIndex, part] of parts.entries()) {
    for (const exchange of part) {
      const opensLaterPart = exchange === part[0] && partIndex > 0;
      addExchange(dialogue, opensLaterPart ? swapRoles(dialogue, exchange, phraseBook) : exchange);
    }
    const check = checks[partIndex];
    if (!check) continue;
    const { question, answer } = formatRecallCheck(check, phraseBook);
    dialogue.addTurn(
      'question',
      `${phraseBook.takePhrase(LISTENER_PROMPTS)} ${question}`,
      [],
      RECALL_PAUSE_SEC,
    );
    dialogue.addTurn('answer', answer, [check.fact]);
  }
  addClosing(dialogue, takeaways, phraseBook);
  return dialogue;
}

/** The host who has just answered asks the next question. */
function swapRoles(dialogue: Dialogue, exchange: Exchange, phraseBook: PhraseBook): Exchange {
  if (exchange.prompt === '') return exchange;
  const handover = exchange.question && phraseBook.takePhrase(ROLE_SWAPS, dialogue.nextHostName);
  dialogue.switchSpeaker();
  return handover ? { ...exchange, prompt: `${handover} ${exchange.prompt}` } : exchange;
}

function addExchange(dialogue: Dialogue, { prompt, question, reply, facts }: Exchange): void {
  // A fact that leaves its subject to the prompt is replayed from the prompt. The first letter may differ in case.
  const promptFacts = facts.slice(0, 1).filter(({ text }) => !reply.includes(text.slice(1)));
  if (prompt !== '') dialogue.addTurn(question ? 'question' : 'framing', prompt, promptFacts);
  dialogue.addTurn('fact', reply, facts);
}

function addClosing(dialogue: Dialogue, takeaways: Fact[], phraseBook: PhraseBook): void {
  dialogue.addTurn('framing', phraseBook.takePhrase(TAKEAWAY_INTRODUCTIONS) ?? '');
  for (const fact of takeaways) dialogue.addTurn('recap', addTopic(fact.text, fact, phraseBook), [fact]);
  dialogue.addTurn('framing', phraseBook.takePhrase(SIGN_OFFS) ?? '');
}
