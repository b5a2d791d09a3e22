import { uniqBy } from 'es-toolkit';
import { findTakeawayCitations } from '../../retrieval/citations.ts';
import { NOT_FOUND_ANSWER } from '../../retrieval/notFoundAnswer.ts';
import type { PassageIndex } from '../../retrieval/PassageIndex.ts';
import { sampleEvenly } from '../../retrieval/sampleEvenly.ts';
import type { Answer, LessonOutline } from '../../types.ts';
import { formatSeries } from '../language/words.ts';
import { formatBullets, MAX_CITATION_COUNT } from './quotePassage.ts';

const MAX_LISTED_LESSON_COUNT = 8;

/** `name` is the subject of the first sentence, such as "Lesson 2". */
export function summarizeLesson(index: PassageIndex, lesson: LessonOutline, name: string): Answer {
  const topics = lesson.topics.length > 0 ? ` It covers ${formatSeries(lesson.topics)}.` : '';
  const takeaways = lesson.takeaways.slice(0, MAX_CITATION_COUNT);
  return appendKeyPoints(`${name} is about “${lesson.title}”.${topics}`, index, [{ ...lesson, takeaways }]);
}

export function summarizeCourse(index: PassageIndex, lessons: LessonOutline[]): Answer {
  const [firstLesson] = lessons;
  if (!firstLesson) return NOT_FOUND_ANSWER;
  if (lessons.length === 1) return summarizeLesson(index, firstLesson, 'This document');

  const titles = sampleEvenly(lessons, MAX_LISTED_LESSON_COUNT).map((lesson) => lesson.title);
  const leadIn = `This course has ${lessons.length} lessons${titles.length < lessons.length ? ', including' : ''}:`;
  const citedLessons = sampleEvenly(lessons, MAX_CITATION_COUNT).map((lesson) => ({
    ...lesson,
    takeaways: lesson.takeaways.slice(0, 1),
  }));
  return appendKeyPoints(`${leadIn}\n${formatBullets(titles)}`, index, citedLessons);
}

export function describeMissingLesson(lessonNumber: number, lessonCount: number): Answer {
  return {
    text: `There is no lesson ${lessonNumber}. This course ends with lesson ${lessonCount}.`,
    citations: [],
  };
}

function appendKeyPoints(introduction: string, index: PassageIndex, lessons: LessonOutline[]): Answer {
  const takeaways = lessons.flatMap((lesson) => lesson.takeaways);
  const citations = lessons.flatMap((lesson) => findTakeawayCitations(index, lesson));
  return {
    text: takeaways.length > 0 ? `${introduction}\n\nKey points:\n${formatBullets(takeaways)}` : introduction,
    citations: uniqBy(citations, (citation) => citation.quote),
  };
}
