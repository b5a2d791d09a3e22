import type { Exam, StudyPlan } from '@/domain/plan';
import { formatCount, formatMinutes, joinDetails } from '@/utils/format';

export function formatDailyTarget({ dailyTarget }: StudyPlan): string {
  return `${formatCount(dailyTarget, 'lesson')} a day`;
}

export function formatCountdown({ daysUntilExam }: Exam): string {
  if (daysUntilExam < 0) {
    return 'Exam date passed';
  }
  return daysUntilExam === 0 ? 'Exam day' : `${formatCount(daysUntilExam, 'day')} to go`;
}

/** "12 unfinished lessons ÷ 4 days · about 21 min". */
export function formatTargetFormula(plan: StudyPlan): string {
  const { exam, unfinishedLessonCount, completedTodayCount, dailyMinutes } = plan;
  const lessons = formatCount(unfinishedLessonCount, 'unfinished lesson');
  const duration = `about ${formatMinutes(dailyMinutes)}`;
  if (exam === null) {
    return joinDetails([lessons, `${duration} a day`]);
  }
  const dividend =
    completedTodayCount === 0
      ? lessons
      : `(${unfinishedLessonCount} left + ${completedTodayCount} done today)`;
  return joinDetails([`${dividend} ÷ ${formatCount(exam.daysUntilExam, 'day')}`, duration]);
}

/** What replaces the target on a plan for which `hasDailyTarget` is false. */
export function describePlanWithoutTarget({ exam, lessonCount }: StudyPlan): {
  title: string;
  message: string;
} {
  if (exam && exam.daysUntilExam < 0) {
    return {
      title: formatCountdown(exam),
      message: 'Change the date or clear it to get a new daily target.',
    };
  }
  if (exam?.daysUntilExam === 0) {
    return { title: formatCountdown(exam), message: 'Good luck. A light review is enough today.' };
  }
  if (lessonCount === 0) {
    return { title: 'No lessons yet', message: 'Create a course to get your daily target.' };
  }
  return { title: 'All lessons finished', message: 'No lessons left. Reviews keep them fresh.' };
}
