import { buildLessonDetail } from '@test/builders';
import {
  deleteCourse,
  downloadLessons,
  getDownload,
  LESSON_BYTE_COUNT,
  runAndSettle,
  setConnected,
  startListeningApp,
  startTransfers,
} from '@test/listeningApp';

const FAILED_TRANSFER = { status: 'failed', failure: 'transferFailed' };

describe('a download', () => {
  it('stores the text, the audio and the clips', async () => {
    const app = await startListeningApp();

    await downloadLessons(app, [0]);

    expect([...app.fileStore.files.keys()]).toEqual([
      'lessons/lesson-0.json',
      'audio/lesson-0.mp3',
      'audio/lesson-0.lesson-0-question-0.mp3',
      'audio/lesson-0.lesson-0-question-1.mp3',
      'audio/lesson-0.lesson-0-question-2.mp3',
      'audio/lesson-0.lesson-0-question-3.mp3',
    ]);
  });

  it('is found again after a restart', async () => {
    const app = await startListeningApp();
    await downloadLessons(app, [0]);

    await app.restart();

    expect(getDownload(app)).toEqual({ status: 'downloaded', byteCount: 2_560_000 });
  });

  it('reports its progress', async () => {
    const { app, transfer } = await startTransfers();

    transfer.reportProgress(LESSON_BYTE_COUNT / 2);

    expect(getDownload(app)).toEqual({ status: 'downloading', progress: 0.5 });
  });

  it('waits while three others run', async () => {
    const { app } = await startTransfers([0, 1, 2, 3]);

    expect(getDownload(app, 'lesson-3')).toEqual({ status: 'queued' });
  });
});

describe('a failure', () => {
  it('leaves a dropped download not downloaded', async () => {
    const { app, transfer } = await startTransfers();

    await runAndSettle(transfer.dropConnection);

    expect(getDownload(app)).toEqual(FAILED_TRANSFER);
  });

  it('leaves no audio file behind', async () => {
    const { app, transfer } = await startTransfers();
    transfer.reportProgress(1_000);

    await runAndSettle(transfer.dropConnection);

    expect([...app.fileStore.files.keys()]).toEqual(['lessons/lesson-0.json']);
  });

  it.each([
    { status: 403, byteCount: LESSON_BYTE_COUNT },
    { status: 200, byteCount: LESSON_BYTE_COUNT - 1 },
  ])('follows a response of %j', async (response) => {
    const { app, transfer } = await startTransfers();

    await runAndSettle(() => transfer.sendResponse(response));

    expect(getDownload(app)).toEqual(FAILED_TRANSFER);
  });

  it.each([
    [29_000, 'downloading'],
    [30_000, 'failed'],
  ])('after %d ms without progress the status is %s', async (stalledMs, expectedStatus) => {
    const { app, transfer } = await startTransfers();
    await jest.advanceTimersByTimeAsync(20_000);
    transfer.reportProgress(1_000);

    await jest.advanceTimersByTimeAsync(stalledMs);

    expect(getDownload(app)?.status).toBe(expectedStatus);
  });

  it('names a disk that is full before the transfer', async () => {
    const app = await startListeningApp();
    app.fileStore.freeByteCount = LESSON_BYTE_COUNT;

    await downloadLessons(app, [0]);

    expect(getDownload(app)).toEqual({ status: 'failed', failure: 'storageFull' });
  });

  it('names a disk that fills up during the transfer', async () => {
    const { app, transfer } = await startTransfers();
    app.fileStore.freeByteCount = 0;

    await runAndSettle(transfer.dropConnection);

    expect(getDownload(app)).toEqual({ status: 'failed', failure: 'storageFull' });
  });

  it('can be retried', async () => {
    const { app, transfer } = await startTransfers();
    await runAndSettle(transfer.dropConnection);

    await downloadLessons(app, [0]);

    expect(getDownload(app)?.status).toBe('downloaded');
  });
});

describe('clips', () => {
  it('are downloaded when the server makes them after the lesson was downloaded', async () => {
    const app = await startListeningApp();
    const lesson = buildLessonDetail();
    const questions = lesson.questions.map((question) => ({ ...question, clipByteCount: null }));
    app.api.setResponse('GET /lessons/{id}', { ...lesson, questions });
    await downloadLessons(app, [0]);
    app.api.setResponse('GET /lessons/{id}', lesson);

    await jest.advanceTimersByTimeAsync(6_000);

    expect(getDownload(app)).toEqual({ status: 'downloaded', byteCount: 2_560_000 });
  });

  it('do not fail their lesson', async () => {
    const app = await startListeningApp();
    app.api.setError('GET /questions/{id}/audio', 500);

    await downloadLessons(app, [0]);

    expect(getDownload(app)).toEqual({ status: 'downloaded', byteCount: 2_200_000 });
  });

  it('are downloaded after reconnection', async () => {
    const { app, transfer } = await startTransfers();
    await setConnected(app, false);
    await runAndSettle(() => transfer.sendResponse({ status: 200, byteCount: LESSON_BYTE_COUNT }));

    await setConnected(app, true);
    await jest.advanceTimersByTimeAsync(6_000);

    expect(app.fileStore.getPaths('audio')).toHaveLength(5);
  });
});

describe('clean-up', () => {
  it('cancels running and queued downloads', async () => {
    const { app } = await startTransfers([0, 1, 2, 3]);

    await runAndSettle(() =>
      app.services.downloads.removeDownloads(['lesson-0', 'lesson-1', 'lesson-2', 'lesson-3']),
    );

    expect([app.fileStore.transfers, app.fileStore.getPaths('audio')]).toEqual([[], []]);
  });

  it('deletes partial files at launch', async () => {
    const { app, transfer } = await startTransfers();
    transfer.reportProgress(1_000);

    await app.restart();

    expect(app.fileStore.getPaths('partial')).toEqual([]);
  });

  it('frees the files of a deleted course', async () => {
    const app = await startListeningApp();
    await downloadLessons(app, [0, 1]);

    await deleteCourse(app);

    expect(app.fileStore.files.size).toBe(0);
  });

  it('frees every file on sign-out', async () => {
    const app = await startListeningApp();
    await downloadLessons(app, [0, 1]);

    await runAndSettle(() => app.services.session.signOut());

    expect(app.fileStore.files.size).toBe(0);
  });

  it('keeps the files when the session only expires', async () => {
    const app = await startListeningApp();
    await downloadLessons(app, [0]);

    await runAndSettle(() => app.services.session.handleUnauthorized('Bearer token-1'));

    expect(app.fileStore.files.size).toBe(6);
  });
});
