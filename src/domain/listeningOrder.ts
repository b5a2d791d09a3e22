import type { CourseSummary, PlaybackState } from '@/data/types';

import { listCourseLessons, type CourseLesson } from './courseLessons';
import { getCompletionTimes, selectResumeLesson } from './lessonProgress';
import { compareByUpdatedAt } from './syncRules';

export function listReadyLessons(courses: CourseSummary[]): CourseLesson[] {
  return listCourseLessons(courses).filter(({ lesson }) => lesson.state === 'ready');
}

/** The `lessons` that have a playback state, the most recently played first. */
export function listPlayedLessons(lessons: CourseLesson[], playbackStates: PlaybackState[]): CourseLesson[] {
  const lessonsById = new Map(lessons.map((entry) => [entry.lesson.id, entry]));
  return [...playbackStates]
    .sort(compareByUpdatedAt)
    .reverse()
    .flatMap(({ lessonId }) => lessonsById.get(lessonId) ?? []);
}

/** The most recently played course comes first, and each course starts with the lesson that its Resume plays. */
export function listUnfinishedLessons(
  lessons: CourseLesson[],
  playbackStates: PlaybackState[],
): CourseLesson[] {
  const completionTimes = getCompletionTimes(playbackStates);
  const unfinishedLessons = lessons.filter(({ lesson }) => !completionTimes.has(lesson.id));
  const courseIds = new Set(
    [...listPlayedLessons(lessons, playbackStates), ...lessons].map(({ course }) => course.id),
  );

  return [...courseIds].flatMap((courseId) => {
    const entries = unfinishedLessons.filter(({ course }) => course.id === courseId);
    const courseLessons = entries.map(({ lesson }) => lesson);
    const resumeLesson = selectResumeLesson(courseLessons, playbackStates);
    const resumeIndex = entries.findIndex(({ lesson }) => lesson === resumeLesson);
    return [...entries.slice(resumeIndex), ...entries.slice(0, resumeIndex)];
  });
}

export function getSavedPosition(playbackStates: PlaybackState[], lessonId: string): number {
  return playbackStates.find((state) => state.lessonId === lessonId)?.positionSec ?? 0;
}

/** The lesson that was played last if it was left partway, and otherwise the next unfinished one. */
export function selectContinueLesson(
  courses: CourseSummary[],
  playbackStates: PlaybackState[],
): CourseLesson | undefined {
  const lessons = listReadyLessons(courses);
  const [latest] = listPlayedLessons(lessons, playbackStates);
  if (latest && getSavedPosition(playbackStates, latest.lesson.id) > 0) {
    return latest;
  }
  return listUnfinishedLessons(lessons, playbackStates)[0];
}
