import type { CourseSummary, LessonSummary, User } from '@/data/types';

export interface JobRequest {
  lessonIds: string[];
  confirmedCredits: number;
}

export function getOutlinedLessons(course: CourseSummary): LessonSummary[] {
  return course.lessons.filter(({ state }) => state === 'outlined');
}

/** The first lesson has its own button, so "Generate rest of course" needs a later one. */
export function hasLaterOutlinedLessons(course: CourseSummary): boolean {
  return getOutlinedLessons(course).some(({ index }) => index > 0);
}

export function findFreeLesson(course: CourseSummary, user: User): LessonSummary | undefined {
  return user.freeLessonUsed ? undefined : getOutlinedLessons(course).find(({ index }) => index === 0);
}

/** The server refuses the free lesson inside a paid job, so it goes first in a job of its own. */
export function splitJobRequest(request: JobRequest, freeLessonId: string | undefined): JobRequest[] {
  const freeRequest = {
    lessonIds: request.lessonIds.filter((id) => id === freeLessonId),
    confirmedCredits: 0,
  };
  const paidRequest = { ...request, lessonIds: request.lessonIds.filter((id) => id !== freeLessonId) };
  return [freeRequest, paidRequest].filter(({ lessonIds }) => lessonIds.length > 0);
}

/** Uses the real duration of a lesson that has audio, and the estimate of any other. */
export function sumLessonMinutes(lessons: LessonSummary[]): number {
  let totalMinutes = 0;
  for (const { durationSec, estMinutes } of lessons) {
    totalMinutes += durationSec === null ? estMinutes : durationSec / 60;
  }
  return totalMinutes;
}
