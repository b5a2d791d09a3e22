import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { ReviewCard } from '@/data/types';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;

export type Grade = (typeof GRADES)[number];
type Schedule = Pick<ReviewCard, 'ease' | 'intervalDays' | 'dueAt' | 'reps' | 'lapses'>;

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: 0, good: 0, easy: 0.15 };
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const INITIAL_INTERVAL_DAYS = 1;
/** A final review can grade a card any number of times, and dueAt must remain a valid date. */
const MAX_INTERVAL_DAYS = 3650;
const DUE_HOUR = 4;

/** 50 * 2.2 is 110.00000000000001, which would round up to 111. */
function removeFloatingPointError(value: number): number {
  return Number(value.toFixed(6));
}

/** Counts local calendar days, so a 23-hour or 25-hour day does not move DUE_HOUR. */
function calculateDueAt(intervalDays: number, now: Date): string {
  return setHours(addDays(startOfDay(now), intervalDays), DUE_HOUR).toISOString();
}

export function calculateIntervalDays({ intervalDays, ease }: Schedule, grade: Grade): number {
  if (grade === 'again') {
    return INITIAL_INTERVAL_DAYS;
  }
  const multipliers = { hard: HARD_MULTIPLIER, good: ease, easy: ease * EASY_MULTIPLIER };
  return Math.min(Math.ceil(removeFloatingPointError(intervalDays * multipliers[grade])), MAX_INTERVAL_DAYS);
}

export function createSchedule(now: Date): Schedule {
  return {
    ease: INITIAL_EASE,
    intervalDays: INITIAL_INTERVAL_DAYS,
    dueAt: calculateDueAt(INITIAL_INTERVAL_DAYS, now),
    reps: 0,
    lapses: 0,
  };
}

/** The schedule after the concept is missed again: it starts over and keeps its ease. */
export function applyLapse({ ease, lapses }: Schedule, now: Date): Schedule {
  return { ...createSchedule(now), ease, lapses: lapses + 1 };
}

/** SM-2. The interval uses the ease from before the grade. */
export function applyGrade(schedule: Schedule, grade: Grade, now: Date): Schedule {
  const ease = Math.max(MIN_EASE, removeFloatingPointError(schedule.ease + EASE_CHANGES[grade]));
  if (grade === 'again') {
    return { ...applyLapse(schedule, now), ease };
  }
  const intervalDays = calculateIntervalDays(schedule, grade);
  return {
    ease,
    intervalDays,
    dueAt: calculateDueAt(intervalDays, now),
    reps: schedule.reps + 1,
    lapses: schedule.lapses,
  };
}
