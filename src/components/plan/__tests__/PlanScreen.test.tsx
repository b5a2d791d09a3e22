import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import type { StudyChanges, User } from '@/data/types';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';
import { buildCourseWithLessons, createStudyApp } from '@test/studyApp';
import { buildCompletedState, buildQuizAttempt, buildReviewCard } from '@test/studyBuilders';

import { PlanScreen } from '../PlanScreen';

async function renderPlan(user: Partial<User> = {}, changes: Partial<StudyChanges> = {}) {
  const app = createStudyApp({ user, changes, course: buildCourseWithLessons(12) });
  return { app, ...(await renderScreen(<PlanScreen />, app)) };
}

async function confirmPicker(date: Date) {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
  await advanceTime();
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00')));

describe('states', () => {
  it('shows a skeleton while the account loads', async () => {
    const app = createStudyApp();
    app.api.setPending('GET /account');

    await renderScreen(<PlanScreen />, app);

    expect(screen.getByRole('progressbar', { name: 'Loading your plan' })).toBeOnTheScreen();
  });

  it('shows an error offline with nothing cached', async () => {
    const app = createStudyApp();
    app.networkMonitor.setConnected(false);

    await renderScreen(<PlanScreen />, app);

    expect(screen.getByText('Couldn’t load your plan')).toBeOnTheScreen();
  });

  it.each([
    ['1 lesson a day', null],
    ['3 lessons a day', '2027-01-12'],
    ['12 unfinished lessons ÷ 4 days · about 18 min', '2027-01-12'],
    ['4 days to go', '2027-01-12'],
    ['Exam day', '2027-01-08'],
    ['Exam date passed', '2027-01-07'],
  ])('shows "%s" for examDate %s', async (expected, examDate) => {
    await renderPlan({ examDate });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says when every lesson is finished', async () => {
    await renderScreen(
      <PlanScreen />,
      createStudyApp({ changes: { playbackStates: [buildCompletedState('lesson-0')] } }),
    );

    expect(screen.getByText('All lessons finished')).toBeOnTheScreen();
  });

  it('counts a lesson as soon as it is completed', async () => {
    const { app } = await renderPlan({ examDate: '2027-01-12' });

    await act(() => app.services.study.setLessonCompleted('lesson-0'));

    expect(screen.getByRole('progressbar', { name: '1 of 3 lessons finished today' })).toBeOnTheScreen();
  });

  it('does not re-render when a position is saved and synced', async () => {
    const app = createStudyApp();
    const onRender = jest.fn();
    await renderScreen(
      <Profiler id="plan" onRender={onRender}>
        <PlanScreen />
      </Profiler>,
      app,
    );
    await advanceTime(1_000);
    onRender.mockClear();

    await act(() => app.services.study.savePosition('lesson-0', 5, 1));
    await act(() => app.services.studySync.syncRecords());

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('settings', () => {
  it('recalculates the target for a date that is set offline', async () => {
    const { app } = await renderPlan();
    act(() => app.networkMonitor.setConnected(false));

    await pressButton('Add your exam date');
    await confirmPicker(new Date('2027-01-14T00:00'));

    expect(screen.getByText('2 lessons a day')).toBeOnTheScreen();
  });

  it.each([
    ['Clear the date', '2027-01-12'],
    ['Clear date', '2027-01-07'],
  ])('returns to one lesson a day after "%s" for examDate %s', async (name, examDate) => {
    await renderPlan({ examDate });

    await pressButton(name);

    expect(screen.getByText('1 lesson a day')).toBeOnTheScreen();
  });

  it.each([
    [' CISSP ', 'Exam, CISSP'],
    ['  ', 'Exam, Not set'],
  ])('shows the name "%s" as "%s"', async (text, name) => {
    await renderPlan({ examName: 'NCLEX-RN' });

    await pressButton('Exam, NCLEX-RN');
    fireEvent.changeText(screen.getByLabelText('Exam name'), text);
    await pressButton('Done');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('sends a new reminder time to the server', async () => {
    const { app } = await renderPlan();

    await pressButton('Reminder time, 7:30 PM');
    await confirmPicker(new Date('2027-01-08T06:45'));
    await advanceTime(1_000);

    expect(app.api.getRequests('PATCH /account')).toMatchObject([{ body: { notifyTime: '06:45' } }]);
  });

  it('hides the reminder time when the reminder is switched off', async () => {
    await renderPlan();

    fireEvent.press(screen.getByRole('switch', { name: 'Daily reminder' }));
    await advanceTime();

    expect(screen.queryByText('Reminder time')).not.toBeOnTheScreen();
  });

  it('links to Settings when notifications are denied', async () => {
    const app = createStudyApp();
    app.notifications.permission = 'denied';
    await renderScreen(<PlanScreen />, app);
    await advanceTime();

    await pressButton('Settings');

    expect(app.notifications.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('progress', () => {
  const changes = {
    playbackStates: [buildCompletedState('lesson-0'), buildCompletedState('lesson-1')],
    quizAttempts: [buildQuizAttempt(), buildQuizAttempt({ lessonId: 'lesson-1', score: 2 })],
    reviewCards: [
      buildReviewCard({ lessonId: 'lesson-1', dueAt: new Date('2027-01-14T04:00').toISOString() }),
    ],
  };

  it.each(['2 of 12 lessons finished', 'Quiz accuracy 75%'])('shows "%s" for a course', async (expected) => {
    await renderPlan({}, changes);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('replays a weak lesson from its start', async () => {
    const { app } = await renderPlan({}, changes);
    const playLesson = jest.spyOn(app.services.playback, 'playLesson');

    await pressButton('Replay Topic 2');

    expect(playLesson.mock.calls).toMatchObject([[{ lesson: { id: 'lesson-1' } }, 0]]);
  });

  it('labels each day of the review chart', async () => {
    await renderPlan({}, changes);

    expect(screen.getByLabelText('1 review on Thu 14 Jan')).toBeOnTheScreen();
  });

  it('offers the final review three days before the exam', async () => {
    const { getPathname } = await renderPlan({ examDate: '2027-01-11' }, changes);

    await pressButton('Final review, 1 card to see before your exam');

    expect(getPathname()).toBe('/final-review');
  });

  it('offers no final review four days before the exam', async () => {
    await renderPlan({ examDate: '2027-01-12' }, changes);

    expect(screen.queryByText('Final review')).not.toBeOnTheScreen();
  });
});
