import { round } from 'es-toolkit';
import { chooseCourseTitle } from '../partition/chooseCourseTitle.ts';
import { partitionDocument } from '../partition/partitionDocument.ts';
import { shortenTitle } from '../partition/titleText.ts';
import type { LessonPartition } from '../partition/types.ts';
import type { CourseOutline, LessonOutline, OutlineRequest } from '../types.ts';
import { extractFacts } from './facts/extractFacts.ts';
import { selectFactsInRange } from './facts/selectFactsInRange.ts';
import type { Fact } from './facts/types.ts';
import { canCreateQuiz } from './quiz/canCreateQuiz.ts';
import { addTopic } from './script/describeTopic.ts';
import { PhraseBook } from './script/PhraseBook.ts';
import { selectHighlights } from './script/selectHighlights.ts';
import { predictDurationSec, reachesMinDuration } from './script/writeScript.ts';
import { weighBlocks } from './weighBlocks.ts';

/** Returns null when the document has too few facts for one quiz. */
export function createOutline({ document, fallbackTitle }: OutlineRequest): CourseOutline | null {
  const facts = extractFacts(document.blocks);
  if (!canCreateQuiz(facts)) return null;
  const { lessons, skippedPages } = partitionDocument(document, {
    blockWeights: weighBlocks(document.blocks, facts),
    isViableLesson: (range) => canFillLesson(selectFactsInRange(facts, range)),
  });
  const onlyLesson = lessons.length === 1 ? lessons[0] : undefined;
  const courseTitle = chooseCourseTitle(document, fallbackTitle ?? onlyLesson?.title ?? null);
  // No heading describes a lesson that is the whole document as well as the document's own title does.
  const sharedTitle = onlyLesson && document.title !== null ? shortenTitle(courseTitle) : undefined;
  return {
    title: courseTitle,
    lessons: lessons.map((lesson, index) =>
      outlineLesson(
        { ...lesson, title: sharedTitle ?? lesson.title },
        index,
        selectFactsInRange(facts, lesson),
      ),
    ),
    skippedPages,
  };
}

function canFillLesson(facts: Fact[]): boolean {
  return canCreateQuiz(facts) && reachesMinDuration(facts);
}

function outlineLesson(lesson: LessonPartition, lessonIndex: number, facts: Fact[]): LessonOutline {
  const { title, topics, firstBlockIndex, lastBlockIndex, firstPageNumber, lastPageNumber } = lesson;
  const { takeaways, examples } = selectHighlights(facts);
  const phraseBook = new PhraseBook(lessonIndex, facts);
  return {
    title,
    topics,
    examples: examples.map((fact) => addTopic(fact.text, fact, phraseBook)),
    takeaways: takeaways.map((fact) => addTopic(fact.text, fact, phraseBook)),
    estMinutes: round(predictDurationSec({ title, topics, lessonIndex }, facts) / 60, 1),
    firstBlockIndex,
    lastBlockIndex,
    firstPageNumber,
    lastPageNumber,
  };
}
