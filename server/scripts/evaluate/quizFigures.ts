import { countBy, meanBy, orderBy, range } from 'es-toolkit';
import { shuffleOptions } from '../../src/content/shuffleOptions.ts';
import type { DraftQuestion } from '../../src/content/types.ts';
import { OPTION_COUNT } from '../../src/content/validation/validateLessonContent.ts';

/** Only the built-in generator's questions have a technique. */
type EvaluatedQuestion = DraftQuestion & { technique?: string };

/** With one shuffle a question, chance would dominate the figure for a short document. */
const SHUFFLE_COUNT = 100;
const FIRST_NUMBER = /^[$€£]?(\d[\d,.]*)/;

/** Returns one line for each figure: what a learner who knows nothing scores by a fixed strategy, and the techniques. */
export function measureQuizFigures(questions: EvaluatedQuestion[]): string[] {
  const correctIndexes = questions.flatMap((question) =>
    range(SHUFFLE_COUNT).map(() => shuffleOptions(question).correctIndex),
  );
  const indexScores = range(OPTION_COUNT).map((index) =>
    formatMean(correctIndexes, (correctIndex) => Number(correctIndex === index)),
  );
  const numericRanks = questions.flatMap((question) => findNumericRank(question) ?? []);
  const rankScores = range(OPTION_COUNT).map((rank) =>
    formatMean(numericRanks, (numericRank) => Number(numericRank === rank)),
  );
  return [
    `Quiz questions: ${questions.length}`,
    `Always the longest option scores: ${formatMean(questions, (question) => scoreLengthStrategy(question, Math.max))}`,
    `Always the shortest option scores: ${formatMean(questions, (question) => scoreLengthStrategy(question, Math.min))}`,
    `Always index 0, 1, 2 or 3 scores: ${indexScores.join(', ')}`,
    `Always the lowest, second, third or highest number scores: ${rankScores.join(', ')}`,
    `Questions by technique: ${formatTechniqueCounts(questions)}`,
  ];
}

/** A learner picks at random among the options that tie for the length. */
function scoreLengthStrategy(
  { correctOption, distractors }: DraftQuestion,
  pickLength: (...lengths: number[]) => number,
): number {
  const lengths = [correctOption, ...distractors].map(({ length }) => length);
  const pickedLength = pickLength(...lengths);
  return correctOption.length === pickedLength
    ? 1 / lengths.filter((length) => length === pickedLength).length
    : 0;
}

/** Returns how many distractors are lower than the answer, or undefined unless every option is a number. */
function findNumericRank({ correctOption, distractors }: DraftQuestion): number | undefined {
  const [answer, values] = [parseFirstNumber(correctOption), distractors.map(parseFirstNumber)];
  return [answer, ...values].some(Number.isNaN) ? undefined : values.filter((value) => value < answer).length;
}

function parseFirstNumber(option: string): number {
  return Number(FIRST_NUMBER.exec(option)?.[1]?.replaceAll(',', ''));
}

function formatMean<Item>(items: Item[], getScore: (item: Item) => number): string {
  return items.length === 0 ? 'n/a' : `${(100 * meanBy(items, getScore)).toFixed(1)}%`;
}

function formatTechniqueCounts(questions: EvaluatedQuestion[]): string {
  const counts = Object.entries(countBy(questions, ({ technique = 'model' }) => technique));
  return orderBy(counts, [([, count]) => count], ['desc'])
    .map(([technique, count]) => `${technique} ${count}`)
    .join(', ');
}
