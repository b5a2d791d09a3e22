import { screen } from '@testing-library/react-native';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import { setConnected, startListeningApp } from '@test/listeningApp';
import { pressButton, renderScreen } from '@test/renderScreen';
import { buildCompletedState, buildPlaybackState } from '@test/studyBuilders';

import { ListeningCard } from '../ListeningCard';

it('is absent without a ready lesson', async () => {
  await renderScreen(<ListeningCard />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('resumes the lesson that was left partway', async () => {
  const app = await startListeningApp({ playbackStates: [buildPlaybackState({ positionSec: 250 })] });
  await renderScreen(<ListeningCard />, app);

  await pressButton('Continue listening: Beta blockers, 4:10 of 6:00');

  expect(trackPlayerModule).toMatchObject({ state: 'playing', positionSec: 250 });
});

it('offers the next lesson after a finished one', async () => {
  const app = await startListeningApp({ playbackStates: [buildCompletedState('lesson-0')] });

  await renderScreen(<ListeningCard />, app);

  expect(screen.getByRole('button', { name: 'Up next: ACE inhibitors, 0:00 of 6:00' })).toBeVisible();
});

it('says offline why a lesson that is not downloaded cannot play', async () => {
  const app = await startListeningApp();
  await renderScreen(<ListeningCard />, app);
  await setConnected(app, false);

  await pressButton(/^Up next/);

  expect(app.dialogs.messages).toMatchObject([{ title: 'This lesson isn’t downloaded' }]);
});
