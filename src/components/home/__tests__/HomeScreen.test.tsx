import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Course } from '@/data/types';
import { buildCourse, buildLesson } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { HomeScreen } from '../HomeScreen';

function createAppWithCourse(overrides: Partial<Course> = {}) {
  const app = createTestApp();
  app.api.setResponse('GET /courses', { courses: [buildCourse(overrides)] });
  return app;
}

it('shows a skeleton while the courses load', async () => {
  const app = createTestApp();
  app.api.setPending('GET /courses');

  await renderScreen(<HomeScreen />, app);

  expect(screen.getByRole('progressbar', { name: 'Loading your courses' })).toBeVisible();
});

it('loads the courses on a retry after a failure', async () => {
  const app = createTestApp();
  app.api.setError('GET /courses', 500);
  await renderScreen(<HomeScreen />, app);
  await screen.findByText('Couldn’t load your courses');
  app.api.setResponse('GET /courses', { courses: [buildCourse()] });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Cardiac Pharmacology,/ })).toBeVisible();
});

it('leads from the empty state to Create course', async () => {
  const { getPathname } = await renderScreen(<HomeScreen />);

  await pressButton('Create your first course');

  expect(getPathname()).toBe('/create');
});

it.each([
  ['outlining', [], 'Outlining…'],
  ['outlined', ['outlined'], '1 lesson outlined'],
  ['generating', ['ready', 'generating', 'queued'], 'Making lesson 2 of 3'],
  ['generating', ['queued'], 'In the queue'],
  ['failed', ['failed'], 'Needs a retry'],
  ['partial', ['ready', 'outlined'], '0 of 2 finished'],
] as const)(
  'describes a course with status %s and lessons %j as "%s"',
  async (status, states, expectedText) => {
    const lessons = states.map((state, index) => buildLesson({ state, index }));

    await renderScreen(<HomeScreen />, createAppWithCourse({ status, lessons }));

    expect(screen.getByRole('button', { name: `Cardiac Pharmacology, ${expectedText}` })).toBeVisible();
  },
);

it.each([
  ['outlined', '/courses/course-1/outline'],
  ['ready', '/courses/course-1'],
] as const)('opens a course with status %s at %s', async (status, expectedPathname) => {
  const { getPathname } = await renderScreen(<HomeScreen />, createAppWithCourse({ status }));

  await pressButton(/^Cardiac Pharmacology,/);

  expect(getPathname()).toBe(expectedPathname);
});

it('counts the finished lessons of a course', async () => {
  const app = createAppWithCourse({ lessons: [buildLesson({ index: 0 }), buildLesson({ index: 1 })] });
  await app.start();
  await app.services.study.setLessonCompleted('lesson-0');

  await renderScreen(<HomeScreen />, app);

  expect(screen.getByRole('button', { name: 'Cardiac Pharmacology, 1 of 2 finished' })).toBeVisible();
});

it('refetches the courses on pull to refresh', async () => {
  const app = createTestApp();
  await renderScreen(<HomeScreen />, app);
  app.api.setResponse('GET /courses', { courses: [buildCourse({ title: 'Delegation' })] });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Delegation,/ })).toBeVisible();
});

describe('after a cold start offline', () => {
  beforeEach(async () => {
    const app = createAppWithCourse();
    await renderScreen(<HomeScreen />, app);
    screen.unmount();
    app.networkMonitor.setConnected(false);
    await app.restart();
    await renderScreen(<HomeScreen />, app);
  });

  it('shows the cached courses', () => {
    expect(screen.getByRole('button', { name: /^Cardiac Pharmacology,/ })).toBeVisible();
  });

  it('shows the Offline banner', () => {
    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('disables New course', () => {
    expect(screen.getByRole('button', { name: 'New course' })).toBeDisabled();
  });
});
