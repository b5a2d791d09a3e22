import { expect, it } from 'vitest';
import { getPeriodAt } from '../plans.ts';

it.each([
  ['2027-01-30', '2027-01-31', '2027-02-28'],
  ['2027-01-31', '2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-02-28', '2027-03-31'],
  ['2027-03-30', '2027-02-28', '2027-03-31'],
  ['2028-02-29', '2028-02-29', '2028-03-31'],
])('puts %s in the month from %s to %s for a purchase on 31 January', (time, start, end) => {
  const period = getPeriodAt(new Date('2027-01-31'), 'months', new Date(time));

  expect(period).toEqual({ start: new Date(start), end: new Date(end) });
});
