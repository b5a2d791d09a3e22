import { round, sum } from 'es-toolkit';
import { sliceRange } from '../partition/blockRanges.ts';
import { chooseCourseTitle } from '../partition/chooseCourseTitle.ts';
import { partitionDocument } from '../partition/partitionDocument.ts';
import { shortenTitle } from '../partition/titleText.ts';
import type { BlockRange, LessonPartition } from '../partition/types.ts';
import type { CourseOutline, LessonOutline, OutlineRequest } from '../types.ts';
import { extractFacts } from './facts/extractFacts.ts';
import { selectFactsInRange } from './facts/selectFactsInRange.ts';
import type { Fact } from './facts/types.ts';
import { canCreateQuiz } from './quiz/canCreateQuiz.ts';
import { addTopic } from './script/missingTopic.ts';
import { PhraseBook } from './script/PhraseBook.ts';
import { selectHighlights } from './script/selectHighlights.ts';
import { CONDENSED_DURATION_SEC, predictDurationSec, reachesMinDuration } from './script/writeScript.ts';
import { weighBlocks } from './weighBlocks.ts';

/** This many words take well over ten minutes to teach, so the lesson's duration is known without its script. */
const CONDENSED_WEIGHT = 1500;

interface LessonMaterial {
  facts: Fact[];
  isCondensed: boolean;
}

/** Returns null when the document has too few facts for one quiz. */
export function createOutline({ document, fallbackTitle }: OutlineRequest): CourseOutline | null {
  const facts = extractFacts(document.blocks);
  if (!canCreateQuiz(facts)) return null;
  const blockWeights = weighBlocks(document.blocks, facts);
  const selectMaterial = (range: BlockRange): LessonMaterial => ({
    facts: selectFactsInRange(facts, range),
    isCondensed: sum(sliceRange(blockWeights, range)) >= CONDENSED_WEIGHT,
  });
  const { lessons, skippedPages } = partitionDocument(document, {
    blockWeights,
    isViableLesson: (range) => canFillLesson(selectMaterial(range)),
  });
  const onlyLesson = lessons.length === 1 ? lessons[0] : undefined;
  const courseTitle = chooseCourseTitle(document, fallbackTitle ?? onlyLesson?.title ?? null);
  // No heading describes a lesson that is the whole document as well as the document's own title does.
  const sharedTitle = onlyLesson && document.title !== null ? shortenTitle(courseTitle) : undefined;
  return {
    title: courseTitle,
    lessons: lessons.map((lesson, index) =>
      outlineLesson({ ...lesson, title: sharedTitle ?? lesson.title }, index, selectMaterial(lesson)),
    ),
    skippedPages,
  };
}

function canFillLesson({ facts, isCondensed }: LessonMaterial): boolean {
  return canCreateQuiz(facts) && (isCondensed || reachesMinDuration(facts));
}

function outlineLesson(
  lesson: LessonPartition,
  lessonIndex: number,
  { facts, isCondensed }: LessonMaterial,
): LessonOutline {
  const { title, topics, firstBlockIndex, lastBlockIndex, firstPageNumber, lastPageNumber } = lesson;
  const { takeaways, examples } = selectHighlights(facts);
  const phraseBook = new PhraseBook(lessonIndex, facts);
  const durationSec = isCondensed
    ? CONDENSED_DURATION_SEC
    : predictDurationSec({ title, topics, lessonIndex }, facts);
  return {
    title,
    topics,
    examples: examples.map((fact) => addTopic(fact.text, fact, phraseBook)),
    takeaways: takeaways.map((fact) => addTopic(fact.text, fact, phraseBook)),
    estMinutes: round(durationSec / 60, 1),
    firstBlockIndex,
    lastBlockIndex,
    firstPageNumber,
    lastPageNumber,
  };
}
