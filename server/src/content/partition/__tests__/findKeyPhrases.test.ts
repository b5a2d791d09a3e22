import { expect, it } from 'vitest';
import { findKeyPhrases } from '../findKeyPhrases.ts';
import { createBlocks } from './fixtures.ts';

it.each([
  [
    'puts the most repeated first',
    'The oil filter is near the spark plug. A spark plug is hot.',
    ['spark plug', 'oil filter'],
  ],
  [
    'keeps one of two that share a word',
    'The oil filter is new. An oil filter is under the oil pump.',
    ['oil filter'],
  ],
  [
    'ends a phrase before a verb that looks like a noun',
    'The nucleus stores the genome.',
    ['nucleus', 'genome'],
  ],
  ['skips units', 'The oil filter is changed after 50 hours.', ['oil filter']],
  ['skips vague nouns', 'In this case, the oil filter is an example.', ['oil filter']],
])('%s', (_description, text, expected) => {
  expect(findKeyPhrases(createBlocks([text]))).toEqual(expected);
});

it('returns the terms of a glossary', () => {
  const blocks = createBlocks(['Lift: the upward force.']).map((block) => ({ ...block, label: 'Lift' }));

  expect(findKeyPhrases(blocks)).toEqual(['Lift']);
});
