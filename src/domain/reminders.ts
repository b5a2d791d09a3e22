import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import type { ReviewCard } from '@/data/types';
import type { LocalNotification } from '@/dependencies/Notifications';
import { formatCount } from '@/utils/format';

import { calculatePlan, hasDailyTarget, type PlanInput, type StudyPlan } from './plan';
import { countDueCards } from './reviewCards';

/** Each day has its own text, so reminders cannot repeat. iOS keeps at most 64 scheduled notifications. */
const REMINDER_DAY_COUNT = 21;

export interface ReminderInput extends PlanInput {
  notifyTime: string;
  cards: ReviewCard[];
}

/** The API's notifyTime: HH:mm in the phone's time zone. */
export function toNotifyTime(date: Date): string {
  return format(date, 'HH:mm');
}

export function getReminderDate(notifyTime: string, day: Date): Date {
  const [hours, minutes] = notifyTime.split(':').map(Number);
  return set(startOfDay(day), { hours, minutes });
}

function formatTitle({ exam, examName }: StudyPlan): string {
  return exam && exam.daysUntilExam > 0
    ? `${formatCount(exam.daysUntilExam, 'day')} until ${examName ?? 'your exam'}`
    : 'Time to study';
}

/** Undefined on exam day and on a day with nothing to do. */
function createReminder(input: ReminderInput, date: Date): LocalNotification | undefined {
  const plan = calculatePlan(input, date);
  const lessonCount = hasDailyTarget(plan) ? plan.dailyTarget - plan.completedTodayCount : 0;
  const dueCount = countDueCards(input.cards, date);
  const tasks = [
    lessonCount > 0 && formatCount(lessonCount, 'lesson'),
    dueCount > 0 && formatCount(dueCount, 'review'),
  ].filter(Boolean);
  if (tasks.length === 0 || plan.exam?.daysUntilExam === 0) {
    return undefined;
  }
  return {
    id: `reminder-${date.toISOString()}`,
    title: formatTitle(plan),
    body: `${tasks.join(' and ')} to go today.`,
    date,
    route: lessonCount > 0 ? '/' : '/review',
  };
}

/** One reminder a day at notifyTime, each worded for a learner who has not studied since `now`. */
export function createReminders(input: ReminderInput, now: Date): LocalNotification[] {
  return Array.from({ length: REMINDER_DAY_COUNT }, (_day, dayOffset) => addDays(now, dayOffset))
    .map((day) => getReminderDate(input.notifyTime, day))
    .filter((date) => date > now)
    .flatMap((date) => createReminder(input, date) ?? []);
}
