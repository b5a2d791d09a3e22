import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeForFlite } from '../normalizeForFlite.ts';

const SEED = 20_240_607;
const FLITE_ALPHABET = /^[a-z .,;:!?']*$/;
// A linear pass over this many characters takes under a second. A quadratic one exceeds the test's timeout.
const LONG_TEXT_LENGTH = 300_000;

const NOTATION_FRAGMENTS = [
  ...'019 .,:/-–_*[(<$§%°²⁻½^=aAIVX\0\n',
  '\uD800',
  '\uDC00',
  'mg',
  'q4h',
  'Stage ',
  'http://',
];
const fragmentArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...NOTATION_FRAGMENTS), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), weight: 1 },
);

describe('normalizeForFlite', () => {
  it('turns any string into lower-case words and punctuation', () => {
    const property = fc.property(
      fc.string({ unit: fragmentArbitrary, maxLength: 40, size: 'max' }),
      (text) => {
        expect(normalizeForFlite(text)).toMatch(FLITE_ALPHABET);
      },
    );

    fc.assert(property, { seed: SEED, numRuns: 2000 });
  });

  it('finishes on a long repetition of any string', () => {
    const property = fc.property(
      fc.string({ unit: fragmentArbitrary, minLength: 1, maxLength: 4 }),
      (text) => {
        expect(normalizeForFlite(''.padEnd(LONG_TEXT_LENGTH, text))).toMatch(FLITE_ALPHABET);
      },
    );

    fc.assert(property, { seed: SEED, numRuns: 12, examples: [['1'], [',000'], ['.'], [' '], ['A']] });
  });
});
