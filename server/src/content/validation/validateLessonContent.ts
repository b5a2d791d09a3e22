import {
  QUIZ_QUESTION_COUNT,
  type DraftQuestion,
  type LessonContent,
  type LessonRequest,
  type ScriptTurn,
} from '../types.ts';
import { assertNoProblems } from './ContentValidationError.ts';
import { findQuantityProblems } from './findQuantityProblems.ts';

export const OPTION_COUNT = 4;

const FACTUAL_ROLES: ScriptTurn['role'][] = ['fact', 'answer', 'recap'];
const BLANK = /_{3,}/;
const MAX_SYMBOL_LENGTH = 4;

/** Throws a ContentValidationError that lists every ungrounded statement and malformed question. */
export function validateLessonContent(content: LessonContent, request: LessonRequest): void {
  const problems = [
    ...findScriptProblems(content.turns, request),
    ...findQuizProblems(content.questions),
    ...content.questions.flatMap((question, index) => [
      ...findQuestionShapeProblems(`questions[${index}]`, question, content.turns),
      ...findQuestionGroundingProblems(`questions[${index}]`, question, request),
    ]),
  ];
  assertNoProblems(problems);
}

function findScriptProblems(turns: ScriptTurn[], request: LessonRequest): string[] {
  if (!turns.some((turn) => FACTUAL_ROLES.includes(turn.role))) return ['turns: no turn states a fact'];

  return turns.flatMap(({ role, text, blockIndexes }, index) => {
    const path = `turns[${index}]`;
    if (text.trim() === '') return [`${path}: text is empty`];
    if (!FACTUAL_ROLES.includes(role)) return [];
    return [
      ...findCitationProblems(path, blockIndexes, request),
      ...findQuantityProblems({ path, text, blockIndexes }, request.blocks),
    ];
  });
}

/** The main block must belong to the lesson. A later one may precede it, as a parent list item can. */
function findCitationProblems(
  path: string,
  blockIndexes: number[],
  { blocks, lesson }: LessonRequest,
): string[] {
  const [mainIndex] = blockIndexes;
  const { firstBlockIndex, lastBlockIndex } = lesson;
  if (mainIndex === undefined) return [`${path}: blockIndexes is empty`];
  if (mainIndex < firstBlockIndex || mainIndex > lastBlockIndex) {
    return [
      `${path}: block ${mainIndex} is outside the lesson's blocks ${firstBlockIndex} to ${lastBlockIndex}`,
    ];
  }
  return blockIndexes
    .filter((index) => !blocks[index] || index > lastBlockIndex)
    .map((index) => `${path}: block ${index} is neither in the lesson nor before it`);
}

function findQuizProblems(questions: DraftQuestion[]): string[] {
  if (questions.length !== QUIZ_QUESTION_COUNT) {
    return [`questions: expected ${QUIZ_QUESTION_COUNT} questions, received ${questions.length}`];
  }
  const conceptCount = countDistinctTexts(questions.map((question) => question.conceptName));
  if (conceptCount === QUIZ_QUESTION_COUNT) return [];
  return [`questions: expected ${QUIZ_QUESTION_COUNT} distinct concept names, received ${conceptCount}`];
}

function findQuestionShapeProblems(path: string, question: DraftQuestion, turns: ScriptTurn[]): string[] {
  const problems: string[] = [];
  const options = [question.correctOption, ...question.distractors];
  if (options.length !== OPTION_COUNT || countDistinctTexts(options) !== OPTION_COUNT) {
    problems.push(`${path}: expected exactly ${OPTION_COUNT} distinct options`);
  }
  if (question.prompt.trim() === '' || question.explanation.trim() === '') {
    problems.push(`${path}: prompt or explanation is empty`);
  }
  if (!turns[question.turnIndex]) {
    problems.push(`${path}: turnIndex ${question.turnIndex} is outside turns 0 to ${turns.length - 1}`);
  }
  return problems;
}

function findQuestionGroundingProblems(
  path: string,
  question: DraftQuestion,
  request: LessonRequest,
): string[] {
  const { correctOption, explanation, blockIndexes } = question;
  const textsByField = { prompt: fillBlank(question), correctOption, explanation };
  return [
    ...findCitationProblems(path, blockIndexes, request),
    ...Object.entries(textsByField).flatMap(([field, text]) =>
      findQuantityProblems({ path: `${path}.${field}`, text, blockIndexes }, request.blocks),
    ),
  ];
}

/** The prompt "____ g" with the option "0.5" claims 0.5 g, which neither text does alone. */
function fillBlank({ prompt, correctOption }: DraftQuestion): string {
  const parts = prompt.split(BLANK);
  return parts.length === 2 ? parts.join(correctOption) : prompt;
}

/** Ignores empty texts, and letter case except in a symbol: "mHz" is not "MHz". */
function countDistinctTexts(texts: string[]): number {
  const trimmedTexts = texts.map((text) => text.trim()).filter((text) => text !== '');
  return new Set(trimmedTexts.map((text) => (text.length > MAX_SYMBOL_LENGTH ? text.toLowerCase() : text)))
    .size;
}
