import { describe, expect, it } from 'vitest';
import { createPhraseMatcher } from '../createPhraseMatcher.ts';

const findMatches = createPhraseMatcher(`
  oak(s), elm(s), pine(s), fir(s)
  red oak, white oak
  ARP, DNS
  hard, soft @ # water
`);

describe('createPhraseMatcher', () => {
  it.each([
    ['lists the nearest members first', 'A fir is tall.', ['pine', 'elm', 'oak']],
    ['matches a capitalized plural', 'Oaks are tall.', ['elms', 'pines', 'firs']],
    ['prefers the longest phrase', 'A red oak is tall.', ['white oak']],
    ['matches an acronym only in capitals', 'Run arp first.', []],
    ['matches a member in its context', 'Soap fails in hard water.', ['soft']],
    ['ignores a member outside its context', 'Water is hard to carry.', []],
  ])('%s', (_, sentence, expected) => {
    expect(findMatches(sentence).flatMap(({ siblings }) => siblings)).toEqual(expected);
  });
});
