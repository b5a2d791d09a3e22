import { describe, expect, it } from 'vitest';
import { parseReliableClause } from '../parseReliableClause.ts';

describe('parseReliableClause', () => {
  it.each([
    ['The rudder controls yaw.', 'controls'],
    ['The board agreed the fee should rise.', undefined],
    ['Token based login', undefined],
  ])('finds in %j the verb %j', (sentence, expected) => {
    expect(parseReliableClause(sentence)?.verb.text).toBe(expected);
  });
});
