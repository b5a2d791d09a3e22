import { clamp, sum } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { countWords } from '../extractive/language/words.ts';
import type { BlockRange } from './types.ts';

const MAX_LESSON_WORD_COUNT = 2500;
const MIN_TARGET_WEIGHT = 700;
const MAX_TARGET_WEIGHT = 1900;
const TARGET_WEIGHT_FACTOR = 52;
const MIN_SEGMENT_WORD_COUNT = 40;

// Costs are comparable: a lesson of half or twice the target weight costs about 1.
const SIZE_COST_FACTOR = 2;
const HEADING_LEVEL_COST = 0.35;
const MAX_HEADING_COST = 1;
const PARAGRAPH_BOUNDARY_COST = 1.5;
const LIST_BOUNDARY_COST = 2;
const NESTED_BOUNDARY_COST = 4;

/** A run of blocks that always stays in one lesson. */
interface Segment extends BlockRange {
  weight: number;
  wordCount: number;
  /** The cost of starting a lesson at this segment. */
  boundaryCost: number;
}

/** The cheapest way to divide the segments up to the end of `range`, as a linked list from the last lesson. */
interface Division {
  cost: number;
  range: BlockRange;
  previous: Division | undefined;
}

/**
 * Divides the blocks into consecutive lessons by dynamic programming, trading even sizes against
 * boundaries at the outermost headings. `blockWeights` holds the number of teachable words in each block.
 */
export function chooseLessonRanges(blocks: SourceBlock[], blockWeights: number[]): BlockRange[] {
  const segments = createSegments(blocks, blockWeights);
  const targetWeight = calculateTargetWeight(sum(blockWeights));
  const divisions: (Division | undefined)[] = [];
  for (const { lastBlockIndex } of segments) {
    divisions.push(findCheapestDivision(segments, divisions, lastBlockIndex, targetWeight));
  }
  const ranges: BlockRange[] = [];
  for (let division = divisions.at(-1); division; division = division.previous) ranges.push(division.range);
  return ranges.reverse();
}

/** The cube root keeps short sources whole and condenses long ones gradually. */
function calculateTargetWeight(totalWeight: number): number {
  return clamp(TARGET_WEIGHT_FACTOR * Math.cbrt(totalWeight), MIN_TARGET_WEIGHT, MAX_TARGET_WEIGHT);
}

function findCheapestDivision(
  segments: Segment[],
  divisions: (Division | undefined)[],
  lastBlockIndex: number,
  targetWeight: number,
): Division | undefined {
  let cheapest: Division | undefined;
  let weight = 0;
  let wordCount = 0;
  for (let index = divisions.length; index >= 0; index--) {
    const segment = segments[index];
    if (!segment || (cheapest && wordCount + segment.wordCount > MAX_LESSON_WORD_COUNT)) break;
    weight += segment.weight;
    wordCount += segment.wordCount;
    const previous = divisions[index - 1];
    const sizeCost = SIZE_COST_FACTOR * Math.log((weight + 1) / targetWeight) ** 2;
    const cost = (previous?.cost ?? 0) + segment.boundaryCost + sizeCost;
    if (!cheapest || cost < cheapest.cost) {
      cheapest = { cost, previous, range: { firstBlockIndex: segment.firstBlockIndex, lastBlockIndex } };
    }
  }
  return cheapest;
}

function createSegments(blocks: SourceBlock[], blockWeights: number[]): Segment[] {
  const segments: Segment[] = [];
  for (const block of blocks) {
    let segment = segments.at(-1);
    if (!segment || startsSegment(block, blocks[block.index - 1], segment)) {
      const boundaryCost = calculateBoundaryCost(block);
      segment = { firstBlockIndex: block.index, lastBlockIndex: 0, weight: 0, wordCount: 0, boundaryCost };
      segments.push(segment);
    }
    segment.lastBlockIndex = block.index;
    segment.weight += blockWeights[block.index] ?? 0;
    segment.wordCount += countWords(block.text);
  }
  return segments;
}

function startsSegment(block: SourceBlock, previous: SourceBlock | undefined, segment: Segment): boolean {
  if (previous?.kind === 'heading') return false;
  if (block.kind === 'heading') return true;
  return segment.wordCount >= MIN_SEGMENT_WORD_COUNT && !previous?.text.endsWith(':');
}

function calculateBoundaryCost(block: SourceBlock): number {
  if (block.kind === 'heading') return Math.min((block.level - 1) * HEADING_LEVEL_COST, MAX_HEADING_COST);
  if (block.kind === 'listItem') return block.depth === 0 ? LIST_BOUNDARY_COST : NESTED_BOUNDARY_COST;
  return block.kind === 'tableRow' ? NESTED_BOUNDARY_COST : PARAGRAPH_BOUNDARY_COST;
}
