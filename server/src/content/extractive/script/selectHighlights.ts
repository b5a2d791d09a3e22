import { difference, maxBy, uniqBy } from 'es-toolkit';
import { findBareDefiniteSubject } from '../facts/continuesSentence.ts';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { isSentence } from '../language/phraseShape.ts';
import { countWords } from '../language/words.ts';
import { scoreFact } from './scoreFact.ts';
import { rankFacts } from './selectFacts.ts';

const TAKEAWAY_COUNT = 3;
const EXAMPLE_COUNT = 2;
const MIN_TAKEAWAY_WORD_COUNT = 7;
const MAX_TAKEAWAY_WORD_COUNT = 32;
const MAX_EXAMPLE_WORD_COUNT = 50;
const OVERLAP_SCORE = -1;
const FLAW_SCORE = -2;
const ON_TOPIC_SCORE = 1;
const CONTINUATION = /\b(?:also|among other things)\b/;
/** A worked example is preferred to a passing "such as". */
const EXAMPLE_CUES = [/\b(?:for instance|examples?)\b/i, /\bsuch as\b|\be\.g\./];

export function selectHighlights(facts: Fact[]): { takeaways: Fact[]; examples: Fact[] } {
  const takeaways = selectTakeaways(facts);
  return { takeaways, examples: selectExamples(difference(facts, takeaways)) };
}

/** Selects the best facts that are easy to repeat, of different kinds and sections where possible. */
function selectTakeaways(facts: Fact[]): Fact[] {
  const candidates = uniqBy(facts, (fact) => fact.text).map((fact) => ({ fact, score: scoreTakeaway(fact) }));
  const takeaways: Fact[] = [];
  while (takeaways.length < TAKEAWAY_COUNT) {
    const remaining = candidates.filter(({ fact }) => !takeaways.includes(fact));
    const best = maxBy(
      remaining,
      ({ fact, score }) => score + OVERLAP_SCORE * countOverlaps(fact, takeaways),
    );
    if (!best) break;
    takeaways.push(best.fact);
  }
  return facts.filter((fact) => takeaways.includes(fact));
}

/** Selects facts in which the source itself gives an example. Many lessons have none. */
function selectExamples(facts: Fact[]): Fact[] {
  const concise = facts.filter(({ text }) => countWords(text) <= MAX_EXAMPLE_WORD_COUNT);
  const ranked = EXAMPLE_CUES.flatMap((cue) => rankFacts(concise.filter(({ text }) => cue.test(text))));
  return uniqBy(ranked, ({ text }) => text).slice(0, EXAMPLE_COUNT);
}

function scoreTakeaway(fact: Fact): number {
  const wordCount = countWords(fact.text);
  const flaws = [
    wordCount < MIN_TAKEAWAY_WORD_COUNT,
    fact.kind === 'example' || fact.text.split(': ').length > 2,
    wordCount > MAX_TAKEAWAY_WORD_COUNT,
    wordCount > MAX_TAKEAWAY_WORD_COUNT || (fact.kind !== 'definition' && !isSentence(fact.text)),
    fact.kind !== 'definition' && fact.kind !== 'rule' && findBareDefiniteSubject(fact.text) !== undefined,
    CONTINUATION.test(fact.text) ||
      (fact.kind === 'list' && (fact.leadIn.endsWith('?') || fact.items.length === 1)),
  ];
  // A list or table row names its heading by construction.
  const isOnTopic =
    fact.kind !== 'list' &&
    fact.kind !== 'tableRow' &&
    mentionsTopic(fact.text, fact.headingPath.at(-1) ?? '');
  return scoreFact(fact) + FLAW_SCORE * flaws.filter(Boolean).length + (isOnTopic ? ON_TOPIC_SCORE : 0);
}

function countOverlaps(fact: Fact, others: Fact[]): number {
  const sameKind = others.filter((other) => other.kind === fact.kind);
  const sameSection = others.filter((other) => other.headingPath.at(-1) === fact.headingPath.at(-1));
  return sameKind.length + sameSection.length;
}
