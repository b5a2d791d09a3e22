import { screen } from '@testing-library/react-native';

import { runAndSettle, setConnected, startListeningApp } from '@test/listeningApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { StudySessionRow } from '../StudySessionRow';

async function renderRow() {
  const app = await startListeningApp();
  return { app, ...(await renderScreen(<StudySessionRow />, app)) };
}

it('opens the session player with one press', async () => {
  const { getPathname } = await renderRow();

  await pressButton('Start a 20 min session');

  expect(getPathname()).toBe('/session');
});

it('is busy while the questions load', async () => {
  const { app } = await renderRow();
  app.api.setPending('GET /lessons/{id}');

  await pressButton('Start a 20 min session');

  expect(screen.getByRole('button', { name: 'Start a 20 min session' })).toBeBusy();
});

it('explains offline that nothing is downloaded', async () => {
  const { app } = await renderRow();
  await setConnected(app, false);

  await pressButton('Start a 10 min session');

  expect(app.dialogs.messages).toMatchObject([{ title: 'Nothing to play offline' }]);
});

it('links to a session in progress', async () => {
  const { app } = await renderRow();

  await runAndSettle(() => app.services.studySession.startSession(10));

  expect(screen.getByRole('button', { name: /^Study session in progress/ })).toBeVisible();
});

it('links to the summary of a session that ended on another screen', async () => {
  const { app } = await renderRow();
  await runAndSettle(() => app.services.studySession.startSession(10));

  await runAndSettle(() => app.services.studySession.endSession());

  expect(screen.getByRole('button', { name: /^Session finished/ })).toBeVisible();
});
