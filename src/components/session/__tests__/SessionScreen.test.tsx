import { screen } from '@testing-library/react-native';

import type { StudyChanges } from '@/data/types';
import { runAndSettle, startListeningApp } from '@test/listeningApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';
import { buildCompletedState, buildQuizAttempt, buildReviewCard } from '@test/studyBuilders';

import { SessionScreen } from '../SessionScreen';

/** These give a session of 8:00: a due card, "ACE inhibitors" with its four questions, and three older concepts. */
const STUDY_RECORDS = {
  playbackStates: [buildCompletedState('lesson-0')],
  quizAttempts: [buildQuizAttempt()],
  reviewCards: [buildReviewCard()],
};
const SESSION_DURATION_MS = 480_000;

async function renderSession(studyRecords: Partial<StudyChanges> = STUDY_RECORDS) {
  const app = await startListeningApp(studyRecords);
  await runAndSettle(() => app.services.studySession.startSession(10));
  return { app, ...(await renderScreen(<SessionScreen />, app)) };
}

it('says when no session is playing', async () => {
  await renderScreen(<SessionScreen />);

  expect(screen.getByText('No session is playing')).toBeVisible();
});

describe('the player', () => {
  it('shows the question that is spoken', async () => {
    await renderSession();

    expect(screen.getByText('Which finding means that a beta blocker is held?')).toBeVisible();
  });

  it('shows the time that is left at the current speed', async () => {
    const { app } = await renderSession();

    await runAndSettle(() => app.services.playback.settings.saveChanges({ speed: 2 }));

    expect(screen.getByText('4:00 left')).toBeVisible();
  });

  it('skips to the next item', async () => {
    await renderSession();

    await pressButton('Skip to next');

    expect(screen.getByRole('heading', { name: 'ACE inhibitors' })).toBeVisible();
  });
});

describe('the summary', () => {
  it('counts what was heard', async () => {
    await renderSession();

    await advanceTime(SESSION_DURATION_MS);

    expect(screen.getByText('You heard 1 lesson and 8 questions.')).toBeVisible();
  });

  it('counts only the finished items of a session that is ended early', async () => {
    await renderSession();
    await advanceTime(20_000);

    await pressButton('End session');

    expect(screen.getByText('You heard 1 question.')).toBeVisible();
  });

  it.each([
    [/^Grade 1 review card/, '/review'],
    [/^Quiz: ACE inhibitors/, '/lessons/lesson-1/quiz'],
  ])('leads from %s to %s', async (name, expectedPathname) => {
    const { getPathname } = await renderSession();
    await advanceTime(SESSION_DURATION_MS);

    await pressButton(name);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('says when nothing is waiting', async () => {
    await renderSession({});

    await pressButton('End session');

    expect(screen.getByText('You’re caught up')).toBeVisible();
  });

  it('is dismissed by Done', async () => {
    const { app } = await renderSession();
    await pressButton('End session');

    await pressButton('Done');

    expect(app.services.studySession.store.getState().summaryItems).toBeNull();
  });
});
