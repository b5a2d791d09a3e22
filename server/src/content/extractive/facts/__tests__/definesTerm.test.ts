import { expect, it } from 'vitest';
import { definesTerm } from '../definesTerm.ts';

it.each([
  ['Botnet', 'a network of hijacked devices'],
  ['Hashing', 'produces a fixed-length digest'],
  ['Flexion', 'the chin tucks toward the chest'],
  ['Ribosomes', 'make proteins'],
])('is true for %j: %j', (label, phrase) => {
  expect(definesTerm(label, [phrase])).toBe(true);
});

it.each([
  ['High security', 'cameras, locks, guards'],
  ['Resting pulse', '60-100 beats a minute'],
  ['Old age', 'Check the kidneys more often'],
  ['Tape', 'cheaper than disk'],
  ['Rationale', 'the patient is at risk'],
  ['Identify weaknesses', 'a scan of every host'],
  ['If I comply', 'evidence of due care'],
  ['Legal team', 'Lawyers should review the plan.'],
])('is false for %j: %j', (label, phrase) => {
  expect(definesTerm(label, [phrase])).toBe(false);
});

it('is false for the heading of a paragraph', () => {
  expect(definesTerm('Morale', ['The work is stressful.', 'Teams need rest.'])).toBe(false);
});
