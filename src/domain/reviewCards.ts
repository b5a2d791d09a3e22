import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import type { ReviewCard } from '@/data/types';

import { compareByUpdatedAt } from './syncRules';

const FORECAST_DAY_COUNT = 7;

interface ForecastDay {
  date: Date;
  dueCount: number;
}

function compareByDueAt(first: ReviewCard, second: ReviewCard): number {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt);
}

function isDue(card: ReviewCard, time: Date): boolean {
  return Date.parse(card.dueAt) <= time.getTime();
}

/** A removed card stays in the store with a deletedAt, so that the removal syncs. */
export function selectActiveCards(cards: ReviewCard[]): ReviewCard[] {
  return cards.filter(({ deletedAt }) => deletedAt === null);
}

/** The longest overdue first. */
export function selectDueCards(cards: ReviewCard[], now: Date): ReviewCard[] {
  return selectActiveCards(cards)
    .filter((card) => isDue(card, now))
    .sort(compareByDueAt);
}

export function countDueCards(cards: ReviewCard[], now: Date): number {
  return selectActiveCards(cards).filter((card) => isDue(card, now)).length;
}

/** Every active card, ordered by most lapses, then lowest ease, then shortest interval. */
export function selectWeakestCards(cards: ReviewCard[]): ReviewCard[] {
  return selectActiveCards(cards).sort(
    (first, second) =>
      second.lapses - first.lapses || first.ease - second.ease || first.intervalDays - second.intervalDays,
  );
}

/** The least recently reviewed first, so an interrupted final review continues with the cards that it skipped. */
export function selectCardsDueAfter(cards: ReviewCard[], date: Date): ReviewCard[] {
  const endOfDate = endOfDay(date);
  return selectActiveCards(cards)
    .filter((card) => !isDue(card, endOfDate))
    .sort(compareByUpdatedAt);
}

export function getNextDueDate(cards: ReviewCard[]): Date | undefined {
  const [nextCard] = selectActiveCards(cards).sort(compareByDueAt);
  return nextCard && new Date(nextCard.dueAt);
}

/** The reviews that fall due on each of seven days from today. Overdue cards count for today. */
export function forecastReviews(cards: ReviewCard[], now: Date): ForecastDay[] {
  const forecast: ForecastDay[] = [];
  let earlierDueCount = 0;
  for (let dayIndex = 0; dayIndex < FORECAST_DAY_COUNT; dayIndex += 1) {
    const date = addDays(now, dayIndex);
    const cumulativeDueCount = countDueCards(cards, endOfDay(date));
    forecast.push({ date, dueCount: cumulativeDueCount - earlierDueCount });
    earlierDueCount = cumulativeDueCount;
  }
  return forecast;
}
