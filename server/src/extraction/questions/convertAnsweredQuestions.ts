import { takeWhile } from 'es-toolkit';
import type { DraftBlock } from '../draftBlock.ts';
import { stripListMarker } from '../prose/markers.ts';
import { countWords } from '../prose/sentences.ts';
import { createQuestion, QUESTION_PREFIX } from './createQuestion.ts';

interface Pair {
  startIndex: number;
  blockCount: number;
  prompt: string;
  answer: string;
  /** The source writes "Q:" or "A:", so the pair needs no others to confirm it. */
  isLabelled: boolean;
}

const ANSWER_PREFIX = /^(?:A|Ans|Answer|Back(?=:)) ?\d{0,4} ?[:.–-] /i;
const QUESTION_END = /\? ?[-–:]?$/;
const INLINE_ANSWER_START = /(?<=\?) (?:[-–—] )?| (?=(?:A|Ans|Answer): )/;
const MAX_ANSWER_WORD_COUNT = 60;
const MAX_ANSWER_BLOCK_COUNT = 4;
const MIN_UNLABELLED_PAIR_COUNT = 3;
const MIN_UNLABELLED_BLOCK_RATIO = 0.2;

/** Converts "Q: … A: …" pairs, and lists of questions that each have one short answer, to question blocks. */
export function convertAnsweredQuestions(blocks: DraftBlock[]): DraftBlock[] {
  const pairs = blocks.flatMap(
    (block, index) => findPair(blocks, index) ?? findInlinePair(block, index) ?? [],
  );
  const isQuestionList =
    pairs.length >= Math.max(MIN_UNLABELLED_PAIR_COUNT, blocks.length * MIN_UNLABELLED_BLOCK_RATIO);

  const replacements = blocks.map((block) => [block]);
  let firstFreeIndex = 0;
  for (const { startIndex, blockCount, prompt, answer, isLabelled } of pairs) {
    if (startIndex < firstFreeIndex || (!isLabelled && !isQuestionList)) continue;
    firstFreeIndex = startIndex + blockCount;
    const parts = { prompt, answers: [stripListMarker(answer.replace(ANSWER_PREFIX, ''))], distractors: [] };
    replacements.fill([], startIndex, firstFreeIndex);
    replacements[startIndex] = createQuestion(parts, blocks.slice(startIndex, firstFreeIndex));
  }
  return replacements.flat();
}

function isPrompt(text: string): boolean {
  return QUESTION_END.test(text) || QUESTION_PREFIX.test(text);
}

/** An answer with no label is everything up to the next question or heading. */
function findPair(blocks: DraftBlock[], startIndex: number): Pair | null {
  const [question, ...following] = blocks.slice(startIndex, startIndex + MAX_ANSWER_BLOCK_COUNT + 2);
  if (!question || !isPrompt(question.text)) return null;
  const answers = takeWhile(
    following,
    (block) => ['paragraph', 'listItem'].includes(block.kind) && !isPrompt(block.text),
  ).map((block) => block.text);
  const [firstAnswer] = answers;
  if (!firstAnswer) return null;
  if (ANSWER_PREFIX.test(firstAnswer) || answers.length === 1) {
    return createPair(question.text, firstAnswer, startIndex, 2);
  }
  if (answers.length > MAX_ANSWER_BLOCK_COUNT || answers.some((answer) => /[.:]$/.test(answer))) return null;
  return createPair(question.text, answers.map(stripListMarker).join('; '), startIndex, answers.length + 1);
}

function findInlinePair(block: DraftBlock, startIndex: number): Pair | null {
  if (block.kind !== 'paragraph' && block.kind !== 'listItem') return null;
  const [prompt = '', answer, extra] = block.text.split(INLINE_ANSWER_START, 3);
  return answer && !extra && isPrompt(prompt) ? createPair(prompt, answer, startIndex, 1) : null;
}

function createPair(prompt: string, answer: string, startIndex: number, blockCount: number): Pair | null {
  const isLabelled = ANSWER_PREFIX.test(answer);
  const isAnswer = isLabelled || (countWords(answer) <= MAX_ANSWER_WORD_COUNT && !isPrompt(answer));
  return isAnswer && !answer.endsWith(':') ? { startIndex, blockCount, prompt, answer, isLabelled } : null;
}
