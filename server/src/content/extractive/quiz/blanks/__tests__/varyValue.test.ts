import { describe, expect, it } from 'vitest';
import { varyValue } from '../varyValue.ts';

describe('varyValue', () => {
  it.each([
    ['About 2 mg', ['About 3 mg', 'About 4 mg', 'About 5 mg']],
    ['2', ['3', '4', '5']],
    ['Stage II', ['Stage I', 'Stage III', 'Stage IV']],
    ['A voltmeter', ['an ammeter', 'an ohmmeter', 'a wattmeter']],
    ['IV or subcutaneous', []],
    ['5 mg for 7 days', []],
    ['A sharp knife', []],
  ])('varies "%s"', (value, expected) => {
    expect(varyValue(value)).toEqual(expected);
  });
});
