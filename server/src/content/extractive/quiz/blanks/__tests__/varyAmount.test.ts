import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { varyAmount } from '../varyAmount.ts';

const SEEDS = range(40).map(String);

describe('varyAmount', () => {
  it.each([
    ['500', 'milligram', ['250', '300', '400', '750', '1,000', '1,500']],
    ['850', 'milligram', ['400', '550', '700', '1,000', '1,150', '1,300']],
    ['24', 'hour', ['6', '8', '12', '36', '48', '72']],
    ['95%', 'percent', ['80%', '85%', '90%', '98%', '99%']],
    ['256', 'bit', ['32', '64', '128', '512', '1,024', '2,048']],
    ['1914', 'calendarYear', ['1899', '1904', '1909', '1919', '1924', '1929']],
    ['7.35-7.45', 'pH', ['7.05-7.15', '7.15-7.25', '7.25-7.35', '7.45-7.55', '7.55-7.65', '7.65-7.75']],
    ['110-160', 'beat', ['80-130', '90-140', '100-150', '120-170', '130-180', '140-190']],
    ['ten', 'year', ['two', 'three', 'five', 'fifteen', 'twenty', 'thirty']],
    ['2', 'dose', ['3', '4', '5']],
  ])('draws the alternatives to %s %s from equally round neighbors', (amount, unit, expected) => {
    const alternatives = SEEDS.flatMap((seed) => varyAmount({ amount, unit, optionUnit: '', seed }));

    expect(new Set(alternatives)).toEqual(new Set(expected));
  });

  it('makes the unit singular after 1', () => {
    const alternatives = SEEDS.flatMap((seed) =>
      varyAmount({ amount: '2', unit: 'week', optionUnit: ' weeks', seed }),
    );

    expect(uniq(alternatives).toSorted()).toEqual(['1 week', '3 weeks', '4 weeks', '5 weeks']);
  });

  it('gives the correct amount every rank among the options', () => {
    const lowerCounts = SEEDS.map((seed) =>
      varyAmount({ amount: '60', unit: 'none', optionUnit: '', seed }),
    ).map((alternatives) => alternatives.filter((alternative) => Number(alternative) < 60).length);

    expect(new Set(lowerCounts)).toEqual(new Set([0, 1, 2, 3]));
  });
});
