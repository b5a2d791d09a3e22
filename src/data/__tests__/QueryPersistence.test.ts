import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { buildCourse, buildLesson } from '@test/builders';

import { toCourseSummary } from '../courseSummaries';
import { QueryPersistence } from '../QueryPersistence';

const PERSISTED_KEY = ['persisted'];
const UUID = '3f2b8c1e-5d4a-4c7b-9e60-1a2b3c4d5e6f';

async function startPersistence() {
  const queryClient = new QueryClient();
  const persistence = new QueryPersistence({
    queryClient,
    queryKeys: [PERSISTED_KEY],
    errorReporter: { captureError: jest.fn() },
  });
  await persistence.start();
  return { queryClient, persistence };
}

async function readAfterRestart() {
  return (await startPersistence()).queryClient.getQueryData(PERSISTED_KEY);
}

async function readStoredEntry() {
  const [[key, json]] = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return { key, json };
}

it('restores a query a year later', async () => {
  jest.setSystemTime(new Date('2027-01-08'));
  const { queryClient } = await startPersistence();
  await queryClient.fetchQuery({ queryKey: PERSISTED_KEY, queryFn: () => 'fetched' });

  jest.setSystemTime(new Date('2028-01-08'));

  expect(await readAfterRestart()).toBe('fetched');
});

it('stores no query outside queryKeys', async () => {
  const { queryClient } = await startPersistence();

  queryClient.setQueryData(['other'], 'value');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('discards an entry of another cache version', async () => {
  const { queryClient } = await startPersistence();
  await queryClient.fetchQuery({ queryKey: PERSISTED_KEY, queryFn: () => 'fetched' });
  const { key, json } = await readStoredEntry();

  await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(json), buster: '0' }));

  expect(await readAfterRestart()).toBeUndefined();
});

it('restores nothing after clearUserData', async () => {
  const { queryClient, persistence } = await startPersistence();
  await queryClient.fetchQuery({ queryKey: PERSISTED_KEY, queryFn: () => 'fetched' });

  await persistence.clearUserData();

  expect(await readAfterRestart()).toBeUndefined();
});

it('stores 30 courses of 50 lessons in under 0.5 MB', async () => {
  const { queryClient } = await startPersistence();
  const title = 'a'.repeat(80);
  const lessons = Array.from({ length: 50 }, (_, index) =>
    buildLesson({ id: UUID, courseId: UUID, index, title }),
  );
  const courses = Array.from({ length: 30 }, () =>
    toCourseSummary(buildCourse({ id: UUID, title, lessons })),
  );

  await queryClient.fetchQuery({ queryKey: PERSISTED_KEY, queryFn: () => courses });

  expect((await readStoredEntry()).json.length).toBeLessThan(500_000);
});
