import { expect, it } from 'vitest';
import { attachPredicates } from '../attachPredicates.ts';

it.each([
  ['Heparin', ['given IV', 'prevents clots'], 'Heparin is given IV and prevents clots'],
  ['Albuterol', ['causes tremor, palpitations'], 'Albuterol causes tremor, palpitations'],
  ['Heparin', ['anticoagulant', 'prevents clots'], undefined],
  ['Causes of fever', ['associated with infection'], undefined],
  ['Treatment', ['reduces pain'], undefined],
])('joins %j and %j', (subject, phrases, expected) => {
  expect(attachPredicates(subject, phrases)).toBe(expected);
});
