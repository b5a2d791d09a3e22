import { expect, it } from 'vitest';
import { isModifierLabel, isTermLabel } from '../labelShape.ts';

it.each([
  ['Active transport', true],
  ['Test statistic', true],
  ['Unless', false],
  ['Maintain warmth', false],
  ['Section 2', false],
  ['7-10', false],
  ['Antidote', false],
])('isTermLabel(%j) gives %s', (label, expected) => {
  expect(isTermLabel(label)).toBe(expected);
});

it.each([
  ['Mild', true],
  ['7-10', true],
  ['Mild fever', false],
  ['Heparin', false],
])('isModifierLabel(%j) gives %s', (label, expected) => {
  expect(isModifierLabel(label)).toBe(expected);
});
