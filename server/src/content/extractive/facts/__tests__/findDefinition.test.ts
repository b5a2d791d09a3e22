import { expect, it } from 'vitest';
import { findDefinition } from '../findDefinition.ts';

it.each([
  ['A lien is a claim against property.', 'lien', 'a claim against property'],
  ['Torque refers to a turning force.', 'Torque', 'a turning force'],
  ['Angina is chest pain that follows exertion.', 'Angina', 'chest pain that follows exertion'],
  ['A claim against property is called a lien.', 'lien', 'a claim against property'],
  ['The term "escrow" refers to money in trust.', 'escrow', 'money in trust'],
  ['The patella, also called the kneecap, is a small bone.', 'patella', 'a small bone'],
  ['In contract law, an offer is a promise of terms.', 'offer', 'a promise of terms'],
  ['A stall occurs when the wing loses lift.', 'stall', 'when the wing loses lift'],
])('reads %j', (sentence, term, definition) => {
  expect(findDefinition(sentence)).toEqual({ term, definition });
});

it.each([
  'In winter, a coat is a necessity.',
  'The patella is called the kneecap.',
  'The aim is a lower dose.',
  'Sleep is a very important habit.',
])('finds none in %j', (sentence) => {
  expect(findDefinition(sentence)).toBeUndefined();
});
