import { screen } from '@testing-library/react-native';

import { runAndSettle, setConnected, startListeningApp } from '@test/listeningApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { StudySessionCard } from '../StudySessionCard';

async function renderCard() {
  const app = await startListeningApp();
  return { app, ...(await renderScreen(<StudySessionCard />, app)) };
}

it('is absent without a ready lesson', async () => {
  await renderScreen(<StudySessionCard />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('opens the session player with one press', async () => {
  const { getPathname } = await renderCard();

  await pressButton('Start a 20 min session');

  expect(getPathname()).toBe('/session');
});

it('is busy while the questions load', async () => {
  const { app } = await renderCard();
  app.api.setPending('GET /lessons/{id}');

  await pressButton('Start a 20 min session');

  expect(screen.getByRole('button', { name: 'Start a 20 min session' })).toBeBusy();
});

it('explains offline that nothing is downloaded', async () => {
  const { app } = await renderCard();
  await setConnected(app, false);

  await pressButton('Start a 10 min session');

  expect(app.dialogs.messages).toMatchObject([{ title: 'Nothing to play offline' }]);
});

it('links to a session in progress', async () => {
  const { app } = await renderCard();

  await runAndSettle(() => app.services.studySession.startSession(10));

  expect(screen.getByRole('button', { name: /^Study session in progress/ })).toBeVisible();
});

it('links to the summary of a session that ended on another screen', async () => {
  const { app } = await renderCard();
  await runAndSettle(() => app.services.studySession.startSession(10));

  await runAndSettle(() => app.services.studySession.endSession());

  expect(screen.getByRole('button', { name: /^Session finished/ })).toBeVisible();
});
