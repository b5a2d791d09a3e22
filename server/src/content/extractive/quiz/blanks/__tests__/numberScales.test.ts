import { describe, expect, it } from 'vitest';
import { createNumberScale } from '../numberScales.ts';

describe('createNumberScale', () => {
  it.each([
    [48, 'hour', [1, 2, 4, 6, 8, 12, 24, 36, 48, 72, 96]],
    [850, 'milligram', [400, 550, 700, 850, 1000, 1150, 1300]],
    [1914, 'calendarYear', [1899, 1904, 1909, 1914, 1919, 1924, 1929]],
    [92, 'percent', [50, 64, 78, 92]],
  ])('builds a scale around %j %s', (value, unit, expected) => {
    expect(createNumberScale(value, unit)).toEqual(expected);
  });
});
