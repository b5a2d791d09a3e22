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
  ['keeps a gerund that ends a phrase', 'Wheel balancing is cheap.', ['wheel balancing']],
  [
    'leaves out a detail when other phrases recur',
    'A spark plug is near the oil filter. The oil filter and the spark plug are under the intake valve.',
    ['spark plug', 'oil filter'],
  ],
  ['skips units', 'The oil filter is changed after 50 hours.', ['oil filter']],
  ['skips vague nouns', 'In this case, the oil filter is an example.', ['oil filter']],
])('%s', (_description, text, expected) => {
  expect(findKeyPhrases(createBlocks([text]))).toEqual(expected);
});

it('prefers a phrase that the rest of the document lacks', () => {
  const blocks = createBlocks([
    'The oil filter is near the spark plug. An oil filter or a spark plug is cheap.',
    'The oil filter is new.',
    'The oil filter is clean.',
  ]);

  expect(findKeyPhrases(blocks.slice(0, 1), blocks)).toEqual(['spark plug', 'oil filter']);
});

it('leads with the opening subject of a text that repeats nothing', () => {
  const blocks = createBlocks(['The Renaissance began in Italy. Oil painting spread north.']);

  expect(findKeyPhrases(blocks)[0]).toBe('Renaissance');
});
