import { screen } from '@testing-library/react-native';

import type { StudyChanges } from '@/data/types';
import { getCurrentItem } from '@/domain/playbackQueue';
import { buildLesson } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { pressButton } from '@test/renderScreen';
import {
  buildCompletedState,
  buildPlaybackState,
  buildQuizAttempt,
  buildStudyChanges,
} from '@test/studyBuilders';

import { renderCourse } from './renderCourse';

function renderWithProgress(studyChanges: Partial<StudyChanges>) {
  const app = createTestApp();
  app.api.setResponse('POST /study/sync', buildStudyChanges(studyChanges));
  return renderCourse({ lessons: [buildLesson(), buildLesson({ index: 1, title: 'Nitrates' })] }, app);
}

it('opens the Player when pressed', async () => {
  const { getPathname } = await renderCourse();

  await pressButton('Beta blockers');

  expect(getPathname()).toBe('/player');
});

it('shows the time left in a partly played lesson', async () => {
  await renderWithProgress({ playbackStates: [buildPlaybackState({ positionSec: 178 })] });

  expect(screen.getByText('3:02 left')).toBeOnTheScreen();
});

it('is played by Resume when it was played last', async () => {
  const { app } = await renderWithProgress({
    playbackStates: [buildPlaybackState({ lessonId: 'lesson-1', positionSec: 178 })],
  });

  await pressButton('Resume');

  expect(getCurrentItem(app.services.playback.player.store.getState())?.id).toBe('lesson-1');
});

it('marks a completed lesson', async () => {
  await renderWithProgress({ playbackStates: [buildCompletedState('lesson-0')] });

  expect(screen.getByLabelText('Finished')).toBeOnTheScreen();
});

it('opens the waiting quiz of a completed lesson', async () => {
  const { getPathname } = await renderWithProgress({ playbackStates: [buildCompletedState('lesson-0')] });

  await pressButton('Take the quiz: Beta blockers');

  expect(getPathname()).toBe('/lessons/lesson-0/quiz');
});

it.each([0, 3])('shows a quiz score of %d', async (score) => {
  await renderWithProgress({ quizAttempts: [buildQuizAttempt({ score })] });

  expect(screen.getByText(`Quiz ${score}/4`)).toBeOnTheScreen();
});

it('shows the badge of a downloaded lesson', async () => {
  const app = createTestApp();
  await app.start();
  app.fileStore.files.set('audio/lesson-0.mp3', { text: '', byteCount: 2_200_000 });
  await app.restart();

  await renderCourse({}, app);

  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
});
