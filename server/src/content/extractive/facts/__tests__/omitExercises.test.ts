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
  {
    idea: 'a paragraph of data that ends in a task',
    lines: ['A poll asked 400 voters about taxes. Half of them agreed. Estimate the share of all voters.'],
  },
  {
    idea: 'the hypotheses of one experiment',
    lines: [
      'Coin toss experiment:',
      'Possible explanations:',
      '- The coin is bent.',
      '- The result is due to chance.',
    ],
  },
])('leaves out $idea', ({ lines }) => {
  expect(extractFacts(createBlocks(lines))).toEqual([]);
});

it('keeps the statement before a rhetorical question', () => {
  expect(extractFacts(createBlocks(['Flu kills 30,000 people a year. Why is it ignored?']))).toHaveLength(1);
});

it('does not file a general statement under the heading of a survey', () => {
  const lines = [
    '# Tax poll',
    'A poll asked 400 voters about taxes. Estimate the share of all voters.',
    'A larger sample gives a narrower interval.',
  ];

  expect(extractFacts(createBlocks(lines))[0]?.headingPath).toEqual([]);
});
