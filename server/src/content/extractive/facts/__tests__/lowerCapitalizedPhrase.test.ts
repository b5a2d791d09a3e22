import { expect, it } from 'vitest';
import { lowerCapitalizedPhrase } from '../lowerCapitalizedPhrase.ts';

it.each([
  ['PLAN OF ACTION', 'Plan of Action'],
  ['IV PRN', 'IV PRN'],
  ['Give it IMMEDIATELY', 'Give it IMMEDIATELY'],
])('turns %j into %j', (text, expected) => {
  expect(lowerCapitalizedPhrase(text)).toBe(expected);
});
