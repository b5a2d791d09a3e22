import { expect, it } from 'vitest';
import { readHeading } from '../readHeading.ts';

it.each([
  ['Morphine (MS Contin)', 'Morphine', 'phrase'],
  ['Recap: night flights', 'night flights', 'phrase'],
  ['Gliders - Overview', 'Gliders', 'phrase'],
  ['Glider - Controls', 'Glider Controls', 'phrase'],
  ['Gliders: a short history', 'Gliders', 'phrase'],
  ['Identify fire hazards', 'How to Identify fire hazards', 'phrase'],
  ['Filter the fuel', 'How to Filter the fuel', 'phrase'],
  ['Control tower signals', 'Control tower signals', 'phrase'],
  ['How to land a glider?', 'How to land a glider', 'phrase'],
  ['Why do wings stall?', 'Why do wings stall?', 'question'],
  ['When the engine fails', 'When the engine fails', 'title'],
  ['Verify Steps', 'Verify Steps', 'title'],
  [
    'Options for storing your fuel vary depending on its grade',
    'Options for storing your fuel vary depending on its grade',
    'title',
  ],
  ['Fully Loaded', 'Fully Loaded', 'title'],
  ['Fuel Checks—Before Takeoff', 'Fuel Checks, Before Takeoff', 'title'],
])('reads %j as %j, a %s', (heading, name, form) => {
  expect(readHeading(heading)).toEqual({ name, form });
});

it.each([
  'Overview',
  'An example',
  'Think back to when',
  'Quiz time!',
  'May 2020',
  'Speed=distance/time',
  '(3)',
])('finds no subject in %j', (heading) => {
  expect(readHeading(heading)).toBeUndefined();
});
