import { expect, it } from 'vitest';
import { changesQuantity } from '../changesQuantity.ts';

it.each([
  ['5 mg.', 'The dose is 5 mg per kg.', true],
  ['5 mg tablets', '5 (five) mg tablets', true],
  ['5 mg.', 'The dose is 5 mg at night.', false],
  ['At night.', 'The dose is 5 mg at night.', false],
])('judges %j from %j: %j', (excerpt, text, expected) => {
  expect(changesQuantity(excerpt, text)).toBe(expected);
});
