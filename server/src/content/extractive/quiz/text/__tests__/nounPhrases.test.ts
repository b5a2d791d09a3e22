import { describe, expect, it } from 'vitest';
import { findNounPhrases } from '../nounPhrases.ts';

describe('findNounPhrases', () => {
  it.each([
    ['A long-acting insulin is given at night.', ['long-acting insulin', 'night']],
    ['The presiding judge is absent.', ['presiding judge']],
    ['Several important gate valves are open.', ['gate valves']],
    ['The sponsor signs the charter.', ['sponsor', 'charter']],
    ['Condensation forms clouds.', ['Condensation', 'clouds']],
    ['They are on Highway 66.', []],
  ])('finds the phrases of "%s"', (sentence, expected) => {
    expect(findNounPhrases(sentence).map(({ text }) => text)).toEqual(expected);
  });
});
