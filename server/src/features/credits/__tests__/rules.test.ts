import { describe, expect, it } from 'vitest';
import { calculateEstimatedCredits, calculateExpiredCredits, calculateSettledCredits } from '../rules.ts';

describe('calculateEstimatedCredits', () => {
  it.each([
    [[], 0],
    [[0.1], 1],
    [[4.2, 4.4, 4.4], 13],
    [[4.2, 4.4, 4.5], 14],
  ])('prices %j minutes at %i credits', (minutes, expected) => {
    expect(calculateEstimatedCredits(minutes.map((estMinutes) => ({ estMinutes })))).toBe(expected);
  });
});

describe('calculateSettledCredits', () => {
  it.each([
    [0, 0],
    [1620, 27],
    [1621, 28],
    [2400, 30],
  ])('settles %i seconds against 30 reserved credits as %i', (audioDurationSec, expected) => {
    expect(calculateSettledCredits(audioDurationSec, 30)).toBe(expected);
  });
});

describe('calculateExpiredCredits', () => {
  it.each([
    { subscriptionCredits: 300, availableCredits: 300, expected: 0 },
    { subscriptionCredits: 450, availableCredits: 450, expected: 150 },
    { subscriptionCredits: 630, availableCredits: 200, expected: 200 },
  ])(
    'expires $expected of $subscriptionCredits with $availableCredits available at a grant of 150',
    (balance) => {
      expect(calculateExpiredCredits(balance, 150)).toBe(balance.expected);
    },
  );
});
