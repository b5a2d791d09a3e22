import { fireEvent, screen } from '@testing-library/react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { buildLessonDetail } from '@test/builders';
import { startListeningApp } from '@test/listeningApp';
import { advanceTime, pressButton, renderApp } from '@test/renderScreen';

// Every part of a screen draws a Text or an Icon, so their calls show which parts have rendered.
jest.mock('@/components/ui/Text', () => ({ Text: jest.fn(jest.requireActual('@/components/ui/Text').Text) }));
jest.mock('@/components/ui/Icon', () => ({ Icon: jest.fn(jest.requireActual('@/components/ui/Icon').Icon) }));

const PROGRESS_INTERVAL_MS = 500;

const transcript = [0, 10, 20, 30].map((startSec) => ({
  speaker: 'hostA' as const,
  startSec,
  text: `Line at ${startSec} s`,
  blockIndex: null,
}));

/** Plays to positionSec with the transcript open above Home, and returns what the next progress event renders. */
async function getRendersOfNextTick(positionSec: number) {
  const app = await startListeningApp();
  app.api.setResponse('GET /lessons/{id}', buildLessonDetail({ transcript }));
  await renderApp('/', app);
  await pressButton(/^Up next/);
  fireEvent.press(screen.getByRole('switch', { name: 'Transcript' }));
  await advanceTime();
  await advanceTime(positionSec * 1000);
  jest.mocked(Text).mockClear();
  jest.mocked(Icon).mockClear();

  await advanceTime(PROGRESS_INTERVAL_MS);

  return [
    ...jest.mocked(Text).mock.calls.map(([{ children }]) => [children].flat().join('')),
    ...jest.mocked(Icon).mock.calls.map(([{ name }]) => name),
  ];
}

it('re-renders only the scrubber within a line', async () => {
  const renders = await getRendersOfNextTick(4.5);

  expect(renders).toEqual(['0:05', '−5:55']);
});

it('re-renders nothing for the tick at 4.5 s, which only saves the position', async () => {
  const renders = await getRendersOfNextTick(4);

  expect(renders).toEqual([]);
});

it('also re-renders the two lines whose highlight changes', async () => {
  const renders = await getRendersOfNextTick(9.5);

  expect(renders).toEqual(['Maya', 'Line at 0 s', 'Maya', 'Line at 10 s', '0:10', '−5:50']);
});
