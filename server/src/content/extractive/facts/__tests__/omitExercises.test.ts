import { expect, it } from 'vitest';
import { createBlocks } from '../../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../extractFacts.ts';

it.each([
  {
    idea: 'an exercise and its solution',
    lines: ['A coin lands heads 9 times. Is this result unusual?', 'The chance is about 1 in 500.'],
  },
  {
    idea: 'the tasks that follow a supposition',
    lines: [
      'Suppose that you own a shop.',
      '- Count the customers who come in during one ordinary working day of the week.',
    ],
  },
  {
    idea: 'a list that is mostly the results of an example',
    lines: ['- Our sample has 40 coins.', '- The gap is small.', '- The sample mean is 3 grams.'],
  },
])('leaves out $idea', ({ lines }) => {
  expect(extractFacts(createBlocks(lines))).toEqual([]);
});

it('keeps the statement before a rhetorical question', () => {
  expect(extractFacts(createBlocks(['Flu kills 30,000 people a year. Why is it ignored?']))).toHaveLength(1);
});
