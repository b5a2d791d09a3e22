import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { TestApp } from '@test/createTestApp';
import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import { playLesson, startListeningApp } from '@test/listeningApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { Transcript } from '../Transcript';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** The lesson's second line starts at 10 s. */
async function renderTranscript(app: TestApp, startSec = 0) {
  await playLesson(app, 0, startSec);
  await renderScreen(<Transcript lessonId="lesson-0" />, app);
  scrollTo.mockClear();
}

function getCurrentLine() {
  return screen.getByRole('button', { name: /^Now playing/ });
}

function layOutCurrentLine(y: number) {
  fireEvent(getCurrentLine(), 'layout', { nativeEvent: { layout: { y } } });
}

function dragTranscript() {
  fireEvent(screen.getByTestId('transcript'), 'scrollBeginDrag');
}

it('shows a skeleton while it loads', async () => {
  const app = await startListeningApp();
  app.api.setPending('GET /lessons/{id}');

  await renderTranscript(app);

  expect(screen.getByRole('progressbar', { name: 'Loading the transcript' })).toBeVisible();
});

it('shows an error when it fails to load', async () => {
  const app = await startListeningApp();
  app.api.setError('GET /lessons/{id}', 404, 'notFound');

  await renderTranscript(app);

  expect(screen.getByText('Couldn’t load the transcript')).toBeVisible();
});

it('moves the highlight with the audio', async () => {
  await renderTranscript(await startListeningApp());

  await advanceTime(10_000);

  expect(getCurrentLine()).toHaveTextContent(/Count the apical pulse/);
});

it('seeks to a line that is pressed', async () => {
  await renderTranscript(await startListeningApp());

  await pressButton(/^Maya: Count/);

  expect(trackPlayerModule.positionSec).toBe(10);
});

it('scrolls to 96 points above the current line', async () => {
  await renderTranscript(await startListeningApp());

  layOutCurrentLine(500);

  expect(scrollTo).toHaveBeenCalledWith({ y: 404, animated: true });
});

it('yields while the learner scrolls', async () => {
  await renderTranscript(await startListeningApp());
  dragTranscript();

  layOutCurrentLine(500);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('follows again 8 s after the learner stops scrolling', async () => {
  await renderTranscript(await startListeningApp());
  dragTranscript();
  layOutCurrentLine(500);

  await advanceTime(8_000);

  expect(scrollTo).toHaveBeenCalledWith({ y: 404, animated: true });
});

it('follows again on request', async () => {
  await renderTranscript(await startListeningApp());
  dragTranscript();

  await pressButton('Back to current line');

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('keeps a source passage open when its line is no longer current', async () => {
  const app = await startListeningApp();
  await renderTranscript(app, 10);
  await pressButton('Page 2');

  await playLesson(app, 0, 0);

  expect(screen.getByText('Hold the dose when the apical pulse is under 60.')).toBeVisible();
});
