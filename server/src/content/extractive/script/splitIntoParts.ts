import { clamp, maxBy, range } from 'es-toolkit';
import type { Exchange } from './planExchanges.ts';

const MIN_PART_COUNT = 2;
const MAX_PART_COUNT = 4;
const EXCHANGES_PER_PART = 8;
const NEW_TOPIC_SCORE = 3;
const PROMPT_SCORE = 2.5;
/** A boundary moves by at most this share of a part's length. */
const MAX_SHIFT_SHARE = 0.4;

/** Divides a lesson into parts of similar length, each starting at a new topic or a question where one is near. */
export function splitIntoParts(exchanges: Exchange[]): Exchange[][] {
  const partCount = clamp(Math.round(exchanges.length / EXCHANGES_PER_PART), MIN_PART_COUNT, MAX_PART_COUNT);
  const partLength = exchanges.length / partCount;
  const maxShift = Math.floor(partLength * MAX_SHIFT_SHARE);
  const boundaries = range(1, partCount).map((partIndex) => {
    const evenIndex = Math.ceil(partIndex * partLength);
    const indexes = range(evenIndex - maxShift, evenIndex + maxShift + 1);
    return (
      maxBy(indexes, (index) => scoreOpening(exchanges[index]) - Math.abs(index - evenIndex)) ?? evenIndex
    );
  });
  return [0, ...boundaries].map((start, index) => exchanges.slice(start, boundaries[index]));
}

function scoreOpening(exchange: Exchange | undefined): number {
  if (!exchange?.prompt) return 0;
  return PROMPT_SCORE + (exchange.opensTopic ? NEW_TOPIC_SCORE : 0);
}
