import { isInRange } from '../../partition/blockRanges.ts';
import type { BlockRange } from '../../partition/types.ts';
import type { Fact } from './types.ts';

/** A lesson teaches the facts whose main block it owns, except one that runs on into the next lesson. */
export function selectLessonFacts(facts: Fact[], lesson: BlockRange): Fact[] {
  return facts.filter(
    ({ blockIndexes }) =>
      isInRange(blockIndexes[0] ?? -1, lesson) &&
      blockIndexes.every((index) => index <= lesson.lastBlockIndex),
  );
}
