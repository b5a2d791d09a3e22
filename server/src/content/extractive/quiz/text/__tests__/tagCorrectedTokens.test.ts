import { describe, expect, it } from 'vitest';
import { tagCorrectedTokens } from '../tagCorrectedTokens.ts';

describe('tagCorrectedTokens', () => {
  it.each([
    ['The sponsor signs the charter.', 'signs', 'VERB'],
    ['Condensation forms clouds.', 'forms', 'VERB'],
    ['The road signs are blue.', 'signs', 'NOUN'],
  ])('tags in %j the word %j as %s', (sentence, word, expected) => {
    expect(tagCorrectedTokens(sentence).find(({ text }) => text === word)?.pos).toBe(expected);
  });
});
