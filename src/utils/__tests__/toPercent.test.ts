import { toPercent } from '../toPercent';

it.each([
  [0.604, 60],
  [-1, 0],
  [1.5, 100],
  [NaN, 0],
])('converts %d to %d', (fraction, expected) => {
  expect(toPercent(fraction)).toBe(expected);
});
