import { expect, it } from 'vitest';
import { createStatementFact } from '../createStatementFact.ts';

const scope = { blockIndexes: [0], headingPath: [] };

it.each([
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

it.each([
  ['A lien is a claim against property.', 'lien', 'a claim against property'],
  ['Torque refers to a turning force.', 'Torque', 'a turning force'],
  ['Angina is chest pain that follows exertion.', 'Angina', 'chest pain that follows exertion'],
])('reads %j as a definition', (text, term, definition) => {
  expect(createStatementFact(text, scope)).toMatchObject({ kind: 'definition', term, definition });
});
