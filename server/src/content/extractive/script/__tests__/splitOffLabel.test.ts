import { describe, expect, it } from 'vitest';
import { splitOffLabel } from '../splitOffLabel.ts';
import { createFact } from './fixtures.ts';

describe('splitOffLabel', () => {
  it.each([
    ['Oliguria: low urine output', { label: 'Oliguria', body: 'low urine output.' }],
    ['Oliguria is a low output of urine.', undefined],
  ])('splits %j', (line, expected) => {
    expect(splitOffLabel(createFact(line))).toEqual(expected);
  });
});
