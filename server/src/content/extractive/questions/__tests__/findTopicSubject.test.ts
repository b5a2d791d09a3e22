import { expect, it } from 'vitest';
import { findInstructionObject, findTopicSubject } from '../findTopicSubject.ts';

it.each([
  ['Hand hygiene is cheap.', 'hand hygiene'],
  ['Loop diuretics, such as furosemide, are potent.', 'loop diuretics'],
  ['The shelf life of insulin is short.', 'the shelf life of insulin'],
  ['Apple’s supply chain is long.', 'Apple’s supply chain'],
  ['Due to the effect wind has on sails, boats heel.', undefined],
  ['The charge nurse is busy.', undefined],
  ['Patients are weighed.', undefined],
  ['NASA is busy.', undefined],
  ['Most services are free.', undefined],
  ['The next module is short.', undefined],
  ['Heat, light and moisture are harmful.', undefined],
])('finds the subject of %j: %j', (sentence, expected) => {
  expect(findTopicSubject(sentence)).toBe(expected);
});

it.each([
  ['Keep spare fuses in the cockpit.', 'spare fuses'],
  ['Keep a copy of the license.', undefined],
  ['Keep spare fuses.', undefined],
  ['Inspect and replace worn tires.', undefined],
  ['Spare fuses are cheap.', undefined],
])('finds the object of %j: %j', (sentence, expected) => {
  expect(findInstructionObject(sentence)).toBe(expected);
});
