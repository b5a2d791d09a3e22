import { getDownload, runAndSettle, setConnected, startTransfers } from '@test/listeningApp';

it.each([
  ['running', 'lesson-0'],
  ['queued', 'lesson-3'],
])('finishes a download that was %s when the app was killed', async (_status, lessonId) => {
  const { app } = await startTransfers([0, 1, 2, 3]);

  await runAndSettle(app.restart);

  expect(getDownload(app, lessonId)?.status).toBe('downloaded');
});

it('offers a retry after a launch with no network', async () => {
  const { app } = await startTransfers();
  await setConnected(app, false);

  await runAndSettle(app.restart);

  expect(getDownload(app)).toEqual({ status: 'failed', failure: 'transferFailed' });
});

it('starts a failed download again at the next launch', async () => {
  const { app, transfer } = await startTransfers();
  await runAndSettle(transfer.dropConnection);

  await runAndSettle(app.restart);

  expect(getDownload(app)?.status).toBe('downloaded');
});

it('does not start a cancelled download again', async () => {
  const { app } = await startTransfers();
  await runAndSettle(() => app.services.downloads.removeDownloads(['lesson-0']));

  await runAndSettle(app.restart);

  expect(getDownload(app)).toBeUndefined();
});

it('finishes a download after an expired session', async () => {
  const { app } = await startTransfers();
  const { session } = app.services;
  await runAndSettle(() => session.handleUnauthorized('Bearer token-1'));

  await runAndSettle(() => session.signIn('token-2', { userId: 'user-1', isOnboarded: true }));

  expect(getDownload(app)?.status).toBe('downloaded');
});
