import { omit } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import type { LessonContent, LessonRequest } from '../types.ts';
import { validateLessonContent } from '../validation/validateLessonContent.ts';
import { extractFacts } from './facts/extractFacts.ts';
import { selectLessonFacts } from './facts/selectLessonFacts.ts';
import { createQuiz } from './quiz/createQuiz.ts';
import { writeScript } from './script/writeScript.ts';

/** Distractors come from this much text on each side of the lesson, which bounds the work in a long document. */
const NEARBY_TEXT_LENGTH = 20_000;

/** The quiz comes first, so that the script is sure to teach what it asks. */
export function createLesson(request: LessonRequest): LessonContent {
  const { blocks, lesson, lessonIndex } = request;
  const documentFacts = extractFacts(blocks, {
    firstBlockIndex:
      lesson.firstBlockIndex - countNearbyBlocks(blocks.slice(0, lesson.firstBlockIndex).reverse()),
    lastBlockIndex: lesson.lastBlockIndex + countNearbyBlocks(blocks.slice(lesson.lastBlockIndex + 1)),
  });
  const lessonFacts = selectLessonFacts(documentFacts, lesson);
  const quiz = createQuiz({ lessonFacts, documentFacts, blocks });
  const quizFacts = quiz.map((question) => question.fact);
  const { turns, turnIndexByFact } = writeScript({ ...lesson, lessonIndex }, lessonFacts, quizFacts);
  const questions = quiz.map((question) => ({
    ...omit(question, ['fact']),
    turnIndex: turnIndexByFact.get(question.fact) ?? -1,
  }));
  validateLessonContent({ turns, questions }, request);
  return { turns, questions };
}

/** `neighbors` starts with the block nearest to the lesson. */
function countNearbyBlocks(neighbors: SourceBlock[]): number {
  let length = 0;
  for (const [index, { text }] of neighbors.entries()) {
    length += text.length;
    if (length > NEARBY_TEXT_LENGTH) return index;
  }
  return neighbors.length;
}
