import { expect, it } from 'vitest';
import { chooseCourseTitle } from '../chooseCourseTitle.ts';
import { createDocument, createParagraphs } from './fixtures.ts';

it.each([
  ['ENGINE SYSTEMS', 'notes.pdf', 'Engine Systems'],
  [null, 'engine_systems-review.pdf', 'Engine systems review'],
  [null, 'Two-stroke engines.pdf', 'Two-stroke engines'],
  [null, null, 'Fuel pump'],
])('names a document titled %j with the fallback %j as %j', (title, fallbackTitle, expected) => {
  const document = createDocument(createParagraphs(100), { title });

  expect(chooseCourseTitle(document, fallbackTitle)).toBe(expected);
});
