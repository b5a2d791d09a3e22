import type { CourseOutline, LessonContent, LessonRequest } from '../../src/content/types.ts';
import type { ExtractedDocument } from '../../src/extraction/types.ts';

export interface EvaluatedLesson {
  fileName: string;
  request: LessonRequest;
  content: LessonContent;
}

export interface EvaluatedCourse {
  fileName: string;
  document: ExtractedDocument;
  outline: CourseOutline;
  lessons: EvaluatedLesson[];
  /** The lines that a PDF repeats at the top or bottom of its pages. */
  runningLines: string[];
}
