import { expect, it } from 'vitest';
import { findNamedSubject } from '../findNamedSubject.ts';

it.each([
  ['Hand hygiene is cheap.', 'Hand hygiene'],
  ['Loop diuretics, such as furosemide, are potent.', 'Loop diuretics'],
  ['The nurse is busy.', undefined],
  ['Patients are weighed.', undefined],
  ['Most services are free.', undefined],
  ['Heat, light and moisture are harmful.', undefined],
])('%j gives %j', (text, expected) => {
  expect(findNamedSubject(text)).toBe(expected);
});
