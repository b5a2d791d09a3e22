import { act } from '@testing-library/react-native';

import { buildCourse, buildLesson } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { renderDataHook } from '@test/renderDataHook';
import { advanceTime } from '@test/renderScreen';

import { useCourse, useCourses, useDeleteCourse } from '../courses';
import { toCourseSummary } from '../courseSummaries';
import { useLedger } from '../ledger';

async function renderCourseList(course = buildCourse()) {
  const app = createTestApp();
  app.api.setResponse('GET /courses', { courses: [toCourseSummary(course)] });
  return { app, list: await renderDataHook(useCourses, app) };
}

it.each([
  ['outlining', 3],
  ['generating', 3],
  ['outlined', 1],
  ['ready', 1],
] as const)(
  'requests a list with a course in status %s %i times in 10 seconds',
  async (status, expectedCount) => {
    const { app } = await renderCourseList(buildCourse({ status }));

    await advanceTime(10_000);

    expect(app.api.getRequests('GET /courses')).toHaveLength(expectedCount);
  },
);

it('gives a course from the list while offline', async () => {
  const { app } = await renderCourseList();
  act(() => app.networkMonitor.setConnected(false));

  const course = await renderDataHook(() => useCourse('course-1'), app);

  expect(course.current.data?.lessons).toMatchObject([{ title: 'Beta blockers', topics: [] }]);
});

it('copies a fetched course into the list', async () => {
  const { app, list } = await renderCourseList(buildCourse({ status: 'outlined' }));
  app.api.setResponse('GET /courses/{id}', buildCourse({ status: 'ready' }));

  await renderDataHook(() => useCourse('course-1'), app);

  expect(list.current.data).toMatchObject([{ status: 'ready' }]);
});

it('removes a deleted course from the list before the refetch', async () => {
  const { app, list } = await renderCourseList();
  app.api.setResponse('DELETE /courses/{id}');
  app.api.setPending('GET /courses');
  const deletion = await renderDataHook(useDeleteCourse, app);

  deletion.current.mutate('course-1');
  await advanceTime();

  expect(list.current.data).toEqual([]);
});

it('removes a course from the list when the server no longer has it', async () => {
  const { app, list } = await renderCourseList();
  app.api.setError('GET /courses/{id}', 404, 'notFound');

  await renderDataHook(() => useCourse('course-1'), app);

  expect(list.current.data).toEqual([]);
});

it('refetches the ledger after the deletion of a course with reserved credits', async () => {
  const { app } = await renderCourseList(buildCourse({ lessons: [buildLesson({ state: 'queued' })] }));
  app.api.setResponse('DELETE /courses/{id}');
  app.api.setResponse('GET /account/ledger', { entries: [], nextCursor: null });
  await renderDataHook(useLedger, app);
  const deletion = await renderDataHook(useDeleteCourse, app);

  deletion.current.mutate('course-1');
  await advanceTime();

  expect(app.api.getRequests('GET /account/ledger')).toHaveLength(2);
});
