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
  ['a past event with the cue of a rule', ['At least one glider was lost in the storm.'], 0],
  ['a reported remark', ['The instructor says that flying is a joy.'], -0.25],
  ['a statement without content', ['A pilot can slow down in many different ways.'], -0.5],
  ['the author’s own voice', ['We often enjoy flying in the early morning.'], 0.25],
])('scores %s', (_description, lines, expected) => {
  expect(scoreFact(createFact(...lines))).toBe(expected);
});
