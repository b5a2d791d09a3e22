import { buildPlaybackState } from '@test/studyBuilders';

import { getNextUpdatedAt, mergePlaybackStates } from '../syncRules';

const EARLIER = '2027-01-08T09:00:00.000Z';
const LATER = '2027-01-08T10:00:00.000Z';

describe('getNextUpdatedAt', () => {
  it('is now when the previous write is older', () => {
    expect(getNextUpdatedAt({ updatedAt: EARLIER }, new Date(LATER))).toBe(LATER);
  });

  it('is 1 ms after the previous write when the clock is behind', () => {
    expect(getNextUpdatedAt({ updatedAt: LATER }, new Date(EARLIER))).toBe('2027-01-08T10:00:00.001Z');
  });
});

describe('mergePlaybackStates', () => {
  it('keeps a newer rewind from the server over an older local position', () => {
    const localState = buildPlaybackState({ positionSec: 540, updatedAt: EARLIER });
    const serverState = buildPlaybackState({ positionSec: 30, updatedAt: LATER });

    expect(mergePlaybackStates(localState, serverState).positionSec).toBe(30);
  });

  it.each([
    [EARLIER, LATER, EARLIER],
    [EARLIER, null, EARLIER],
    [LATER, LATER, null],
    [null, null, null],
  ])('gives completedAt %s for local %s and server %s', (expected, localCompletedAt, serverCompletedAt) => {
    const localState = buildPlaybackState({ completedAt: localCompletedAt, updatedAt: LATER });
    const serverState = buildPlaybackState({ completedAt: serverCompletedAt, updatedAt: EARLIER });

    expect(mergePlaybackStates(localState, serverState).completedAt).toBe(expected);
  });
});
