import { expect, it } from 'vitest';
import { repeatsFact } from '../repeatsFact.ts';
import { createFact } from './fixtures.ts';

const RULE = 'The pilot must check the fuel level before each flight.';

it.each([
  ['Fuel', 'A pilot must check fuel levels before each flight.', true],
  ['Key safety rules', 'The pilot must check the fuel quantity before each flight.', true],
  ['Fuel', 'The pilot must check the oil level before each flight.', false],
  ['Key safety rules', 'The pilot must check the fuel level after each flight.', false],
  ['Balloons', RULE, false],
])('under %j, %j repeats the rule on fuel: %s', (heading, sentence, expected) => {
  expect(repeatsFact(createFact(`# ${heading}`, sentence), createFact('# Fuel', RULE))).toBe(expected);
});
