import type { Course, CourseSummary } from './types';

/** The course list is persisted, and it fits AsyncStorage only without the outline's text. */
export function toCourseSummary({ pageCount, skippedPages, lessons, ...course }: Course): CourseSummary {
  return {
    ...course,
    lessons: lessons.map(
      ({ topics, examples, takeaways, firstPageNumber, lastPageNumber, isFree, jobId, ...summary }) =>
        summary,
    ),
  };
}

/** The course as far as the list knows it, with every other field empty. */
export function fromCourseSummary(summary: CourseSummary): Course {
  return {
    ...summary,
    pageCount: null,
    skippedPages: [],
    lessons: summary.lessons.map((lesson) => ({
      ...lesson,
      topics: [],
      examples: [],
      takeaways: [],
      firstPageNumber: null,
      lastPageNumber: null,
      isFree: false,
      jobId: null,
    })),
  };
}
