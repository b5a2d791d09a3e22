import { expect, it } from 'vitest';
import { createBlocks } from '../../partition/__tests__/fixtures.ts';
import { extractFacts } from '../facts/extractFacts.ts';
import { weighBlocks } from '../weighBlocks.ts';

it.each([
  ['counts a fact’s words and its question', ['Ice increases the drag.'], [11]],
  ['gives no weight to text that is not taught', ['# Ice', 'See the next page.'], [0, 0]],
  [
    'discounts a repetition',
    ['Ice increases the drag.', 'Heat reduces the power.', 'Ice increases the drag.'],
    [11, 11, 1],
  ],
  ['discounts an appendix of forms', ['# Appendix A: Checklist', 'Ice increases the drag.'], [0, 3]],
  ['does not discount a document of acronyms only', ['PIC: Pilot in Command'], [13]],
])('%s', (_description, lines, expected) => {
  const blocks = createBlocks(lines);

  expect(weighBlocks(blocks, extractFacts(blocks)).map(Math.round)).toEqual(expected);
});
