import type { LessonRow } from '../../db/schema/courses.ts';
import { isLessonInProgress } from '../lessons/queries.ts';
import type { CourseStatus } from './schemas.ts';

/** The status is derived and not stored, so it cannot disagree with the lessons. */
export function getCourseStatus(lessons: Pick<LessonRow, 'state'>[]): CourseStatus {
  if (lessons.length === 0) return 'outlining';
  if (lessons.some(isLessonInProgress)) return 'generating';
  if (lessons.every(({ state }) => state === 'ready')) return 'ready';
  if (lessons.some(({ state }) => state === 'ready')) return 'partial';
  if (lessons.some(({ state }) => state === 'failed')) return 'failed';
  return 'outlined';
}
