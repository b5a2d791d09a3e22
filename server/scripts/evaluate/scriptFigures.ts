import { range } from 'es-toolkit';
import type { LessonOutline } from '../../src/content/types.ts';
import { getComparisonKey } from '../../src/extraction/prose/sentences.ts';
import { describeLesson } from './formatSamples.ts';
import { formatRate } from './formatRate.ts';
import type { EvaluatedCourse } from './types.ts';

const MIN_LESSON_MINUTES = 4;
const MAX_LESSON_MINUTES = 10;
const MIN_LISTENER_QUESTION_COUNT = 2;

const FORBIDDEN_PATTERNS = {
  URL: /:\/\/|\bwww\.\w|\w\.(?:com|org|gov|edu)\b/i,
  markup: /\*\*|`|^#|<\/?[a-z]+>|\]\(|\[\d+\]|&[a-z]+;|\\[a-z]{2}|\|/i,
  'contents line': /(?:\. ?){4}/,
};

/** Measures the outlines and scripts, and returns one line for each figure and each forbidden text. */
export function measureScriptFigures(courses: EvaluatedCourse[]): string[] {
  const scripts = courses.flatMap((course) => course.lessons).map((lesson) => lesson.content.turns);
  const forbiddenTexts = courses.flatMap(listForbiddenTexts);
  const pauseCounts = scripts.map((turns) => turns.filter((turn) => turn.pauseAfterSec > 0).length);
  const promptResults = scripts.flatMap((turns) =>
    turns.flatMap(({ role }, index) => (role === 'fact' ? [turns[index - 1]?.role === 'question'] : [])),
  );
  return [
    formatRate('Page is in a lesson or listed as skipped', courses.flatMap(checkPageCoverage)),
    formatRate(
      'Lesson is estimated at 4 to 10 minutes, or is the whole source',
      courses.flatMap(checkLengths),
    ),
    formatRate(
      'Lesson has two or more listener questions',
      pauseCounts.map((count) => count >= MIN_LISTENER_QUESTION_COUNT),
    ),
    formatRate('Teaching turn answers a question', promptResults),
    `Turns with a running header, contents line, URL or markup: ${forbiddenTexts.length} of ${scripts.flat().length}`,
    ...forbiddenTexts,
  ];
}

export function findForbiddenText(text: string, runningLines: string[]): string | undefined {
  const key = getComparisonKey(text);
  if (runningLines.some((line) => key.includes(getComparisonKey(line)))) return 'running header';
  return Object.entries(FORBIDDEN_PATTERNS).find(([, pattern]) => pattern.test(text))?.[0];
}

function listForbiddenTexts({ lessons, runningLines }: EvaluatedCourse): string[] {
  return lessons.flatMap((lesson) =>
    lesson.content.turns.flatMap(({ text }) => {
      const kind = findForbiddenText(text, runningLines);
      return kind ? [`  ${kind} in ${describeLesson(lesson)}: ${text}`] : [];
    }),
  );
}

function checkPageCoverage({ document, outline }: EvaluatedCourse): boolean[] {
  const skippedPages = new Set(outline.skippedPages.map((page) => page.pageNumber));
  return range(1, (document.pageCount ?? 0) + 1).map(
    (pageNumber) =>
      skippedPages.has(pageNumber) || outline.lessons.some((lesson) => hasPage(lesson, pageNumber)),
  );
}

function hasPage({ firstPageNumber, lastPageNumber }: LessonOutline, pageNumber: number): boolean {
  return pageNumber >= (firstPageNumber ?? Infinity) && pageNumber <= (lastPageNumber ?? 0);
}

function checkLengths({ outline: { lessons } }: EvaluatedCourse): boolean[] {
  const minMinutes = lessons.length === 1 ? 0 : MIN_LESSON_MINUTES;
  return lessons.map(({ estMinutes }) => estMinutes >= minMinutes && estMinutes <= MAX_LESSON_MINUTES);
}
