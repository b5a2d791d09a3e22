import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { courseListQueryKey } from '@/data/courses';
import { toCourseSummary } from '@/data/courseSummaries';
import { buildCourse, buildLesson } from '@test/builders';
import { settleSync, startStudyApp } from '@test/studyApp';
import { buildCompletedState, buildQuizAttempt, buildReviewCard } from '@test/studyBuilders';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const ANDROID_MAX_TOTAL_BYTES = 6_000_000;

function buildLargeCourse() {
  const id = randomUUID();
  const lessons = Array.from({ length: 50 }, (_lesson, index) =>
    buildLesson({ id: randomUUID(), courseId: id, index, title: 't'.repeat(60) }),
  );
  return toCourseSummary(buildCourse({ id, lessons }));
}

/** Stores 30 courses of 50 completed and quizzed lessons and 2,000 long cards, all unsent. Returns each value's size. */
async function storeLargeAccount() {
  const app = await startStudyApp();
  const { queryClient, study } = app.services;
  app.networkMonitor.setConnected(false);
  const courses = Array.from({ length: 30 }, buildLargeCourse);
  const lessonIds = courses.flatMap(({ lessons }) => lessons.map(({ id }) => id));
  const cardText = { front: 'f'.repeat(300), back: 'b'.repeat(600) };

  queryClient.setQueryData(courseListQueryKey, courses);
  await study.playbackStates.saveRecords(lessonIds.map((lessonId) => buildCompletedState(lessonId)));
  await study.quizAttempts.saveRecords(
    lessonIds.map((lessonId) => buildQuizAttempt({ id: randomUUID(), lessonId })),
  );
  await study.saveCards(
    Array.from({ length: 2000 }, (_card, index) =>
      buildReviewCard({
        ...cardText,
        conceptId: randomUUID(),
        lessonId: lessonIds[index % lessonIds.length],
      }),
    ),
  );
  await settleSync();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([key, value]) => Buffer.byteLength(key + value));
}

describe('30 courses with 2,000 cards', () => {
  it('fit the limit of Android AsyncStorage for one value', async () => {
    const byteCounts = await storeLargeAccount();

    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  it('fit the limit of Android AsyncStorage in total', async () => {
    const byteCounts = await storeLargeAccount();

    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
  });
});
