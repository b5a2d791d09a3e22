import type { CourseSummary, StudyChanges, StudyWrite, User } from '@/data/types';

import { buildAccount, buildCourse, buildLesson, buildLessonDetail } from './builders';
import { createTestApp, type TestApp } from './createTestApp';
import { buildStudyChanges } from './studyBuilders';

interface StudyAppOptions {
  user?: Partial<User>;
  course?: CourseSummary;
  /** The study records that the server holds. */
  changes?: Partial<StudyChanges>;
}

/** A course of ready lessons with the titles "Topic 1", "Topic 2" and so on. */
export function buildCourseWithLessons(lessonCount: number) {
  return buildCourse({
    lessons: Array.from({ length: lessonCount }, (_lesson, index) =>
      buildLesson({ index, title: `Topic ${index + 1}` }),
    ),
  });
}

/** An app whose server holds one course, the detail of its lessons and the given study records. */
export function createStudyApp({ user, course = buildCourse(), changes }: StudyAppOptions = {}) {
  const app = createTestApp();
  app.api.setResponse('GET /account', buildAccount({ user }));
  app.api.setResponse('GET /courses', { courses: [course] });
  app.api.setResponse('POST /study/sync', buildStudyChanges(changes));
  for (const lesson of course.lessons) {
    app.api.setResponse(`GET /lessons/${lesson.id}`, buildLessonDetail(lesson));
  }
  return app;
}

/** Lets the requests in flight finish, without reaching a sync delay. */
export function settleSync() {
  return jest.advanceTimersByTimeAsync(10);
}

/** A started app that has completed its first sync, for tests without a screen. */
export async function startStudyApp(options?: StudyAppOptions) {
  const app = createStudyApp(options);
  await app.start();
  await settleSync();
  return app;
}

/** Waits for the background fetch of lesson content, then deletes what it stored. */
export async function deleteStoredLessons(app: TestApp) {
  await settleSync();
  await app.fileStore.deleteDirectory('lessons');
}

export function getSentWrites(app: TestApp) {
  return app.api
    .getRequests('POST /study/sync')
    .flatMap(({ body }) => (body as { writes: StudyWrite[] }).writes);
}
