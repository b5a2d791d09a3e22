import { expect, it } from 'vitest';
import { createTableRow, type DraftBlock } from '../../draftBlock.ts';
import { nameTableRows } from '../nameTableRows.ts';

it.each([
  ['Table 2: Side Effects Reported in a Trial', 'Side Effects: Rash; Drug: 4%'],
  ['Table 2: A Comparison', 'Rash; Drug: 4%'],
  ['The trial lasted a year.', 'Rash; Drug: 4%'],
])('reads a row of percentages after %j as %j', (text, expected) => {
  const blocks: DraftBlock[] = [
    { kind: 'paragraph', pageNumber: 1, text },
    createTableRow(['', 'Drug'], ['Rash', '4%'], 1),
  ];

  expect(nameTableRows(blocks)[1]?.text).toBe(expected);
});
