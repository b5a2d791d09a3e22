import { screen } from '@testing-library/react-native';

import { course, downloadLessons, setConnected, startListeningApp } from '@test/listeningApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { DownloadAllBar } from '../DownloadAllBar';

async function renderBar() {
  const app = await startListeningApp();
  await renderScreen(<DownloadAllBar course={course} />, app);
  return app;
}

it('downloads every ready lesson', async () => {
  await renderBar();

  await pressButton('Download all');

  expect(screen.getByText('4 of 4 downloaded')).toBeVisible();
});

it('keeps the finished downloads when the rest are cancelled', async () => {
  const app = await renderBar();
  await downloadLessons(app, [0]);
  app.fileStore.getRemoteByteCount = () => undefined;
  await pressButton('Download all');

  await pressButton('Cancel all');

  expect([...app.services.downloads.store.getState().downloads.keys()]).toEqual(['lesson-0']);
});

it('says when the disk is full', async () => {
  const app = await renderBar();
  app.fileStore.freeByteCount = 0;

  await pressButton('Download all');

  expect(screen.getByRole('alert')).toHaveTextContent(/Your phone is out of space/);
});

it('is disabled offline', async () => {
  const app = await renderBar();

  await setConnected(app, false);

  expect(screen.getByRole('button', { name: 'Download all' })).toBeDisabled();
});
