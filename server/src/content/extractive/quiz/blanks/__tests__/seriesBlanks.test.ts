import { describe, expect, it } from 'vitest';
import { findSeriesBlanks } from '../seriesBlanks.ts';

describe('findSeriesBlanks', () => {
  it.each([
    ['A Stage 3 ulcer exposes fat.', ['Stage 1', 'Stage 2', 'Stage 4']],
    ['Burning oil is a Class B fire.', ['Class A', 'Class C', 'Class D']],
    ['Efficacy is first tested in phase II.', ['phase I', 'phase III', 'phase IV']],
    ['Stages 3 and 4 need surgery.', ['Stages 1 and 2', 'Stages 1 and 3', 'Stages 2 and 4']],
    ['Foam works on Class A and Class B fires.', []],
    ['Give each class a name.', []],
  ])('offers the other members for "%s"', (sentence, expected) => {
    expect(findSeriesBlanks(sentence).flatMap((blank) => blank.listAlternatives())).toEqual(expected);
  });
});
