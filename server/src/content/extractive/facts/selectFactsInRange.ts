import { isInRange } from '../../partition/blockRanges.ts';
import type { BlockRange } from '../../partition/types.ts';
import type { Fact } from './types.ts';

/** Selects the facts whose main block is in `range`, except one that runs on past its end. */
export function selectFactsInRange(facts: Fact[], range: BlockRange): Fact[] {
  return facts.filter(
    ({ blockIndexes }) =>
      isInRange(blockIndexes[0] ?? -1, range) && blockIndexes.every((index) => index <= range.lastBlockIndex),
  );
}
