import type { QuizQuestion, ReviewCard } from '@/data/types';

import { applyLapse, createSchedule } from './scheduling';

export const QUIZ_QUESTION_COUNT = 4;

export interface Answer {
  question: QuizQuestion;
  optionIndex: number;
}

/** The study store sets updatedAt when it saves the card. */
export type CardDraft = Omit<ReviewCard, 'updatedAt'>;

export interface MissedConcept {
  conceptName: string;
  card: CardDraft;
  /** False when the concept already had a card, which now starts over. */
  isNewCard: boolean;
}

export function isCorrect({ question, optionIndex }: Answer): boolean {
  return optionIndex === question.correctIndex;
}

export function calculateScore(answers: Answer[]): number {
  return answers.filter(isCorrect).length;
}

export function getCorrectOption({ options, correctIndex }: QuizQuestion): string {
  return options[correctIndex] ?? '';
}

/** A card's back holds the correct option on its first line and the explanation below it. */
export function parseCardBack(back: string): { correctOption: string; explanation: string } {
  const [correctOption = '', ...explanationLines] = back.split('\n');
  return { correctOption, explanation: explanationLines.join('\n') };
}

/** A concept has one card. Missing the concept of a removed card creates the card anew. */
export function createMissedConcept(
  question: QuizQuestion,
  existingCard: ReviewCard | undefined,
  now: Date,
): MissedConcept {
  const isNewCard = existingCard === undefined || existingCard.deletedAt !== null;
  const card = {
    conceptId: question.conceptId,
    lessonId: question.lessonId,
    front: question.prompt,
    back: `${getCorrectOption(question)}\n${question.explanation}`,
    deletedAt: null,
    ...(isNewCard ? createSchedule(now) : applyLapse(existingCard, now)),
  };
  return { conceptName: question.conceptName, card, isNewCard };
}
