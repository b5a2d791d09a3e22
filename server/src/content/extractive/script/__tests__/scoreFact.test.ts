import { expect, it } from 'vitest';
import { scoreFact } from '../scoreFact.ts';
import { createFact } from './fixtures.ts';

it.each([
  ['a plain statement', ['Many people enjoy flying in the early morning.'], 1],
  ['a rule', ['A pilot must report an accident to the agency.'], 2.5],
  ['a rule with a quantity', ['A pilot must report an accident within 10 days.'], 3.75],
  [
    'a statement under an emphasized heading',
    ['# Key habits', 'Many people enjoy flying in the early morning.'],
    2.25,
  ],
  ['background', ['Flying was a popular hobby in the early days.'], 0],
  ['the author’s own voice', ['We often enjoy flying in the early morning.'], 0.25],
])('scores %s', (_description, lines, expected) => {
  expect(scoreFact(createFact(...lines))).toBe(expected);
});
