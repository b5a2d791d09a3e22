import type { ExtractedDocument } from '../../../extraction/types.ts';
import type { CourseOutline } from '../../types.ts';

export const SHORT_NOTES = [
  'A stall is a sudden loss of lift.',
  'Ice on the wing increases drag.',
  'A pilot must report an accident within 10 days.',
  'Warm air reduces the power of the engine.',
  'The rudder controls the yaw of the aircraft.',
];

export function createLessonRequests({ blocks }: ExtractedDocument, { title, lessons }: CourseOutline) {
  return lessons.map((lesson, lessonIndex) => ({
    blocks,
    courseTitle: title,
    lesson,
    lessonIndex,
    lessonCount: lessons.length,
    examName: null,
  }));
}
