import type { QuizQuestion, ReviewCard } from '@/data/types';

import { getMissCounts } from './courseProgress';
import { calculateScore, type Answer } from './quiz';

const MAX_PRACTICE_QUESTION_COUNT = 20;
/** A question has the weight 1, plus this much for each time that its concept was missed. */
const WEIGHT_PER_MISS = 3;

/** Returns a number from 0 up to 1, like Math.random. */
type RandomSource = () => number;

export interface LessonResult {
  lessonId: string;
  score: number;
  questionCount: number;
}

/** Efraimidis-Spirakis sampling: an item comes first with a probability proportional to its weight. */
function shuffleByWeight<Item>(
  items: Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() ** (1 / getWeight(item)) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({ item }) => item);
}

/** A test loads only the first lessons of this order, in which those with missed concepts tend to come first. */
export function orderPracticeLessons(
  lessonIds: string[],
  activeCards: ReviewCard[],
  random: RandomSource,
): string[] {
  const missCounts = getMissCounts(activeCards);
  return shuffleByWeight(lessonIds, (lessonId) => 1 + (missCounts.get(lessonId) ?? 0), random);
}

/** Up to 20 of `questions`, weighted toward missed concepts and then mixed. */
export function selectPracticeQuestions(
  questions: QuizQuestion[],
  activeCards: ReviewCard[],
  random: RandomSource,
): QuizQuestion[] {
  const missCounts = new Map(activeCards.map(({ conceptId, lapses }) => [conceptId, 1 + lapses]));
  const getWeight = ({ conceptId }: QuizQuestion): number =>
    1 + WEIGHT_PER_MISS * (missCounts.get(conceptId) ?? 0);
  const selectedQuestions = shuffleByWeight(questions, getWeight, random).slice(
    0,
    MAX_PRACTICE_QUESTION_COUNT,
  );
  return shuffleByWeight(selectedQuestions, () => 1, random);
}

/** The lesson with the lowest share of correct answers first. */
export function getResultsByLesson(answers: Answer[]): LessonResult[] {
  const lessonIds = new Set(answers.map(({ question }) => question.lessonId));
  return [...lessonIds]
    .map((lessonId) => {
      const lessonAnswers = answers.filter(({ question }) => question.lessonId === lessonId);
      return { lessonId, score: calculateScore(lessonAnswers), questionCount: lessonAnswers.length };
    })
    .sort((first, second) => first.score / first.questionCount - second.score / second.questionCount);
}
