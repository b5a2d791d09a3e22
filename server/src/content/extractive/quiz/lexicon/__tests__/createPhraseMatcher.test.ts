import { describe, expect, it } from 'vitest';
import { createPhraseMatcher } from '../createPhraseMatcher.ts';

const findMatches = createPhraseMatcher(`
  oak(s), elm(s), pine(s), fir(s)
  red oak, white oak
  ARP, DNS
  hard, soft @ # water
  Turkey, Greece
  ash + yew, larch
  elm, rose @ ^(?=#) @ flower
`);

describe('createPhraseMatcher', () => {
  it.each([
    ['lists the nearest members first', 'A fir is tall.', ['pine', 'elm', 'oak']],
    ['matches a capitalized plural', 'Oaks are tall.', ['elms', 'pines', 'firs']],
    ['prefers the longest phrase', 'A red oak is tall.', ['white oak']],
    ['matches an acronym only in capitals', 'Run arp first.', []],
    ['matches a member in its context', 'Soap fails in hard water.', ['soft']],
    ['ignores a member outside its context', 'Water is hard to carry.', []],
    ['matches a name only with its capital', 'Roast the turkey.', []],
    ['offers the fillers', 'An ash is tall.', ['yew', 'larch']],
    ['never matches a filler', 'A yew is tall.', []],
    ['prefers a set whose patterns all match', 'Elm has a flower.', ['rose']],
    ['ignores a set when one of its patterns fails', 'Elm is tall.', ['oak', 'pine', 'fir']],
    ['copies title case to the siblings', 'Red Oak is tall.', ['White Oak']],
    ['does not take a first capital for title case', 'Trees: Red oak.', ['white oak']],
  ])('%s', (_, sentence, expected) => {
    expect(findMatches(sentence).flatMap(({ siblings }) => siblings)).toEqual(expected);
  });

  it.each([
    ['Soap fails in hard water.', true],
    ['Elm has a flower.', false],
  ])('anchors the match in "%s" only if a pattern consumes the member', (sentence, expected) => {
    expect(findMatches(sentence).map(({ isAnchored }) => isAnchored)).toEqual([expected]);
  });
});
