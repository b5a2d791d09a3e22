import type { HeadingBlock, SourceBlock } from '../../extraction/types.ts';
import { findUnsupportedQuantityIndex, listSupportedQuantities } from './quantitySupport.ts';

interface Statement {
  /** Names the statement in a problem, such as "turns[3]". */
  path: string;
  text: string;
  blockIndexes: number[];
}

/** Reports a quantity that occurs neither in the cited blocks nor in the headings above them. */
export function findQuantityProblems(
  { path, text, blockIndexes }: Statement,
  blocks: SourceBlock[],
): string[] {
  const citedBlocks = blockIndexes.flatMap((index) => blocks[index] ?? []);
  const headings = citedBlocks.flatMap((block) => findHeadingsAbove(block, blocks));
  const supported = [...citedBlocks, ...headings].flatMap(listSupportedQuantities);
  const quantityIndex = findUnsupportedQuantityIndex(text, supported);
  if (quantityIndex === -1) return [];
  return [
    `${path}: the quantity at index ${quantityIndex} does not occur in blocks [${blockIndexes.join(', ')}]`,
  ];
}

function findHeadingsAbove(block: SourceBlock, blocks: SourceBlock[]): HeadingBlock[] {
  const headings: HeadingBlock[] = [];
  let level = block.kind === 'heading' ? block.level : Infinity;
  for (let index = block.index - 1; index >= 0 && level > 1; index--) {
    const candidate = blocks[index];
    if (candidate?.kind === 'heading' && candidate.level < level) {
      headings.push(candidate);
      level = candidate.level;
    }
  }
  return headings;
}
