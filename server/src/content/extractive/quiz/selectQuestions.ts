import { maxBy, sortBy, sumBy } from 'es-toolkit';
import { QUIZ_QUESTION_COUNT } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import { isNamedIn, overlapsOption } from './guards/distractorGuards.ts';
import { calculateCoverage, listStems } from './text/stems.ts';
import type { Candidate, FactQuestion } from './types.ts';

type PairTest = (question: FactQuestion, other: FactQuestion) => boolean;

const SAME_STATEMENT_COVERAGE = 0.7;
const RELATED_STATEMENT_COVERAGE = 0.35;
const MAX_PROXIMITY_PENALTY = 8;
const CURRENCY_OR_GROUPING = /[$€£,]/g;

/** Penalties rather than exclusions, so that the shortest notes still give a whole quiz. Each applies in both directions. */
const PAIR_PENALTIES: [test: PairTest, penalty: number][] = [
  [givesAwayAnswer, 55],
  [(question, other) => overlapsOption(question.correctOption, other.correctOption), 20],
  [repeatsStatement, 15],
  [(question, other) => question.distractors.includes(other.correctOption), 8],
  [(question, other) => question.fact === other.fact, 7],
  [(question, other) => question.technique === other.technique, 3],
  [(question, other) => hasLowestAnswer(question) && hasLowestAnswer(other), 3],
];

/** Picks the best four candidates that go together, and returns them in the order that the lesson teaches them. */
export function selectQuestions(candidates: Candidate[], lessonFacts: Fact[]): FactQuestion[] {
  const selected: FactQuestion[] = [];
  let remaining = candidates;
  while (selected.length < QUIZ_QUESTION_COUNT) {
    const best = maxBy(remaining, ({ score }) => score);
    if (!best) break;
    selected.push(best.question);
    remaining = remaining
      .filter((candidate) => candidate !== best)
      .map(({ question, score }) => ({
        question,
        score: score - calculatePenalty(question, best.question, lessonFacts),
      }));
  }
  // Of two questions on one fact, the one that shows less of it comes first.
  return sortBy(selected, [({ fact }) => lessonFacts.indexOf(fact), ({ explanation }) => explanation.length]);
}

function calculatePenalty(question: FactQuestion, other: FactQuestion, lessonFacts: Fact[]): number {
  const distance = Math.abs(lessonFacts.indexOf(question.fact) - lessonFacts.indexOf(other.fact));
  const evenDistance = lessonFacts.length / QUIZ_QUESTION_COUNT;
  const proximityPenalty = MAX_PROXIMITY_PENALTY * Math.max(0, 1 - distance / evenDistance);
  const pairPenalty = sumBy(
    PAIR_PENALTIES,
    ([test, penalty]) => penalty * (Number(test(question, other)) + Number(test(other, question))),
  );
  return proximityPenalty + pairPenalty;
}

/** True when `question` shows the answer to `other` among words of the prompt of `other`. */
function givesAwayAnswer(question: FactQuestion, other: FactQuestion): boolean {
  if (question.explanation.includes(other.explanation)) return true;
  const coverage = calculateCoverage(listStems(other.prompt), listStems(question.explanation));
  const namesAnswer = other.correctOption.split(' / ').some((part) => isNamedIn(question.explanation, part));
  return coverage >= RELATED_STATEMENT_COVERAGE && namesAnswer;
}

function repeatsStatement(question: FactQuestion, other: FactQuestion): boolean {
  const coverage = calculateCoverage(listStems(question.explanation), listStems(other.explanation));
  return question.fact !== other.fact && coverage >= SAME_STATEMENT_COVERAGE;
}

/** Small amounts have few lower values, so without a penalty the lowest option could win a whole quiz. */
function hasLowestAnswer({ correctOption, distractors }: FactQuestion): boolean {
  return distractors.every((distractor) => parseAmount(distractor) > parseAmount(correctOption));
}

/** Returns NaN for an option that does not start with an amount. */
function parseAmount(option: string): number {
  return parseFloat(option.replace(CURRENCY_OR_GROUPING, ''));
}
