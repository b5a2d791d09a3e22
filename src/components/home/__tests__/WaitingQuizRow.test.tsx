import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@test/renderScreen';
import { createStudyApp } from '@test/studyApp';
import { buildCompletedState, buildQuizAttempt } from '@test/studyBuilders';

import { WaitingQuizRow } from '../WaitingQuizRow';

const playbackStates = [buildCompletedState('lesson-0')];

it('opens the quiz of a completed lesson', async () => {
  const { getPathname } = await renderScreen(
    <WaitingQuizRow />,
    createStudyApp({ changes: { playbackStates } }),
  );

  await pressButton('1 quiz waiting, Lesson 1');

  expect(getPathname()).toBe('/lessons/lesson-0/quiz');
});

it('is absent once the quiz has been taken', async () => {
  const app = createStudyApp({ changes: { playbackStates, quizAttempts: [buildQuizAttempt()] } });

  await renderScreen(<WaitingQuizRow />, app);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
