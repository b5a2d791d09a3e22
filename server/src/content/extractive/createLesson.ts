import { omit } from 'es-toolkit';
import type { LessonContent, LessonRequest } from '../types.ts';
import { validateLessonContent } from '../validation/validateLessonContent.ts';
import { extractFacts } from './facts/extractFacts.ts';
import { selectLessonFacts } from './facts/selectLessonFacts.ts';
import { createQuiz } from './quiz/createQuiz.ts';
import { writeScript } from './script/writeScript.ts';

/** Distractors come from this many blocks on each side of the lesson, which bounds the work in a long document. */
const NEARBY_BLOCK_COUNT = 150;

export function createLesson(request: LessonRequest): LessonContent {
  const { blocks, lesson, lessonIndex } = request;
  const documentFacts = extractFacts(blocks, {
    firstBlockIndex: lesson.firstBlockIndex - NEARBY_BLOCK_COUNT,
    lastBlockIndex: lesson.lastBlockIndex + NEARBY_BLOCK_COUNT,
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
