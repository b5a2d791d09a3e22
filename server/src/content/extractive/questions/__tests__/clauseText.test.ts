import { describe, expect, it } from 'vitest';
import { parseClause } from '../../language/parseClause.ts';
import { getSimpleSubject, hasAgentSubject, invertClause, takeFirstClause } from '../clauseText.ts';

function readClause(sentence: string) {
  const clause = parseClause(sentence);
  if (!clause) throw new Error(`sentence "${sentence}" has no clause`);
  return clause;
}

describe('getSimpleSubject', () => {
  it.each([
    ['The rudder (a fin) controls yaw.', 'the rudder'],
    ['Some gliders have engines.', undefined],
    ['It controls yaw.', undefined],
  ])('reads %j as %j', (sentence, expected) => {
    expect(getSimpleSubject(readClause(sentence))).toBe(expected);
  });
});

describe('hasAgentSubject', () => {
  it.each([
    ['A new pilot with a license may fly.', true],
    ['The pilot seat is narrow.', false],
  ])('judges %j: %j', (sentence, expected) => {
    expect(hasAgentSubject(readClause(sentence))).toBe(expected);
  });
});

describe('takeFirstClause', () => {
  it.each([
    ['Ice adds weight (a lot), which lowers lift.', 'Ice adds weight'],
    ['Land early because fog forms.', 'Land early'],
    ['Carry a map and a lamp.', 'Carry a map and a lamp'],
  ])('shortens %j to %j', (text, expected) => {
    expect(takeFirstClause(text)).toBe(expected);
  });
});

describe('invertClause', () => {
  it.each([
    ['The rudder controls yaw.', 'does the rudder control'],
    ['The pilot must land.', 'must the pilot'],
    ['The glider has wings.', 'does the glider have'],
    ['Inspect the wings.', 'should you inspect'],
  ])('inverts %j to %j', (sentence, expected) => {
    expect(invertClause(readClause(sentence), '')).toBe(expected);
  });
});
