import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildQuestion } from '@test/builders';
import { getSentWrites, settleSync, startStudyApp } from '@test/studyApp';
import { buildCompletedState, buildReviewCard } from '@test/studyBuilders';

it('loses no queued write over a restart', async () => {
  const app = await startStudyApp();
  app.networkMonitor.setConnected(false);
  await app.services.study.savePosition('lesson-0', 540, 1.5);
  await app.services.study.saveCards([buildReviewCard()]);
  await app.services.study.saveQuizAttempt('lesson-0', [{ question: buildQuestion(), optionIndex: 0 }]);

  await app.restart();
  app.networkMonitor.setConnected(true);
  await settleSync();

  expect(getSentWrites(app)).toMatchObject([
    { type: 'playbackState', record: { positionSec: 540, speed: 1.5 } },
    { type: 'reviewCard', record: { conceptId: 'lesson-0-concept-0' } },
    { type: 'quizAttempt', record: { answers: [0], score: 1 } },
  ]);
});

it('keeps the first completedAt when a lesson is replayed to its end', async () => {
  const playbackStates = [buildCompletedState('lesson-0', '2021-03-04T10:00:00.000Z')];
  const { study } = (await startStudyApp({ changes: { playbackStates } })).services;

  await study.savePosition('lesson-0', 360, 1);
  await study.setLessonCompleted('lesson-0');

  expect(study.playbackStates.getRecord('lesson-0')?.completedAt).toBe('2021-03-04T10:00:00.000Z');
});

describe('saving a position', () => {
  it('writes one partition of the playback states and no card', async () => {
    const { study } = (await startStudyApp({ changes: { reviewCards: [buildReviewCard()] } })).services;
    jest.mocked(AsyncStorage.multiSet).mockClear();

    await study.savePosition('lesson-0', 5, 1);

    const writtenKeys = jest
      .mocked(AsyncStorage.multiSet)
      .mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(writtenKeys).toEqual(['rehear.v1.study.playbackStates.0']);
  });

  it('notifies no subscriber of completions, cards or attempts', async () => {
    const { study } = (
      await startStudyApp({ changes: { playbackStates: [buildCompletedState('lesson-0')] } })
    ).services;
    const listener = jest.fn();
    study.completionStore.subscribe(listener);
    study.reviewCards.store.subscribe(listener);
    study.quizAttempts.store.subscribe(listener);

    await study.savePosition('lesson-0', 5, 1);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe.each([
  ['malformed JSON', '{"concept-1":'],
  ['a record of another shape', '{"concept-1":{"record":{"ease":"high"},"writeId":null}}'],
])('a partition that holds %s', (_case, json) => {
  async function restartWithInvalidPartition() {
    const app = await startStudyApp({ changes: { reviewCards: [buildReviewCard()] } });
    await AsyncStorage.setItem('rehear.v1.study.reviewCards.1', json);
    app.api.setPending('POST /study/sync');
    await app.restart();
    await settleSync();
    return app;
  }

  it('leaves the other partitions readable', async () => {
    const app = await restartWithInvalidPartition();

    expect(app.services.study.reviewCards.getRecords()).toEqual([buildReviewCard()]);
  });

  it('makes the next sync fetch every record', async () => {
    const app = await restartWithInvalidPartition();

    expect(app.api.getRequests('POST /study/sync').map(({ body }) => body)).toEqual([
      { writes: [] },
      { writes: [] },
    ]);
  });

  it('is removed, so that later starts keep their cursor', async () => {
    await restartWithInvalidPartition();

    expect(await AsyncStorage.getItem('rehear.v1.study.reviewCards.1')).toBeNull();
  });
});

it('leaves no study data on the device after sign-out', async () => {
  const app = await startStudyApp({ changes: { reviewCards: [buildReviewCard()] } });
  await app.services.study.savePosition('lesson-0', 5, 1);
  await app.services.planSettings.saveSettings({ examName: 'NCLEX-RN' });

  await app.services.session.signOut();

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('study'))).toEqual([]);
});
