import { screen } from '@testing-library/react-native';

import { createListeningApp, downloadLessons, setConnected, startListeningApp } from '@test/listeningApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { DownloadsScreen } from '../DownloadsScreen';

async function renderWithDownloads() {
  const app = await startListeningApp();
  await downloadLessons(app, [0, 1]);
  await setConnected(app, false);
  await renderScreen(<DownloadsScreen />, app);
  return app;
}

it('shows a skeleton while the courses load', async () => {
  const app = createListeningApp();
  app.api.setPending('GET /courses');

  await renderScreen(<DownloadsScreen />, app);

  expect(screen.getByRole('progressbar', { name: 'Loading your downloads' })).toBeVisible();
});

it('shows an error when the courses fail to load', async () => {
  const app = createListeningApp();
  app.networkMonitor.setConnected(false);

  await renderScreen(<DownloadsScreen />, app);

  expect(screen.getByText('Couldn’t load your downloads')).toBeVisible();
});

it('says when nothing is downloaded', async () => {
  await renderScreen(<DownloadsScreen />, createListeningApp());

  expect(screen.getByText('No downloads yet')).toBeVisible();
});

it('shows the storage of each course, offline too', async () => {
  await renderWithDownloads();

  expect(screen.getByText('2 lessons · 5.1 MB')).toBeVisible();
});

it.each(['Remove downloads: Cardiac Pharmacology', 'Remove all downloads'])(
  'frees the audio with "%s"',
  async (name) => {
    const app = await renderWithDownloads();

    await pressButton(name);

    expect(app.fileStore.getPaths('audio')).toEqual([]);
  },
);

it('keeps the audio when the removal is not confirmed', async () => {
  const app = await renderWithDownloads();
  app.dialogs.shouldConfirm = false;

  await pressButton('Remove all downloads');

  expect(app.fileStore.getPaths('audio')).toHaveLength(10);
});
