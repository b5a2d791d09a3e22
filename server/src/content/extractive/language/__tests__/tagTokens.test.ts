import { describe, expect, it } from 'vitest';
import { decapitalizeSentence, tagTokens } from '../tagTokens.ts';

describe('tagTokens', () => {
  it('gives each token its lemma, tag and offsets', () => {
    expect(tagTokens('Gloves are')).toEqual([
      { text: 'Gloves', lemma: 'glove', pos: 'NOUN', start: 0, end: 6 },
      { text: 'are', lemma: 'be', pos: 'AUX', start: 7, end: 10 },
    ]);
  });
});

describe('decapitalizeSentence', () => {
  it.each([
    ['The pilot waits', 'the pilot waits'],
    ['A pilot waits', 'a pilot waits'],
    ['Propranolol slows the heart', 'propranolol slows the heart'],
    ['Auckland is a port', 'Auckland is a port'],
    ['New York is a port', 'New York is a port'],
    ['Bill of Rights', 'Bill of Rights'],
    ['INR is a ratio', 'INR is a ratio'],
  ])('turns %j into %j', (text, expected) => {
    expect(decapitalizeSentence(text)).toBe(expected);
  });
});
