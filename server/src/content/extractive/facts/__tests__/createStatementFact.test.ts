import { expect, it } from 'vitest';
import { createStatementFact } from '../createStatementFact.ts';

const scope = { blockIndexes: [0], headingPath: [] };

it.each([
  ['A lien is a claim against property.', 'definition'],
  ['The pilot must yield to gliders.', 'rule'],
  ['Check the oil before each flight.', 'rule'],
  ['Veins have valves, whereas arteries have none.', 'contrast'],
  ['Ice on the wing causes drag.', 'cause'],
  ['Many grains, such as oats, have fiber.', 'example'],
  ['The owner is responsible for repairs.', 'statement'],
  ['A person is a passenger if the pilot invites them.', 'statement'],
  ['Shock is an emergency and must be treated.', 'rule'],
  ['The first step is a visual check.', 'statement'],
])('classifies %j as %s', (text, expected) => {
  expect(createStatementFact(text, scope).kind).toBe(expected);
});

it('classifies a statement under an example heading as an example', () => {
  const fact = createStatementFact('Ann must pay $5.', { ...scope, headingPath: ['Example 2'] });

  expect(fact.kind).toBe('example');
});
