import { expect, it } from 'vitest';
import { findKeyTerms } from '../findKeyTerms.ts';
import { createBlocks } from './fixtures.ts';

it('returns the terms of a glossary', () => {
  const blocks = createBlocks(['Lift: the upward force.']).map((block) => ({ ...block, label: 'Lift' }));

  expect(findKeyTerms(blocks)).toEqual(['Lift']);
});

it.each([
  [
    'the items with the most under them',
    ['- Trim', '- Flaps:', '  - They add lift and drag at low speed.'],
    ['Flaps'],
  ],
  ['nothing for prose', ['- Flaps', 'A wing makes lift by turning the air downward.'], []],
])('returns %s', (_description, lines, expected) => {
  expect(findKeyTerms(createBlocks(lines))).toEqual(expected);
});
