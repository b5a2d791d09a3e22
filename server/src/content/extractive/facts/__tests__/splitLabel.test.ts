import { expect, it } from 'vitest';
import { splitLabel } from '../splitLabel.ts';

it.each([
  ['Half-life: the time to halve', undefined, 'Half-life'],
  ['apnea - absence of breathing', undefined, 'apnea'],
  ['Old age—The risk is higher.', undefined, 'Old age'],
  ['Night flights. Lights are required.', 'Night flights.', 'Night flights'],
  ['Blood pressure (BP): the force on an artery', 'Blood pressure', 'Blood pressure (BP)'],
  ['Insulin lowers glucose.', 'Insulin', ''],
  ['Signs include: thirst and fatigue', undefined, ''],
  ['If dizzy: sit down', undefined, ''],
  ['Business Plan - Annual Billing', undefined, ''],
  ['Power = voltage x current', undefined, ''],
])('finds in %j, with %j emphasized, the label %j', (text, label, expected) => {
  expect(splitLabel({ kind: 'paragraph', index: 0, pageNumber: null, text, label }).label).toBe(expected);
});
