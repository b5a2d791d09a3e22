import { round, uniq } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { chooseCourseTitle } from '../partition/chooseCourseTitle.ts';
import { partitionDocument } from '../partition/partitionDocument.ts';
import { shortenTitle } from '../partition/titleText.ts';
import type { LessonPartition } from '../partition/types.ts';
import type { CourseOutline, LessonOutline, OutlineRequest } from '../types.ts';
import { extractFacts } from './facts/extractFacts.ts';
import { selectLessonFacts } from './facts/selectLessonFacts.ts';
import type { Fact } from './facts/types.ts';
import { countWords } from './language/words.ts';
import { canCreateQuiz } from './quiz/canCreateQuiz.ts';
import { writeScript } from './script/writeScript.ts';

const MIN_DURATION_SEC = 4 * 60;
/** This many words of facts always last MIN_DURATION_SEC, so their script need not be timed. */
const SUFFICIENT_WORD_COUNT = 650;
/** The average length of the question that precedes a fact. */
const QUESTION_WORD_COUNT = 7;

/** Returns null when the document has too few facts for one quiz. */
export function createOutline({ document, fallbackTitle }: OutlineRequest): CourseOutline | null {
  const facts = extractFacts(document.blocks);
  if (!canCreateQuiz(facts)) return null;
  const { lessons, skippedPages } = partitionDocument(document, {
    blockWeights: weighBlocks(document.blocks, facts),
    isViableLesson: (range) => canFillLesson(selectLessonFacts(facts, range)),
  });
  const title = chooseCourseTitle(document, fallbackTitle);
  // No one heading describes a lesson that is the whole document.
  const isWholeDocument = lessons.length === 1 && document.title !== null;
  const namedLessons = isWholeDocument
    ? lessons.map((lesson) => ({ ...lesson, title: shortenTitle(title) }))
    : lessons;
  return {
    title,
    lessons: namedLessons.map((lesson, index) =>
      outlineLesson(lesson, index, selectLessonFacts(facts, lesson)),
    ),
    skippedPages,
  };
}

function canFillLesson(facts: Fact[]): boolean {
  if (!canCreateQuiz(facts)) return false;
  if (countWords(uniq(facts.map(({ text }) => text)).join(' ')) >= SUFFICIENT_WORD_COUNT) return true;
  return writeScript({ title: '', topics: [], lessonIndex: 0 }, facts, []).durationSec >= MIN_DURATION_SEC;
}

function weighBlocks(blocks: SourceBlock[], facts: Fact[]): number[] {
  const weights = blocks.map(() => 0);
  for (const { text, blockIndexes } of facts) {
    const share = (countWords(text) + QUESTION_WORD_COUNT) / blockIndexes.length;
    for (const index of blockIndexes) weights[index] = (weights[index] ?? 0) + share;
  }
  return weights;
}

/** Writes the script to time it. The quiz later swaps a few of its facts for others within the same limit. */
function outlineLesson(lesson: LessonPartition, lessonIndex: number, facts: Fact[]): LessonOutline {
  const { title, topics, firstBlockIndex, lastBlockIndex, firstPageNumber, lastPageNumber } = lesson;
  const { turns, durationSec, examples } = writeScript({ title, topics, lessonIndex }, facts, []);
  return {
    title,
    topics,
    examples: examples.map((fact) => fact.text),
    takeaways: turns.filter(({ role }) => role === 'recap').map(({ text }) => text),
    estMinutes: round(durationSec / 60, 1),
    firstBlockIndex,
    lastBlockIndex,
    firstPageNumber,
    lastPageNumber,
  };
}
