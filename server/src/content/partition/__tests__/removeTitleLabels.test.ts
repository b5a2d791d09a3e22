import { expect, it } from 'vitest';
import { removeTitleLabels } from '../removeTitleLabels.ts';

it.each([
  ['Ultimate Cheat Sheet: Optics', 'Optics'],
  ['Optics - lecture notes', 'Optics'],
  ['04 - Optics - PHYS 201: Waves, Fall 2020', 'Optics'],
  ['ASPIRIN- aspirin tablet, coated', 'ASPIRIN'],
  ['Optics: lenses and mirrors', 'Optics: lenses and mirrors'],
  ['Study guide', 'Study guide'],
])('%j becomes %j', (title, expected) => {
  expect(removeTitleLabels(title)).toBe(expected);
});
