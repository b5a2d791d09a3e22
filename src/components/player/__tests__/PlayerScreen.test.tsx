import { fireEvent, screen } from '@testing-library/react-native';

import { trackPlayerModule } from '@test/doubles/FakeTrackPlayerModule';
import {
  createListeningApp,
  deleteCourse,
  getPlaybackState,
  playLesson,
  runAndSettle,
  setConnected,
  startListeningApp,
} from '@test/listeningApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';
import { buildPlaybackState } from '@test/studyBuilders';

import { PlayerScreen } from '../PlayerScreen';

async function renderPlayingLesson(startSec = 100) {
  const app = await startListeningApp();
  await playLesson(app, 0, startSec);
  return { app, ...(await renderScreen(<PlayerScreen />, app)) };
}

function getSeekBar() {
  return screen.getByRole('adjustable', { name: 'Position' });
}

function getSlider() {
  return screen.getByTestId('seek-slider', { includeHiddenElements: true });
}

function selectOption(name: string) {
  return runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

describe('with an empty queue', () => {
  it('shows a skeleton while the courses load', async () => {
    const app = createListeningApp();
    app.api.setPending('GET /courses');

    await renderScreen(<PlayerScreen />, app);

    expect(screen.getByRole('progressbar', { name: 'Loading your lesson' })).toBeVisible();
  });

  it('shows an error when the courses fail to load', async () => {
    const app = createListeningApp();
    app.networkMonitor.setConnected(false);

    await renderScreen(<PlayerScreen />, app);

    expect(screen.getByText('Couldn’t load your lesson')).toBeVisible();
  });

  it('shows the last lesson at its saved position', async () => {
    const app = await startListeningApp({
      playbackStates: [buildPlaybackState({ lessonId: 'lesson-1', positionSec: 250 })],
    });

    await renderScreen(<PlayerScreen />, app);

    expect(getSeekBar()).toHaveAccessibilityValue({ text: '4:10 of 6:00' });
  });

  it('says that nothing plays after the course is deleted', async () => {
    const { app } = await renderPlayingLesson();

    await deleteCourse(app);

    expect(screen.getByText('Nothing is playing')).toBeVisible();
  });
});

describe('the controls', () => {
  it('name the lesson within its course', async () => {
    await renderPlayingLesson();

    expect(screen.getByText('Lesson 1 of 4')).toBeVisible();
  });

  it('show the position as it advances', async () => {
    await renderPlayingLesson();

    await advanceTime(3_000);

    expect(getSeekBar()).toHaveAccessibilityValue({ text: '1:43 of 6:00' });
  });

  it('show that the audio is loading', async () => {
    trackPlayerModule.getUrlOutcome = () => 'stalls';

    await renderPlayingLesson();

    expect(screen.getByText('Loading…')).toBeVisible();
  });

  it('pause', async () => {
    await renderPlayingLesson();

    await pressButton('Pause');

    expect(trackPlayerModule.state).toBe('paused');
  });

  it.each([
    ['Back 15 seconds', 85],
    ['Forward 15 seconds', 115],
  ])('seek with "%s"', async (name, expectedSec) => {
    await renderPlayingLesson();

    await pressButton(name);

    expect(trackPlayerModule.positionSec).toBe(expectedSec);
  });

  it('seek to where the scrubber is released', async () => {
    await renderPlayingLesson();

    await runAndSettle(() => fireEvent(getSlider(), 'slidingComplete', 250));

    expect(trackPlayerModule.positionSec).toBe(250);
  });

  it('let a screen reader adjust the scrubber', async () => {
    await renderPlayingLesson();

    await runAndSettle(() =>
      fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(trackPlayerModule.positionSec).toBe(115);
  });

  it.each([0.75, 1.25, 1.5, 1.75, 2])('set the speed to %d', async (speed) => {
    await renderPlayingLesson();
    await pressButton('Speed, 1×');

    await selectOption(`${speed}×`);

    expect(trackPlayerModule.rate).toBe(speed);
  });

  it('count the sleep timer down', async () => {
    await renderPlayingLesson();
    await pressButton('Sleep timer, Off');
    await selectOption('15 minutes');

    await advanceTime(61_000);

    expect(screen.getByRole('button', { name: 'Sleep timer, 14 minutes' })).toBeVisible();
  });

  it('download the lesson', async () => {
    await renderPlayingLesson();

    await pressButton('Download');

    expect(screen.getByText('Downloaded')).toBeVisible();
  });
});

describe('the menu', () => {
  it('marks the lesson as done', async () => {
    const { app } = await renderPlayingLesson();
    await pressButton('Lesson options');

    await pressButton('Mark as done');

    expect(getPlaybackState(app)?.completedAt).toEqual(expect.any(String));
  });

  it('turns autoplay off', async () => {
    const { app } = await renderPlayingLesson();
    await pressButton('Lesson options');

    fireEvent.press(screen.getByRole('switch', { name: /Play the next lesson/ }));

    expect(app.services.playback.settings.store.getState().isAutoplayEnabled).toBe(false);
  });

  it.each([
    ['Take the quiz', '/lessons/lesson-0/quiz'],
    ['Go to course', '/courses/course-1'],
  ])('leads from "%s" to %s', async (name, expectedPathname) => {
    const { getPathname } = await renderPlayingLesson();
    await pressButton('Lesson options');

    await pressButton(name);

    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('a failure', () => {
  it('says that an offline lesson is not downloaded', async () => {
    const { app } = await renderPlayingLesson();
    await setConnected(app, false);

    await runAndSettle(() => trackPlayerModule.setState('error'));

    expect(screen.getByRole('alert')).toHaveTextContent(/This lesson isn’t downloaded/);
  });

  it('can be retried', async () => {
    trackPlayerModule.getUrlOutcome = () => 'fails';
    await renderPlayingLesson();
    trackPlayerModule.getUrlOutcome = () => 'plays';

    await pressButton('Retry');

    expect(trackPlayerModule.state).toBe('playing');
  });
});

it('leads to the quiz at the end of the lesson', async () => {
  const { getPathname } = await renderPlayingLesson(358);

  await advanceTime(3_000);

  expect(getPathname()).toBe('/lessons/lesson-0/quiz');
});

it('leads to the session player during a session', async () => {
  const app = await startListeningApp();
  await runAndSettle(() => app.services.studySession.startSession(10));

  const { getPathname } = await renderScreen(<PlayerScreen />, app);

  expect(getPathname()).toBe('/session');
});
