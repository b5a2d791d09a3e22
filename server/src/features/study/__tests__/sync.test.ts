import { describe, expect } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';
import {
  createAttemptWrite,
  createCardWrite,
  createPlaybackWrite,
  syncWrites,
} from '../../../../test/support/studyRecords.ts';

const EARLIER = '2030-01-15T09:00:00.000Z';
const LATER = '2030-01-15T10:00:00.000Z';
const FUTURE = '2031-01-01T00:00:00.000Z';

describe('POST /study/sync', () => {
  it('returns every record to a second device', async ({ user, lesson }) => {
    const writes = [createPlaybackWrite(lesson), createCardWrite(lesson), createAttemptWrite(lesson)];
    await syncWrites(user, writes);

    const changes = await syncWrites(user, []);

    expect(changes).toEqual({
      playbackStates: [writes[0].record],
      reviewCards: [writes[1].record],
      quizAttempts: [writes[2].record],
      cursor: 1,
    });
  });

  it('omits records that have not changed since the cursor', async ({ user, lesson }) => {
    const { cursor } = await syncWrites(user, [createCardWrite(lesson)]);

    const changes = await syncWrites(user, [createPlaybackWrite(lesson)], cursor);

    expect(changes.reviewCards).toEqual([]);
  });

  it('answers an older position with the newer one', async ({ user, lesson }) => {
    const { cursor } = await syncWrites(user, [
      createPlaybackWrite(lesson, { positionSec: 540, updatedAt: LATER }),
    ]);

    const changes = await syncWrites(
      user,
      [createPlaybackWrite(lesson, { positionSec: 120, updatedAt: EARLIER })],
      cursor,
    );

    expect(changes.playbackStates).toMatchObject([{ positionSec: 540 }]);
  });

  it('keeps a newer rewind together with an earlier completion', async ({ user, lesson }) => {
    await syncWrites(user, [createPlaybackWrite(lesson, { positionSec: 5, updatedAt: LATER })]);

    const changes = await syncWrites(user, [
      createPlaybackWrite(lesson, { positionSec: 360, completedAt: EARLIER, updatedAt: EARLIER }),
    ]);

    expect(changes.playbackStates).toMatchObject([{ positionSec: 5, completedAt: EARLIER }]);
  });

  it('does not let an older grade restore a removed card', async ({ user, lesson }) => {
    await syncWrites(user, [createCardWrite(lesson, { deletedAt: LATER, updatedAt: LATER })]);

    const changes = await syncWrites(user, [createCardWrite(lesson, { updatedAt: EARLIER })]);

    expect(changes.reviewCards).toMatchObject([{ deletedAt: LATER }]);
  });

  it("clamps a timestamp from the future to the server's time", async ({ user, lesson }) => {
    const changes = await syncWrites(user, [createPlaybackWrite(lesson, { updatedAt: FUTURE })]);

    expect(changes.playbackStates).toMatchObject([{ updatedAt: '2030-01-15T12:00:00.000Z' }]);
  });

  it('does not let a resent clamped write replace a newer one', async ({ server, user, lesson }) => {
    const clampedWrite = createPlaybackWrite(lesson, { positionSec: 10, updatedAt: FUTURE });
    await syncWrites(user, [clampedWrite]);
    server.clock.advanceTime({ hours: 2 });
    await syncWrites(user, [
      createPlaybackWrite(lesson, { positionSec: 99, updatedAt: '2030-01-15T13:00:00.000Z' }),
    ]);

    const changes = await syncWrites(user, [clampedWrite]);

    expect(changes.playbackStates).toMatchObject([{ positionSec: 99 }]);
  });

  it('stores a resent quiz attempt once', async ({ user, lesson }) => {
    const write = createAttemptWrite(lesson);
    await syncWrites(user, [write]);

    const changes = await syncWrites(user, [write]);

    expect(changes.quizAttempts).toHaveLength(1);
  });

  it('applies the writes behind one for a deleted course', async ({ user, lesson }) => {
    const [otherLesson] = (await user.insertCourse()).lessons;
    await user.api.delete(`/courses/${lesson.courseId}`).expect(204);

    const changes = await syncWrites(user, [createPlaybackWrite(lesson), createPlaybackWrite(otherLesson)]);

    expect(changes.playbackStates).toMatchObject([{ lessonId: otherLesson.id }]);
  });

  it("ignores a write for another user's lesson", async ({ server, lesson }) => {
    const otherUser = await server.createUser();

    const changes = await syncWrites(otherUser, [createPlaybackWrite(lesson)]);

    expect(changes.playbackStates).toEqual([]);
  });

  it("ignores a card for another user's concept", async ({ server, lesson }) => {
    const otherUser = await server.createUser();
    const ownLesson = await otherUser.createReadyLesson();

    const changes = await syncWrites(otherUser, [createCardWrite(lesson, { lessonId: ownLesson.id })]);

    expect(changes.reviewCards).toEqual([]);
  });
});
