import { difference, maxBy, meanBy, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { findBareDefiniteSubject } from '../facts/continuesSentence.ts';
import type { Fact } from '../facts/types.ts';
import { isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { countWords } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { countOccurrences } from './countOccurrences.ts';
import { describeTopic } from './describeTopic.ts';
import { calculateOverlap, getFactKeywords } from './keywords.ts';
import { findMissingTopic, namesTopic } from './missingTopic.ts';
import { rankFacts, scoreInLesson } from './rankFacts.ts';
import { isTrivia } from './scoreFact.ts';

const TAKEAWAY_COUNT = 3;
const EXAMPLE_COUNT = 2;
/** At most this many facts are parsed, which bounds the work for an outline. */
const SHORTLIST_LENGTH = 12;
const WELL_WORDED_COUNT = 5;
const MIN_TAKEAWAY_WORD_COUNT = 7;
const MAX_TAKEAWAY_WORD_COUNT = 34;
const MIN_EXAMPLE_WORD_COUNT = 8;
const MAX_EXAMPLE_WORD_COUNT = 50;
const FLAW_SCORE = -2;
const CENTRALITY_SCORE = 1.5;
const ON_TOPIC_SCORE = 1;
const DEFINITION_SCORE = 0.75;
const MISSING_TOPIC_SCORE = -0.75;
const SAME_KIND_SCORE = -0.5;
const SAME_SECTION_SCORE = -1;
const SHARED_WORDS_SCORE = -4;
const CONTINUATION = /\b(?:also|among other things|as well|so on)\b|\. And /;
const NUMBER = /\d[\d.,/]*/g;
const MAX_NUMBER_COUNT = 3;
const ASIDE = /^(?:Remember|Note)\b|^["“\d]|[=§]|\b(?:[Ww]e|[Oo]ur|I)\b|^(?:It|There)\b/;
/** A worked example is preferred to a passing "such as". */
const EXAMPLE_CUES = [/\b(?:for instance|examples?)\b/i, /\bsuch as\b|\be\.g\./];

const BARE_EXAMPLE = /^(?:For [^,]+, )?examples?:/i;

interface Candidate {
  fact: Fact;
  score: number;
}

export function selectHighlights(facts: Fact[]): { takeaways: Fact[]; examples: Fact[] } {
  const takeaways = selectTakeaways(facts);
  return { takeaways, examples: selectExamples(difference(facts, takeaways)) };
}

/** Selects the facts that are central to the lesson and stand alone, from different sections where possible. */
function selectTakeaways(facts: Fact[]): Fact[] {
  const candidates = addWordingScores(listCandidates(facts));
  const takeaways: Fact[] = [];
  while (takeaways.length < TAKEAWAY_COUNT) {
    const remaining = candidates.filter(({ fact }) => !takeaways.includes(fact));
    const best = maxBy(
      remaining,
      ({ fact, score }) => score + sumBy(takeaways, (other) => scoreSimilarity(fact, other)),
    );
    if (!best) break;
    takeaways.push(best.fact);
  }
  return facts.filter((fact) => takeaways.includes(fact));
}

/** A fact is central when its words recur throughout the lesson. */
function listCandidates(facts: Fact[]): Candidate[] {
  const uniqueFacts = uniqBy(facts, (fact) => fact.text);
  const factCounts = countOccurrences(uniqueFacts.flatMap((fact) => [...getFactKeywords(fact)]));
  const scores = scoreInLesson(facts);
  const candidates = uniqueFacts.map((fact) => {
    const centrality =
      meanBy([...getFactKeywords(fact)], (keyword) => Math.log(factCounts.get(keyword) ?? 1)) || 0;
    return {
      fact,
      score:
        (scores.get(fact) ?? 0) + CENTRALITY_SCORE * Math.min(centrality, 1) + FLAW_SCORE * countFlaws(fact),
    };
  });
  return orderBy(candidates, ['score'], ['desc']).slice(0, SHORTLIST_LENGTH);
}

/** Parses `candidates` in order, and stops once enough of them are well worded. */
function addWordingScores(candidates: Candidate[]): Candidate[] {
  const scoredCandidates: Candidate[] = [];
  let wellWordedCount = 0;
  for (const { fact, score } of candidates) {
    if (wellWordedCount === WELL_WORDED_COUNT) break;
    const wordingScore = scoreWording(fact);
    scoredCandidates.push({ fact, score: score + wordingScore });
    if (wordingScore >= 0) wellWordedCount++;
  }
  return scoredCandidates;
}

function countFlaws(fact: Fact): number {
  const wordCount = countWords(fact.text);
  const flaws = [
    wordCount < MIN_TAKEAWAY_WORD_COUNT,
    wordCount > MAX_TAKEAWAY_WORD_COUNT,
    fact.kind === 'example' || fact.kind === 'tableRow',
    hasColonChain(fact.text),
    ASIDE.test(fact.text) || isTrivia(fact),
    (fact.text.match(NUMBER)?.length ?? 0) > MAX_NUMBER_COUNT,
    CONTINUATION.test(fact.text),
    fact.kind === 'list' && (fact.leadIn.endsWith('?') || fact.items.length === 1),
  ];
  return flaws.filter(Boolean).length;
}

function scoreWording(fact: Fact): number {
  if (fact.kind === 'keyedQuestion') return 0;
  const isDefinition = askAboutFact(fact)[0]?.technique === 'definition';
  const isMissingTopic = findMissingTopic(fact.text, fact) !== undefined;
  const sentences = splitSentences(fact.text);
  const flaws = [
    fact.kind !== 'definition' && !sentences.every(isSentence),
    // A label that defines nothing is a note, which scoreFact overrates.
    fact.kind === 'definition' && !isDefinition && !QUANTITY.test(fact.text),
    sentences.length > 1,
    !isDefinition && findBareDefiniteSubject(fact.text) !== undefined,
    isMissingTopic && fact.text.includes(': '),
  ];
  return (
    FLAW_SCORE * flaws.filter(Boolean).length +
    (isDefinition ? DEFINITION_SCORE : 0) +
    (isMissingTopic ? MISSING_TOPIC_SCORE : 0) +
    // A list names its heading by construction.
    (fact.kind !== 'list' && namesOwnTopic(fact) ? ON_TOPIC_SCORE : 0)
  );
}

function namesOwnTopic({ text, headingPath }: Fact): boolean {
  const topic = describeTopic(headingPath);
  return topic !== undefined && namesTopic(text, topic);
}

function scoreSimilarity(fact: Fact, other: Fact): number {
  const [keywords, otherKeywords] = [getFactKeywords(fact), getFactKeywords(other)];
  return (
    (fact.kind === other.kind ? SAME_KIND_SCORE : 0) +
    (fact.headingPath.at(-1) === other.headingPath.at(-1) ? SAME_SECTION_SCORE : 0) +
    SHARED_WORDS_SCORE *
      Math.max(calculateOverlap(keywords, otherKeywords), calculateOverlap(otherKeywords, keywords))
  );
}

/** Selects facts in which the source itself gives an example. Many lessons have none. */
function selectExamples(facts: Fact[]): Fact[] {
  const candidates = EXAMPLE_CUES.flatMap((cue) => rankFacts(facts.filter(({ text }) => cue.test(text))));
  const examples: Fact[] = [];
  for (const fact of uniqBy(candidates, ({ text }) => text)) {
    if (examples.length < EXAMPLE_COUNT && isPresentableExample(fact)) examples.push(fact);
  }
  return examples;
}

function isPresentableExample(fact: Fact): boolean {
  const wordCount = countWords(fact.text);
  if (wordCount < MIN_EXAMPLE_WORD_COUNT || wordCount > MAX_EXAMPLE_WORD_COUNT) return false;
  if (hasColonChain(fact.text) || BARE_EXAMPLE.test(fact.text)) return false;
  return !fact.text.includes(': ') || findMissingTopic(fact.text, fact) === undefined;
}

function hasColonChain(text: string): boolean {
  return text.split(': ').length > 2;
}
