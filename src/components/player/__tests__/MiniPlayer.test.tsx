import { screen } from '@testing-library/react-native';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import { playLesson, startListeningApp } from '@test/listeningApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { MiniPlayer } from '../MiniPlayer';

async function renderMiniPlayer(startSec = 0) {
  const app = await startListeningApp();
  await playLesson(app, 0, startSec);
  return renderScreen(<MiniPlayer />, app);
}

it('opens the Player', async () => {
  const { getPathname } = await renderMiniPlayer();

  await pressButton('Open player: Beta blockers, Cardiac Pharmacology');

  expect(getPathname()).toBe('/player');
});

it('can be closed once it is paused', async () => {
  await renderMiniPlayer();
  await pressButton('Pause');

  await pressButton('Close player');

  expect(screen.queryByText('Beta blockers')).toBeNull();
});

it('disappears when the lesson ends', async () => {
  await renderMiniPlayer(358);

  await advanceTime(3_000);

  expect(screen.queryByText('Beta blockers')).toBeNull();
});

it('says when playback has failed', async () => {
  trackPlayerModule.getUrlOutcome = () => 'fails';

  await renderMiniPlayer();

  expect(screen.getByText('Couldn’t play this lesson')).toBeVisible();
});
