import { act, screen } from '@testing-library/react-native';

import { getCourseListQueryOptions } from '@/data/courses';
import { answerQuestions, CORRECT_OPTION, WRONG_OPTION } from '@test/quizActions';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';
import { buildCourseWithLessons, deleteStoredLessons, startStudyApp } from '@test/studyApp';
import { buildCompletedState } from '@test/studyBuilders';

import { PracticeTestScreen } from '../PracticeTestScreen';

/** An app with a cached course of seven lessons, of which the first `completedCount` are completed. */
async function startApp(completedCount: number) {
  const course = buildCourseWithLessons(7);
  const playbackStates = course.lessons.slice(0, completedCount).map(({ id }) => buildCompletedState(id));
  const app = await startStudyApp({ course, changes: { playbackStates } });
  await app.services.queryClient.prefetchQuery(getCourseListQueryOptions(app.services.api));
  await deleteStoredLessons(app);
  return app;
}

it.each([
  ['Finish a lesson first', 0],
  ['Question 1 of 8', 2],
  ['Question 1 of 20', 6],
])('shows "%s" with %i completed lessons', async (expected, completedCount) => {
  await renderScreen(<PracticeTestScreen />, await startApp(completedCount));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows a skeleton while the lessons load', async () => {
  const app = await startApp(1);
  app.api.setPending('GET /lessons/{id}');

  await renderScreen(<PracticeTestScreen />, app);

  expect(screen.getByRole('progressbar', { name: 'Loading the questions' })).toBeOnTheScreen();
});

it('shows an error when the server refuses the lessons', async () => {
  const app = await startApp(1);
  app.api.setError('GET /lessons/{id}', 429);

  await renderScreen(<PracticeTestScreen />, app);

  expect(screen.getByText('Couldn’t load the questions')).toBeOnTheScreen();
});

describe('offline', () => {
  it('draws from the lessons that are on the device', async () => {
    const app = await startApp(3);
    await app.services.lessonContent.getLesson('lesson-1');
    app.networkMonitor.setConnected(false);

    await renderScreen(<PracticeTestScreen />, app);

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('falls back to those lessons when the network never answers', async () => {
    const app = await startApp(3);
    await app.services.lessonContent.getLesson('lesson-1');
    app.api.setPending('GET /lessons/{id}');
    await renderScreen(<PracticeTestScreen />, app);

    await advanceTime(15_000);

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('says when no lesson is on the device', async () => {
    const app = await startApp(3);
    app.networkMonitor.setConnected(false);

    await renderScreen(<PracticeTestScreen />, app);

    expect(screen.getByText('No questions on this phone')).toBeOnTheScreen();
  });

  it('keeps its questions on reconnection', async () => {
    const app = await startApp(3);
    await app.services.lessonContent.getLesson('lesson-1');
    app.networkMonitor.setConnected(false);
    await renderScreen(<PracticeTestScreen />, app);

    act(() => app.networkMonitor.setConnected(true));
    await advanceTime();

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });
});

describe('after the last question', () => {
  async function completeTestWithOneMiss() {
    const app = await startApp(1);
    await renderScreen(<PracticeTestScreen />, app);
    await answerQuestions([WRONG_OPTION, CORRECT_OPTION, CORRECT_OPTION, CORRECT_OPTION]);
    return app;
  }

  it('shows the result of each lesson', async () => {
    await completeTestWithOneMiss();

    expect(screen.getByText('Topic 1')).toBeOnTheScreen();
    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  it('stores a card and no quiz attempt', async () => {
    const app = await completeTestWithOneMiss();

    expect(app.services.study.getUnsentWrites()).toMatchObject([{ type: 'reviewCard' }]);
  });

  it('starts a new test', async () => {
    await completeTestWithOneMiss();

    await pressButton('New test');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });
});
