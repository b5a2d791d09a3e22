import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import type { Exchange } from '../planExchanges.ts';
import { splitIntoParts } from '../splitIntoParts.ts';

function createExchanges(count: number, topicIndex = -1): Exchange[] {
  return range(count).map((index) => ({
    prompt: 'Why?',
    question: undefined,
    opensTopic: index === topicIndex,
    reply: 'Because.',
    facts: [],
  }));
}

it.each([
  [2, [1, 1]],
  [24, [8, 8, 8]],
  [60, [15, 15, 15, 15]],
])('divides %i exchanges evenly', (count, expected) => {
  expect(splitIntoParts(createExchanges(count)).map((part) => part.length)).toEqual(expected);
});

it('moves a boundary to a nearby new topic', () => {
  expect(splitIntoParts(createExchanges(16, 10)).map((part) => part.length)).toEqual([10, 6]);
});
