import type { StudyChanges } from '@/data/types';
import { removeAppStateListeners, setAppState } from '@test/appState';
import type { TestApp } from '@test/createTestApp';
import { buildPlaybackState, buildReviewCard, buildStudyChanges } from '@test/studyBuilders';
import { getSentWrites, settleSync, startStudyApp } from '@test/studyApp';

const SYNC_ROUTE = 'POST /study/sync';

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00:00Z')));

function buildCards(cardCount: number) {
  return Array.from({ length: cardCount }, (_card, index) =>
    buildReviewCard({ conceptId: `concept-${index}` }),
  );
}

/** Starts a sync and returns the function that delivers its response. */
async function startPendingSync(app: TestApp) {
  let resolveResponse: (changes: StudyChanges) => void;
  app.api.setResponse(SYNC_ROUTE, () => new Promise((resolve) => (resolveResponse = resolve)));
  void app.services.studySync.syncRecords();
  await settleSync();
  return async (changes: Partial<StudyChanges>) => {
    resolveResponse(buildStudyChanges(changes));
    await settleSync();
  };
}

describe('when the outbox is flushed', () => {
  it('sends a card a second after it is saved', async () => {
    const app = await startStudyApp();

    await app.services.study.saveCards([buildReviewCard()]);
    await jest.advanceTimersByTimeAsync(1_010);

    expect(getSentWrites(app)).toMatchObject([
      { type: 'reviewCard', record: { conceptId: 'lesson-0-concept-0' } },
    ]);
  });

  it('sends only the latest of the positions of 20 seconds', async () => {
    const app = await startStudyApp();

    for (const positionSec of [5, 10, 15, 20]) {
      await app.services.study.savePosition('lesson-0', positionSec, 1);
      await jest.advanceTimersByTimeAsync(5_010);
    }

    expect(getSentWrites(app)).toMatchObject([{ record: { positionSec: 20 } }]);
  });

  it('sends offline writes on reconnection', async () => {
    const app = await startStudyApp();
    app.networkMonitor.setConnected(false);
    await app.services.study.savePosition('lesson-0', 250, 1);

    app.networkMonitor.setConnected(true);
    await settleSync();

    expect(getSentWrites(app)).toMatchObject([{ record: { positionSec: 250 } }]);
  });

  it('fetches the changes since its cursor on return to the foreground', async () => {
    removeAppStateListeners();
    const app = await startStudyApp({ changes: { cursor: 7 } });

    await setAppState('active');

    expect(app.api.getRequests(SYNC_ROUTE).at(-1)?.body).toEqual({ writes: [], cursor: 7 });
  });

  it('splits 250 writes into three requests', async () => {
    const app = await startStudyApp();
    await app.services.study.saveCards(buildCards(250));
    const earlierRequestCount = app.api.getRequests(SYNC_ROUTE).length;

    await app.services.studySync.syncRecords();

    expect(app.api.getRequests(SYNC_ROUTE).slice(earlierRequestCount)).toHaveLength(3);
  });

  it('does not send an acknowledged write again', async () => {
    const app = await startStudyApp();
    await app.services.study.saveCards([buildReviewCard()]);
    await app.services.studySync.syncRecords();

    await app.restart();
    await settleSync();

    expect(getSentWrites(app)).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each([408, 429, 500])('resends a write with the same id 30 seconds after status %i', async (status) => {
    const app = await startStudyApp();
    app.api.setError(SYNC_ROUTE, status);
    await app.services.study.saveCards([buildReviewCard()]);
    const [write] = app.services.study.getUnsentWrites();

    await jest.advanceTimersByTimeAsync(31_010);

    expect(getSentWrites(app)).toEqual([write, write]);
  });

  it.each([403, 404])('keeps a write when a proxy answers with status %i', async (status) => {
    const app = await startStudyApp();
    app.api.setProxyError(SYNC_ROUTE, status);
    await app.services.study.saveCards([buildReviewCard()]);

    await app.services.studySync.syncRecords();

    expect(app.services.studySync.getUnsentWriteCount()).toBe(1);
  });

  it.each([
    [400, 'invalidRequest'],
    [404, 'notFound'],
    [413, 'requestTooLarge'],
  ] as const)('drops a write that is refused with status %i', async (status, code) => {
    const app = await startStudyApp();
    app.api.setError(SYNC_ROUTE, status, code);
    await app.services.study.saveCards([buildReviewCard()]);

    await app.services.studySync.syncRecords();

    expect(app.services.studySync.getUnsentWriteCount()).toBe(0);
  });

  it('delivers the other writes of a batch that holds a refused write', async () => {
    const app = await startStudyApp();
    app.services.api.use({
      onRequest: async ({ request }) =>
        (await request.clone().text()).includes('concept-1')
          ? Response.json({ code: 'invalidRequest', details: {} }, { status: 400 })
          : undefined,
    });
    await app.services.study.saveCards(buildCards(3));

    await app.services.studySync.syncRecords();

    expect(getSentWrites(app)).toMatchObject([
      { record: { conceptId: 'concept-0' } },
      { record: { conceptId: 'concept-2' } },
    ]);
  });
});

describe('conflicts', () => {
  it('keeps an offline position of 9:00 over an older server position of 2:00', async () => {
    const app = await startStudyApp();
    const deliverResponse = await startPendingSync(app);
    app.networkMonitor.setConnected(false);
    await app.services.study.savePosition('lesson-0', 540, 1);

    await deliverResponse({
      playbackStates: [buildPlaybackState({ positionSec: 120, updatedAt: '2027-01-08T14:00:00.000Z' })],
    });

    expect(app.services.study.playbackStates.getRecord('lesson-0')?.positionSec).toBe(540);
  });

  it('keeps a write that is made while the previous one is in flight', async () => {
    const app = await startStudyApp();
    await app.services.study.savePosition('lesson-0', 120, 1);
    const sentStates = app.services.study.playbackStates.getRecords();
    const deliverResponse = await startPendingSync(app);
    await app.services.study.savePosition('lesson-0', 125, 1);

    await deliverResponse({ playbackStates: sentStates });

    expect(app.services.study.getUnsentWrites()).toMatchObject([{ record: { positionSec: 125 } }]);
  });

  it('adopts the timestamp that the server has clamped', async () => {
    const app = await startStudyApp();
    await app.services.study.savePosition('lesson-0', 120, 1);
    const clampedState = buildPlaybackState({ positionSec: 120, updatedAt: '2027-01-08T14:00:00.000Z' });
    const deliverResponse = await startPendingSync(app);

    await deliverResponse({ playbackStates: [clampedState] });

    expect(app.services.study.playbackStates.getRecords()).toEqual([clampedState]);
  });
});

describe('sessions', () => {
  async function expireSessionWithUnsentWrite() {
    const app = await startStudyApp();
    app.api.setError(SYNC_ROUTE, 401);
    await app.services.study.saveCards([buildReviewCard()]);
    await jest.advanceTimersByTimeAsync(1_010);
    app.api.setPending(SYNC_ROUTE);
    return app;
  }

  it('keeps the outbox when the same user signs in after an expired session', async () => {
    const app = await expireSessionWithUnsentWrite();

    await app.services.session.signIn('token-2', { userId: 'user-1', isOnboarded: true });
    await settleSync();

    expect(app.api.getRequests(SYNC_ROUTE).at(-1)).toMatchObject({
      authorization: 'Bearer token-2',
      body: { writes: [{ type: 'reviewCard' }] },
    });
  });

  it('discards the outbox and the cursor when another user signs in', async () => {
    const app = await expireSessionWithUnsentWrite();

    await app.services.session.signIn('token-2', { userId: 'user-2', isOnboarded: true });
    await settleSync();

    expect(app.api.getRequests(SYNC_ROUTE).at(-1)?.body).toEqual({ writes: [] });
  });

  it('does not publish the failure of a request from before sign-out', async () => {
    const app = await startStudyApp();
    app.api.setPending(SYNC_ROUTE);
    void app.services.studySync.syncRecords();
    await app.services.session.signOut();

    await jest.advanceTimersByTimeAsync(15_010);

    expect(app.services.studySync.store.getState().error).toBeNull();
  });

  it('discards a response that arrives after sign-out', async () => {
    const app = await startStudyApp();
    const deliverResponse = await startPendingSync(app);
    await app.services.session.signOut();

    await deliverResponse({ reviewCards: [buildReviewCard()] });

    expect(app.services.study.reviewCards.getRecords()).toEqual([]);
  });
});
