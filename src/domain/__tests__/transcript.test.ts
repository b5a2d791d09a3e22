import type { Segment } from '@/data/types';

import { isSegmentCurrent } from '../transcript';

const transcript = [0.5, 10, 20].map((startSec): Segment => ({
  speaker: 'hostA',
  startSec,
  text: '',
  blockIndex: null,
}));

it.each([
  [0, 0],
  [9.5, 0],
  [9.98, 1],
  [10, 1],
  [500, 2],
])('at %d s only segment %d is current', (positionSec, expectedIndex) => {
  const currentIndexes = [0, 1, 2].filter((index) => isSegmentCurrent(transcript, index, positionSec));

  expect(currentIndexes).toEqual([expectedIndex]);
});
