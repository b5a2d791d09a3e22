import { expect, it } from 'vitest';
import { lowerTitleCase } from '../lowerTitleCase.ts';

it.each([
  ['Safety Checks Before a Dose', 'safety checks before a dose'],
  ['Fuel-Efficiency', 'fuel-efficiency'],
  ['ACE Inhibitors', 'ACE inhibitors'],
  ['The Treaty of Paris', 'the Treaty of Paris'],
  ['Trade routes of Venice', 'trade routes of Venice'],
  ['Bishop Score', 'Bishop Score'],
  ['How to Test a Fuse', 'how to test a fuse'],
])('writes %j as %j', (title, expected) => {
  expect(lowerTitleCase(title)).toBe(expected);
});
