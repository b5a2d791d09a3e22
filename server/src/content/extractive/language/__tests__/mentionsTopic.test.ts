import { expect, it } from 'vitest';
import { mentionsTopic } from '../mentionsTopic.ts';

it.each([
  ['A loop diuretic acts fast.', 'Loop Diuretics', true],
  ['Blood pressure falls.', 'Blood Pressure (BP)', true],
  ['A diuretic acts fast.', 'Loop Diuretics', false],
  ['Category 3 operations need a label.', 'Category 2 Operations', false],
  ['Class C airspace is busy.', 'Class B Airspace', false],
])('%j and %j give %s', (text, topic, expected) => {
  expect(mentionsTopic(text, topic)).toBe(expected);
});
