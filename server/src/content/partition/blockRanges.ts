import type { BlockRange } from './types.ts';

/** `items` has one entry for each block of the document. */
export function sliceRange<Item>(items: Item[], range: BlockRange): Item[] {
  return items.slice(range.firstBlockIndex, range.lastBlockIndex + 1);
}

export function isInRange(blockIndex: number, range: BlockRange): boolean {
  return blockIndex >= range.firstBlockIndex && blockIndex <= range.lastBlockIndex;
}

export function intersectRanges(first: BlockRange, second: BlockRange): BlockRange {
  return {
    firstBlockIndex: Math.max(first.firstBlockIndex, second.firstBlockIndex),
    lastBlockIndex: Math.min(first.lastBlockIndex, second.lastBlockIndex),
  };
}
