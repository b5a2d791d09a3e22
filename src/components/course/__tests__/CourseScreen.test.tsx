import { act, screen } from '@testing-library/react-native';

import { getCourseListQueryOptions } from '@/data/courses';
import { buildCourse, buildLesson } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { CourseScreen } from '../CourseScreen';
import { renderCourse } from './renderCourse';

const COURSE_ROUTE = 'GET /courses/course-1';
const FAILED_LESSON = buildLesson({ state: 'failed', jobId: 'job-1' });

describe('without lessons to show', () => {
  it('shows a skeleton while loading', async () => {
    const app = createTestApp();
    app.api.setPending(COURSE_ROUTE);

    await renderScreen(<CourseScreen courseId="course-1" />, app);

    expect(screen.getByLabelText('Loading the course')).toBeOnTheScreen();
  });

  it.each([
    [404, 'notFound', 'This course is gone'],
    [429, 'rateLimited', 'Couldn’t load this course'],
  ] as const)('explains a %d %s response', async (status, code, expected) => {
    const app = createTestApp();
    app.api.setError(COURSE_ROUTE, status, code);

    await renderScreen(<CourseScreen courseId="course-1" />, app);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says that the course is being outlined', async () => {
    await renderCourse({ status: 'outlining', lessons: [] });

    expect(screen.getByText('Outlining your lessons…')).toBeOnTheScreen();
  });
});

describe('generation', () => {
  it.each([
    ['queued', 'Queued'],
    ['generating', 'Generating'],
    ['ready', 'Ready'],
    ['failed', 'Failed'],
  ] as const)('shows the badge of a %s lesson', async (state, expected) => {
    await renderCourse({ lessons: [buildLesson({ state })] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('polls until nothing is in progress', async () => {
    const { app } = await renderCourse({ status: 'generating', lessons: [buildLesson({ state: 'queued' })] });
    app.api.setResponse(COURSE_ROUTE, buildCourse());

    await advanceTime(10_000);

    expect(app.api.getRequests(COURSE_ROUTE)).toHaveLength(2);
  });

  it('refetches the account when a lesson becomes ready', async () => {
    const { app } = await renderCourse({ status: 'generating', lessons: [buildLesson({ state: 'queued' })] });
    await act(() => app.services.queryClient.prefetchQuery(getCourseListQueryOptions(app.services.api)));
    app.api.setResponse(COURSE_ROUTE, buildCourse());

    await advanceTime(2_000);

    expect(app.api.getRequests('GET /account')).toHaveLength(2);
  });

  it('retries the job of a failed lesson', async () => {
    const { app } = await renderCourse({ lessons: [FAILED_LESSON] });
    app.api.setResponse('POST /jobs/job-1/retry', {});

    await pressButton('Retry Beta blockers');

    expect(app.api.getRequests('POST /jobs/job-1/retry')).toHaveLength(1);
  });

  it('opens the Paywall when a retry needs Pro', async () => {
    const { app, getPathname } = await renderCourse({ lessons: [FAILED_LESSON] });
    app.api.setError('POST /jobs/job-1/retry', 402, 'proRequired');

    await pressButton('Retry Beta blockers');

    expect(getPathname()).toBe('/paywall');
  });

  it.each([
    ['Generate rest of course', 'Generate 2 lessons'],
    ['Generate Nitrates', 'Generate 1 lesson'],
  ])('opens the estimate from "%s"', async (name, expectedTitle) => {
    const outlinedLessons = ['Diuretics', 'Nitrates'].map((title, index) =>
      buildLesson({ index: index + 1, title, state: 'outlined' }),
    );
    await renderCourse({ lessons: [buildLesson(), ...outlinedLessons] });

    await pressButton(name);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    ['Ask AI', '/documents/document-1/ask'],
    ['Source', '/documents/document-1/source'],
  ])('opens %s', async (name, expectedPathname) => {
    const { getPathname } = await renderCourse();

    await pressButton(name);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('disables Ask AI while offline', async () => {
    const { app } = await renderCourse();

    act(() => app.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', { name: 'Ask AI' })).toBeDisabled();
  });

  it('opens the outline from the menu', async () => {
    const { getPathname } = await renderCourse();
    await pressButton('Course options');

    await pressButton('View outline');

    expect(getPathname()).toBe('/courses/course-1/outline');
  });
});

describe('deletion', () => {
  async function requestDeletion() {
    await pressButton('Course options');
    await pressButton('Delete course');
  }

  it('returns to Home', async () => {
    const { app, getPathname } = await renderCourse();
    app.api.setResponse('DELETE /courses/course-1');

    await requestDeletion();

    expect(getPathname()).toBe('/');
  });

  it('sends no request when cancelled', async () => {
    const { app } = await renderCourse();
    app.dialogs.shouldConfirm = false;

    await requestDeletion();

    expect(app.api.getRequests('DELETE /courses/course-1')).toEqual([]);
  });

  it('reports a failure', async () => {
    const { app } = await renderCourse();
    app.api.setError('DELETE /courses/course-1', 500, 'internalError');

    await requestDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong on our side/);
  });
});
