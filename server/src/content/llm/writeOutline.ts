import { clamp, difference, range, round, sortBy, uniqBy } from 'es-toolkit';
import PQueue from 'p-queue';
import { z } from 'zod';
import { MaterialError } from '../../extraction/MaterialError.ts';
import type { SkippedPage } from '../../extraction/types.ts';
import { sliceRange } from '../partition/blockRanges.ts';
import type { LessonPartition } from '../partition/types.ts';
import type { CourseOutline, LessonOutline, OutlineRequest } from '../types.ts';
import { assertNoProblems } from '../validation/ContentValidationError.ts';
import { findQuantityProblems } from '../validation/findQuantityProblems.ts';
import { MAX_CONCURRENT_REQUEST_COUNT, type ChatClient } from './ChatClient.ts';
import { createTextSchema } from './createTextSchema.ts';
import type { CourseDraft } from './draftCourse.ts';
import { OUTLINE_INSTRUCTIONS } from './prompts.ts';
import { toPromptBlocks } from './toPromptBlocks.ts';

const FRAMING_MINUTES = 1.5;
const SOURCE_WORDS_PER_MINUTE = 200;
const MIN_LESSON_MINUTES = 4;
const MAX_LESSON_MINUTES = 10;

const lessonPlanSchema = z.object({
  title: createTextSchema(100),
  topics: z.array(createTextSchema(120)).max(8),
  examples: z.array(createTextSchema(500)).max(5),
  takeaways: z.array(createTextSchema(500)).max(6),
});

type LessonPlan = z.infer<typeof lessonPlanSchema>;

/** The draft fixes each lesson's blocks, so coverage of the document never depends on the model. */
export async function writeOutline(
  client: ChatClient,
  request: OutlineRequest,
  draft: CourseDraft,
): Promise<CourseOutline> {
  const outlineLesson = async ({ wordCount, ...lesson }: LessonPartition): Promise<LessonOutline> => ({
    ...lesson,
    ...(await planLesson(client, request, draft.title, lesson)),
    estMinutes: calculateLessonMinutes(wordCount, draft.lessons.length),
  });

  // Submitting a few lessons at a time lets other learners' requests in between.
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUEST_COUNT });
  const plannedLessons = await queue
    .addAll(draft.lessons.map((lesson) => () => outlineLesson(lesson)))
    .finally(() => queue.clear());

  const lessons = plannedLessons.filter((lesson) => lesson.takeaways.length > 0);
  if (lessons.length === 0) {
    throw new MaterialError('nothingToTeach', `None of ${plannedLessons.length} lessons has a takeaway`);
  }
  const skippedPages = [...draft.skippedPages, ...listDroppedPages(plannedLessons, lessons)];
  return {
    title: draft.title,
    lessons: numberRepeatedTitles(lessons),
    skippedPages: sortBy(
      uniqBy(skippedPages, (page) => page.pageNumber),
      ['pageNumber'],
    ),
  };
}

function planLesson(
  client: ChatClient,
  { document, examName }: OutlineRequest,
  courseTitle: string,
  lesson: Omit<LessonPartition, 'wordCount'>,
): Promise<LessonPlan> {
  const blocks = sliceRange(document.blocks, lesson);
  return client.completeTask({
    name: 'lesson_plan',
    instructions: OUTLINE_INSTRUCTIONS,
    data: { examName, courseTitle, workingTitle: lesson.title, blocks: toPromptBlocks(blocks) },
    schema: lessonPlanSchema,
    acceptReply: (plan) => {
      const text = [...plan.examples, ...plan.takeaways].join('; ');
      const blockIndexes = blocks.map((block) => block.index);
      assertNoProblems(
        findQuantityProblems({ path: 'examples and takeaways', text, blockIndexes }, document.blocks),
      );
      return plan;
    },
  });
}

/** Only a source too short for two lessons gives a lesson under MIN_LESSON_MINUTES. */
function calculateLessonMinutes(wordCount: number, lessonCount: number): number {
  const minutes = FRAMING_MINUTES + wordCount / SOURCE_WORDS_PER_MINUTE;
  return round(clamp(minutes, lessonCount > 1 ? MIN_LESSON_MINUTES : 0, MAX_LESSON_MINUTES), 1);
}

function listDroppedPages(plannedLessons: LessonOutline[], keptLessons: LessonOutline[]): SkippedPage[] {
  const pageNumbers = difference(
    plannedLessons.flatMap(listPageNumbers),
    keptLessons.flatMap(listPageNumbers),
  );
  return pageNumbers.map((pageNumber) => ({ pageNumber, reason: 'nothingToTeach' }));
}

function listPageNumbers({ firstPageNumber, lastPageNumber }: LessonOutline): number[] {
  return firstPageNumber && lastPageNumber ? range(firstPageNumber, lastPageNumber + 1) : [];
}

/** Lessons are planned independently, so two can come back with one title. */
function numberRepeatedTitles(lessons: LessonOutline[]): LessonOutline[] {
  return lessons.map((lesson) => {
    const duplicates = lessons.filter(({ title }) => title.toLowerCase() === lesson.title.toLowerCase());
    if (duplicates.length === 1) return lesson;
    return { ...lesson, title: `${lesson.title} (${duplicates.indexOf(lesson) + 1})` };
  });
}
