import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { LessonSummary, User } from '@/data/types';

import { sumLessonMinutes } from './generation';
import type { CompletionTimes } from './lessonProgress';

const TARGET_WITHOUT_EXAM_DATE = 1;
const FINAL_REVIEW_DAY_COUNT = 3;

export interface PlanInput extends Pick<User, 'examName' | 'examDate'> {
  /** Every lesson of every course, generated or not. */
  lessons: LessonSummary[];
  completionTimes: CompletionTimes;
}

export interface Exam {
  date: Date;
  /** In local calendar days: 0 on exam day and negative after it. */
  daysUntilExam: number;
}

export interface StudyPlan {
  examName: string | null;
  /** Null without an exam date. */
  exam: Exam | null;
  lessonCount: number;
  unfinishedLessonCount: number;
  completedTodayCount: number;
  dailyTarget: number;
  /** The listening time of dailyTarget unfinished lessons of average length. */
  dailyMinutes: number;
}

interface PlanDay {
  date: Date;
  target: number;
}

function calculateDailyTarget(remainingLessonCount: number, daysUntilExam: number): number {
  return Math.ceil(remainingLessonCount / Math.max(1, daysUntilExam));
}

function calculateAverageMinutes(lessons: LessonSummary[]): number {
  return sumLessonMinutes(lessons) / Math.max(1, lessons.length);
}

/** parseISO reads a date without a time as local midnight, whereas `new Date` reads it as UTC. */
function parseExam(examDate: string, now: Date): Exam {
  const date = parseISO(examDate);
  return { date, daysUntilExam: differenceInCalendarDays(date, now) };
}

export function calculatePlan(
  { examName, examDate, lessons, completionTimes }: PlanInput,
  now: Date,
): StudyPlan {
  const exam = examDate === null ? null : parseExam(examDate, now);
  const startOfToday = startOfDay(now);
  const unfinishedLessons = lessons.filter(({ id }) => !completionTimes.has(id));
  const completedTodayCount = lessons
    .flatMap(({ id }) => completionTimes.get(id) ?? [])
    .filter((completedAt) => new Date(completedAt) >= startOfToday).length;

  // Lessons completed today still count, or the target would shrink during the day.
  const remainingLessonCount = unfinishedLessons.length + completedTodayCount;
  const dailyTarget = exam
    ? calculateDailyTarget(remainingLessonCount, exam.daysUntilExam)
    : TARGET_WITHOUT_EXAM_DATE;

  return {
    examName,
    exam,
    lessonCount: lessons.length,
    unfinishedLessonCount: unfinishedLessons.length,
    completedTodayCount,
    dailyTarget,
    dailyMinutes: dailyTarget * calculateAverageMinutes(unfinishedLessons),
  };
}

/** The targets of up to `maxDayCount` days between today and the exam, assuming that each day's target is met. */
export function projectNextDays(plan: StudyPlan, maxDayCount: number, now: Date): PlanDay[] {
  const { exam, dailyTarget, completedTodayCount, unfinishedLessonCount } = plan;
  const dayCount = exam ? Math.min(maxDayCount, exam.daysUntilExam - 1) : maxDayCount;
  let remainingLessonCount = unfinishedLessonCount - Math.max(0, dailyTarget - completedTodayCount);

  const days: PlanDay[] = [];
  for (let dayOffset = 1; dayOffset <= dayCount; dayOffset += 1) {
    const target = exam
      ? calculateDailyTarget(remainingLessonCount, exam.daysUntilExam - dayOffset)
      : Math.min(remainingLessonCount, TARGET_WITHOUT_EXAM_DATE);
    days.push({ date: addDays(now, dayOffset), target });
    remainingLessonCount -= target;
  }
  return days;
}

export function isExamPast({ exam }: StudyPlan): boolean {
  return exam !== null && exam.daysUntilExam < 0;
}

/** The target is shown while there are lessons to finish and days to finish them in. */
export function hasDailyTarget({ exam, unfinishedLessonCount }: StudyPlan): boolean {
  return unfinishedLessonCount > 0 && (exam === null || exam.daysUntilExam > 0);
}

/** The last three days before the exam, and exam day itself. */
export function isFinalReviewPeriod({ daysUntilExam }: Exam): boolean {
  return daysUntilExam >= 0 && daysUntilExam <= FINAL_REVIEW_DAY_COUNT;
}
