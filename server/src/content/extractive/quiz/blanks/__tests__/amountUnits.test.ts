import { describe, expect, it } from 'vitest';
import { findUnit } from '../amountUnits.ts';

describe('findUnit', () => {
  it.each([
    ['Give ', '5', ' mg daily.', 'milligram'],
    ['Pay ', '$40', ' at the gate.', 'money'],
    ['The server listens on port ', '22', '.', 'port'],
    ['Drivers aged ', '70', ' renew yearly.', 'age'],
    ['The canal opened in ', '1914', '.', 'calendarYear'],
    ['A ketch has at least ', '3', ' sails.', 'none'],
    ['Read section ', '12', ' first.', undefined],
    ['It opened on ', '15', ' August.', undefined],
  ])('reads %j %j %j as %j', (before, amount, after, expected) => {
    expect(findUnit({ before, amount, after })).toBe(expected);
  });
});
