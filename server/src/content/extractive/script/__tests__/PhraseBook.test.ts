import { expect, it } from 'vitest';
import { PhraseBook } from '../PhraseBook.ts';

const TEMPLATES = ['Next: {}', 'Now: {}'];

it('uses each template twice and then none', () => {
  const phraseBook = new PhraseBook(0, []);

  const phrases = ['a', 'b', 'c', 'd', 'e'].map((value) => phraseBook.takePhrase(TEMPLATES, value));

  expect(phrases).toEqual(['Next: a', 'Now: b', 'Next: c', 'Now: d', undefined]);
});

it('starts the next lesson with another template', () => {
  expect(new PhraseBook(1, []).takePhrase(TEMPLATES, 'a')).toBe('Now: a');
});

it('inserts a value with dollar signs literally', () => {
  expect(new PhraseBook(0, []).takePhrase(TEMPLATES, '$$ and $&')).toBe('Next: $$ and $&');
});
