import { difference, omit, union } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import type { BlockRange } from '../partition/types.ts';
import { QUIZ_QUESTION_COUNT, type LessonContent, type LessonRequest } from '../types.ts';
import { validateLessonContent } from '../validation/validateLessonContent.ts';
import { extractFacts } from './facts/extractFacts.ts';
import { selectFactsInRange } from './facts/selectFactsInRange.ts';
import { selectWordBlankFacts } from './quiz/canCreateQuiz.ts';
import { createQuiz } from './quiz/createQuiz.ts';
import { hasSupportedQuantities } from './quiz/guards/grounding.ts';
import { writeScript } from './script/writeScript.ts';
import { indexFullNames } from './terms/abbreviations.ts';

/**
 * The quiz reads this many characters of the lesson, and as many on each side for distractors. That is more than
 * an ordinary lesson has, and it bounds the work in a long document.
 */
const MAX_QUIZ_TEXT_LENGTH = 20_000;

/** The quiz comes first, so that the script is sure to teach what it asks. */
export function createLesson(request: LessonRequest): LessonContent {
  const { blocks, lesson, lessonIndex } = request;
  const nearbyRange = widenRange(lesson, blocks);
  const nearbyFacts = selectFactsInRange(extractFacts(blocks, nearbyRange), nearbyRange);
  // Validation would fail the whole lesson for one fact whose wording changes a quantity.
  const lessonFacts = selectFactsInRange(nearbyFacts, lesson).filter(({ text, blockIndexes }) =>
    hasSupportedQuantities(text, blockIndexes, blocks),
  );
  // In repetitive text, the facts for which the outline accepted the lesson can lie beyond the limit.
  const candidateFacts = union(
    limitLength(lessonFacts, MAX_QUIZ_TEXT_LENGTH),
    selectWordBlankFacts(lessonFacts, QUIZ_QUESTION_COUNT),
  );
  const documentFacts = difference(nearbyFacts, difference(lessonFacts, candidateFacts));
  const quiz = createQuiz({ lessonFacts: candidateFacts, documentFacts, blocks });
  const quizFacts = quiz.map((question) => question.fact);
  const header = { ...lesson, lessonIndex, fullNames: indexFullNames(blocks) };
  const { turns, turnIndexByFact } = writeScript(header, lessonFacts, quizFacts);
  const questions = quiz.map((question) => ({
    ...omit(question, ['fact']),
    turnIndex: turnIndexByFact.get(question.fact) ?? -1,
  }));
  validateLessonContent({ turns, questions }, request);
  return { turns, questions };
}

function widenRange({ firstBlockIndex, lastBlockIndex }: BlockRange, blocks: SourceBlock[]): BlockRange {
  const blocksBefore = limitLength(blocks.slice(0, firstBlockIndex).reverse(), MAX_QUIZ_TEXT_LENGTH);
  const blocksAfter = limitLength(blocks.slice(lastBlockIndex + 1), MAX_QUIZ_TEXT_LENGTH);
  return {
    firstBlockIndex: firstBlockIndex - blocksBefore.length,
    lastBlockIndex: lastBlockIndex + blocksAfter.length,
  };
}

/** Returns the leading items whose texts together have at most `maxLength` characters. */
function limitLength<Item extends { text: string }>(items: Item[], maxLength: number): Item[] {
  let length = 0;
  for (const [index, { text }] of items.entries()) {
    length += text.length;
    if (length > maxLength) return items.slice(0, index);
  }
  return items;
}
