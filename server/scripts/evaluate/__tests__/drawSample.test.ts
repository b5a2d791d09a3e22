import { countBy, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { drawSample } from '../drawSample.ts';

const items = range(100).map((index) => ({ index, fileName: index < 90 ? 'long.pdf' : 'short.md' }));

it('draws evenly across files', () => {
  expect(countBy(drawSample(items, 10, 'a'), (item) => item.fileName)).toEqual({
    'long.pdf': 5,
    'short.md': 5,
  });
});

it('draws the same sample for the same seed', () => {
  expect(drawSample(items, 10, 'a')).toEqual(drawSample(items, 10, 'a'));
});

it('draws another sample for another seed', () => {
  expect(drawSample(items, 10, 'a')).not.toEqual(drawSample(items, 10, 'b'));
});
