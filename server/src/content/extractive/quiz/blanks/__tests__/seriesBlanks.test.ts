import { describe, expect, it } from 'vitest';
import { findSeriesBlanks } from '../seriesBlanks.ts';

describe('findSeriesBlanks', () => {
  it.each([
    ['A Stage 3 ulcer exposes fat.', ['Stage 1', 'Stage 2', 'Stage 4']],
    ['Burning oil is a Class B fire.', ['Class A', 'Class C', 'Class D']],
    ['Efficacy is first tested in phase II.', ['phase I', 'phase III', 'phase IV']],
    ['Foam works on Class A and Class B fires.', []],
    ['Give each class a name.', []],
  ])('offers the other members for "%s"', (sentence, expected) => {
    expect(findSeriesBlanks(sentence).flatMap((blank) => blank.listAlternatives())).toEqual(expected);
  });
});
