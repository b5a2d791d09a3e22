import { act } from '@testing-library/react-native';

import type { StudyChanges } from '@/data/types';

import { removeAppStateListeners } from './appState';
import { buildCourse, buildLesson } from './builders';
import type { TestApp } from './createTestApp';
import { createStudyApp } from './studyApp';
import { buildStudyChanges } from './studyBuilders';

const LESSON_TITLES = ['Beta blockers', 'ACE inhibitors', 'Diuretics', 'Digoxin'];

export const LESSON_BYTE_COUNT = 2_200_000;
const CLIP_BYTE_COUNT = 90_000;

/** Four ready lessons of 6:00, each with four clips of 15 s. */
export const course = buildCourse({
  lessons: LESSON_TITLES.map((title, index) => buildLesson({ title, index })),
});

/** An app whose server has `course`. Each signed URL differs from the one before it. */
export function createListeningApp(studyChanges: Partial<StudyChanges> = {}) {
  // The apps of earlier tests share the native player, so they must not act any more.
  jest.clearAllTimers();
  removeAppStateListeners();
  const app = createStudyApp({ course });
  app.api.setResponse('POST /study/sync', ({ body }: { body: { cursor?: number } }) =>
    buildStudyChanges(body.cursor ? {} : studyChanges),
  );
  app.api.setResponse('GET /{resource}/{id}/audio', ({ path }: { path: `/${string}` }) => ({
    url: `https://media.test/${path.split('/')[2]}.mp3?signature=${app.api.getRequests(`GET ${path}`).length}`,
  }));
  app.fileStore.getRemoteByteCount = (url) =>
    url.includes('question') ? CLIP_BYTE_COUNT : LESSON_BYTE_COUNT;
  return app;
}

/** Runs `action` inside act() and settles the requests and native commands that it starts. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await Promise.all([action(), jest.advanceTimersByTimeAsync(10)]);
  });
}

/** Signs in and loads the course list, with no screen mounted. */
export async function startListeningApp(studyChanges: Partial<StudyChanges> = {}) {
  const app = createListeningApp(studyChanges);
  await app.start();
  await runAndSettle(() => app.services.catalog.refetchCourses());
  return app;
}

export function playLesson(app: TestApp, lessonIndex = 0, startSec?: number) {
  return runAndSettle(() =>
    app.services.playback.playLesson({ course, lesson: course.lessons[lessonIndex] }, startSec),
  );
}

export function downloadLessons(app: TestApp, lessonIndexes: number[]) {
  return runAndSettle(() =>
    lessonIndexes.forEach((index) => app.services.downloads.downloadLesson(course.lessons[index])),
  );
}

export function setConnected(app: TestApp, isConnected: boolean) {
  return runAndSettle(() => app.networkMonitor.setConnected(isConnected));
}

/** The course leaves the list, as it does after a deletion here or on another device. */
export function deleteCourse(app: TestApp) {
  app.api.setResponse('GET /courses', { courses: [] });
  return runAndSettle(() => app.services.catalog.refetchCourses());
}

export function getPlaybackState(app: TestApp, lessonId = 'lesson-0') {
  return app.services.study.playbackStates.getRecord(lessonId);
}

export function getQueueState(app: TestApp) {
  return app.services.playback.player.store.getState();
}

export function getDownload(app: TestApp, lessonId = 'lesson-0') {
  return app.services.downloads.store.getState().downloads.get(lessonId);
}

/** Starts downloads that stay in progress until the test drives their transfers. */
export async function startTransfers(lessonIndexes = [0]) {
  const app = await startListeningApp();
  const { getRemoteByteCount } = app.fileStore;
  app.fileStore.getRemoteByteCount = () => undefined;
  await downloadLessons(app, lessonIndexes);
  app.fileStore.getRemoteByteCount = getRemoteByteCount;
  return { app, transfer: app.fileStore.transfers[0] };
}
