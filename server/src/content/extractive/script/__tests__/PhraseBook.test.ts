import { expect, it } from 'vitest';
import { PhraseBook } from '../PhraseBook.ts';
import { createFacts } from './fixtures.ts';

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

it.each([
  ['Safety Checks Before a Dose', 'safety checks before a dose'],
  ['ACE Inhibitors', 'ACE inhibitors'],
  ['Powers of Congress', 'powers of Congress'],
])('writes the heading %j as %j inside a sentence', (heading, expected) => {
  const phraseBook = new PhraseBook(0, createFacts(['A bill needs the consent of Congress.']));

  expect(phraseBook.matchCase(heading)).toBe(expected);
});
