import { partition } from 'es-toolkit';
import type { DraftBlock } from '../draftBlock.ts';
import { findMarkedOptions, parseAnswerLine, readAnswerKey, type AnswerKey } from './answerKeys.ts';
import { createQuestion, QUESTION_PREFIX } from './createQuestion.ts';
import {
  findChoiceGroups,
  getOptionIndex,
  isMultipleChoice,
  splitInlineOptions,
  type ChoiceGroup,
} from './findChoiceGroups.ts';

/** A question pool's header, such as "G2B07 (C) [97.101]": an id, the key and a reference. */
const POOL_HEADER = /^([A-Z\d][\w.-]{1,10}\d) \(([A-H])\)(?: ?\[.{0,80}\]?$| ?\[[^\]]{0,80}\] | |$)/;
const MIN_TEST_QUESTION_COUNT = 3;
const MIN_TEST_QUESTION_RATIO = 0.3;
const MIN_UNIFORM_QUESTION_COUNT = 5;

/** Replaces each keyed multiple-choice question with a question block, and removes those that have no key. */
export function convertMultipleChoice(sourceBlocks: DraftBlock[]): DraftBlock[] {
  const allBlocks = sourceBlocks.flatMap(splitInlineOptions);
  const answerKey = readAnswerKey(allBlocks);
  const blocks = allBlocks.filter((block) => !answerKey.blocks.has(block));
  const groups = findChoiceGroups(blocks);
  const isTest = isTestPaper(groups);

  const replacements = blocks.map((block) => [block]);
  for (const group of groups) {
    const { startIndex, endIndex, keyIndexes, poolId } = locateQuestion(group, blocks, answerKey);
    if (!keyIndexes && !isMultipleChoice(group) && !(isTest && group.isLettered)) continue;
    replacements.fill([], startIndex, endIndex);
    replacements[startIndex] = buildQuestion(
      group,
      keyIndexes ?? findMarkedOptions(group.options),
      blocks.slice(startIndex, endIndex),
    );
    const groupHeading = poolId && parseGroupHeading(blocks[startIndex - 1], poolId);
    if (groupHeading) replacements[startIndex - 1] = [groupHeading];
  }
  return replacements.flat();
}

/** In a test, a stem can be an unfinished sentence. Numbered stems with equally many options each also show a test. */
function isTestPaper(groups: ChoiceGroup[]): boolean {
  if (
    groups.filter(isMultipleChoice).length >=
    Math.max(MIN_TEST_QUESTION_COUNT, groups.length * MIN_TEST_QUESTION_RATIO)
  ) {
    return true;
  }
  const optionCounts = groups
    .filter(({ stem, isLettered }) => isLettered && /^\d/.test(stem))
    .map(({ options }) => options.length);
  return (
    optionCounts.length >= MIN_UNIFORM_QUESTION_COUNT &&
    new Set(optionCounts).size === 1 &&
    !optionCounts.includes(2)
  );
}

interface QuestionLocation {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The options that a pool header, an answer line or the answer key names. */
  keyIndexes: number[] | null;
  poolId: string | undefined;
}

function locateQuestion(
  { stem, startIndex, endIndex, options }: ChoiceGroup,
  blocks: DraftBlock[],
  answerKey: AnswerKey,
): QuestionLocation {
  const precedingHeader = POOL_HEADER.exec(blocks[startIndex - 1]?.text ?? '');
  const [, poolId, poolKey] = precedingHeader ?? POOL_HEADER.exec(stem) ?? [];
  const answerLineIndexes = parseAnswerLine(blocks[endIndex]?.text ?? '', options);
  const number = QUESTION_PREFIX.exec(stem)?.[1] ?? /^\d+/.exec(stem)?.[0] ?? '';
  const listedIndex = poolKey ? getOptionIndex(poolKey) : answerKey.optionIndexes.get(number)?.shift();
  return {
    startIndex: precedingHeader ? startIndex - 1 : startIndex,
    endIndex: answerLineIndexes ? endIndex + 1 : endIndex,
    keyIndexes: answerLineIndexes ?? (listedIndex === undefined ? null : [listedIndex]),
    poolId,
  };
}

function buildQuestion(
  { stem, options }: ChoiceGroup,
  keyIndexes: number[],
  sourceBlocks: DraftBlock[],
): DraftBlock[] {
  const [answers, distractors] = partition(
    options.map((option) => option.text),
    (_, index) => keyIndexes.includes(index),
  );
  return createQuestion({ prompt: stem.replace(POOL_HEADER, ''), answers, distractors }, sourceBlocks);
}

/** A pool introduces the questions G2B01, G2B02 and so on with a line "G2B - Topics". */
function parseGroupHeading(block: DraftBlock | undefined, poolId: string): DraftBlock | null {
  const [, groupId, title] = /^(\w{2,10}) (?:[-–] ?)?(.+)$/.exec(block?.text ?? '') ?? [];
  if (!block || !groupId || !title || !poolId.startsWith(groupId)) return null;
  return { kind: 'heading', pageNumber: block.pageNumber, text: title, level: 2 };
}
