import { screen } from '@testing-library/react-native';

import { course, LESSON_BYTE_COUNT, runAndSettle, startListeningApp } from '@test/listeningApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { LessonDownloadButton } from '../LessonDownloadButton';

const DOWNLOAD_LABEL = 'Download: Beta blockers, 2.2 MB';

async function renderButton() {
  const app = await startListeningApp();
  await renderScreen(<LessonDownloadButton lesson={course.lessons[0]} />, app);
  return app;
}

async function startTransfer() {
  const app = await renderButton();
  app.fileStore.getRemoteByteCount = () => undefined;
  await pressButton(DOWNLOAD_LABEL);
  return app.fileStore.transfers[0];
}

it('shows the progress', async () => {
  const transfer = await startTransfer();

  await runAndSettle(() => transfer.reportProgress(0.6 * LESSON_BYTE_COUNT));

  expect(screen.getByText('60%')).toBeVisible();
});

it('cancels a download in progress', async () => {
  await startTransfer();

  await pressButton(/^Cancel download/);

  expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeEnabled();
});

it('offers a retry after a dropped download', async () => {
  const transfer = await startTransfer();

  await runAndSettle(transfer.dropConnection);

  expect(screen.getByRole('button', { name: /^Retry download/ })).toBeEnabled();
});

it('names the freed space before it removes a download', async () => {
  const app = await renderButton();
  await pressButton(DOWNLOAD_LABEL);

  await pressButton(/^Remove download/);

  expect(app.dialogs.confirmations[0].message).toMatch(/^This frees 2\.\d MB/);
});
