import { clamp, minBy, sum } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { countWords } from '../extractive/language/words.ts';
import type { BlockRange } from './types.ts';

const MAX_LESSON_WORD_COUNT = 2500;
/** A ten-minute lesson teaches about this many words of its source without condensing them. */
const UNCONDENSED_WEIGHT = 1000;
const WEIGHT_LIMIT_FACTOR = 60;
const TARGET_SHARE_OF_LIMIT = 0.75;
/** A short source is divided into this many lessons, if each can have MIN_TARGET_WEIGHT: about five minutes. */
const MIN_TARGET_LESSON_COUNT = 3;
const MIN_TARGET_WEIGHT = 500;
const MIN_SEGMENT_WORD_COUNT = 40;

// Costs are comparable: a lesson of half or twice the target weight costs about 1.
const SIZE_COST_FACTOR = 2;
const EXCESS_COST_FACTOR = 6;
const STRADDLE_COST_FACTOR = 2;
const HEADING_LEVEL_COST = 0.35;
const MAX_HEADING_COST = 1;
const PARAGRAPH_BOUNDARY_COST = 1.5;
const LIST_BOUNDARY_COST = 2;
const NESTED_BOUNDARY_COST = 4;

interface LessonSize {
  targetWeight: number;
  /** A heavier lesson is condensed more than the others. */
  weightLimit: number;
}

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
  const lessonSize = calculateLessonSize(sum(blockWeights));
  const divisions: (Division | undefined)[] = [];
  for (const { lastBlockIndex } of segments) {
    divisions.push(findCheapestDivision(segments, divisions, lastBlockIndex, lessonSize));
  }
  const ranges: BlockRange[] = [];
  for (let division = divisions.at(-1); division; division = division.previous) ranges.push(division.range);
  return ranges.reverse();
}

/** The cube root keeps short sources whole and condenses long ones gradually. */
function calculateLessonSize(totalWeight: number): LessonSize {
  const weightLimit = clamp(
    WEIGHT_LIMIT_FACTOR * Math.cbrt(totalWeight),
    UNCONDENSED_WEIGHT,
    MAX_LESSON_WORD_COUNT,
  );
  const targetWeight = clamp(
    totalWeight / MIN_TARGET_LESSON_COUNT,
    MIN_TARGET_WEIGHT,
    weightLimit * TARGET_SHARE_OF_LIMIT,
  );
  return { targetWeight, weightLimit };
}

function calculateSizeCost(weight: number, { targetWeight, weightLimit }: LessonSize): number {
  const deviation = Math.log((weight + 1) / targetWeight);
  const excess = Math.max(weight / weightLimit - 1, 0);
  return SIZE_COST_FACTOR * deviation ** 2 + EXCESS_COST_FACTOR * excess;
}

function findCheapestDivision(
  segments: Segment[],
  divisions: (Division | undefined)[],
  lastBlockIndex: number,
  lessonSize: LessonSize,
): Division | undefined {
  let cheapest: Division | undefined;
  let weight = 0;
  let wordCount = 0;
  let innerBoundaryCost = Infinity;
  const endCost = segments[divisions.length + 1]?.boundaryCost ?? 0;
  for (let index = divisions.length; index >= 0; index--) {
    const segment = segments[index];
    if (!segment || (cheapest && wordCount + segment.wordCount > MAX_LESSON_WORD_COUNT)) break;
    weight += segment.weight;
    wordCount += segment.wordCount;
    const previous = divisions[index - 1];
    // A lesson should not cut into one chapter while it runs across the start of another.
    const straddleCost =
      STRADDLE_COST_FACTOR * Math.max(Math.max(segment.boundaryCost, endCost) - innerBoundaryCost, 0);
    innerBoundaryCost = Math.min(innerBoundaryCost, segment.boundaryCost);
    const cost =
      (previous?.cost ?? 0) + segment.boundaryCost + straddleCost + calculateSizeCost(weight, lessonSize);
    if (!cheapest || cost < cheapest.cost) {
      cheapest = { cost, previous, range: { firstBlockIndex: segment.firstBlockIndex, lastBlockIndex } };
    }
  }
  return cheapest;
}

function createSegments(blocks: SourceBlock[], blockWeights: number[]): Segment[] {
  const segments: Segment[] = [];
  const outermostLevel = findOutermostLevel(blocks);
  for (const block of blocks) {
    let segment = segments.at(-1);
    if (!segment || startsSegment(block, blocks[block.index - 1], segment)) {
      const boundaryCost = calculateBoundaryCost(block, outermostLevel);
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

/** The level of the chapters. A heading that opens the document can be its title, above them. */
function findOutermostLevel(blocks: SourceBlock[]): number {
  return (
    minBy(
      blocks.slice(1).filter((block) => block.kind === 'heading'),
      ({ level }) => level,
    )?.level ?? 1
  );
}

function calculateBoundaryCost(block: SourceBlock, outermostLevel: number): number {
  if (block.kind === 'heading')
    return clamp((block.level - outermostLevel) * HEADING_LEVEL_COST, 0, MAX_HEADING_COST);
  if (block.kind === 'listItem') return block.depth === 0 ? LIST_BOUNDARY_COST : NESTED_BOUNDARY_COST;
  return block.kind === 'tableRow' ? NESTED_BOUNDARY_COST : PARAGRAPH_BOUNDARY_COST;
}
