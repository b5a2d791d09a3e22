import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildCourse, buildProAccount } from '@test/builders';
import { startStudyApp } from '@test/studyApp';

import { accountQueryKey } from '../account';
import { courseListQueryKey } from '../courses';
import { toCourseSummary } from '../courseSummaries';

async function startAppWithCachedAccount() {
  const app = await startStudyApp();
  app.services.queryClient.setQueryData(accountQueryKey, buildProAccount());
  return app;
}

it.each([
  [accountQueryKey, buildProAccount()],
  [courseListQueryKey, [toCourseSummary(buildCourse())]],
])('restores the query %j a year later', async (queryKey, data) => {
  jest.setSystemTime(new Date('2027-01-08'));
  const app = await startStudyApp();
  app.services.queryClient.setQueryData(queryKey, data);
  jest.setSystemTime(new Date('2028-01-08'));

  await app.restart();

  expect(app.services.queryClient.getQueryData(queryKey)).toEqual(data);
});

it('refetches a restored query when it is first used', async () => {
  const app = await startAppWithCachedAccount();
  await app.restart();
  const queryFn = jest.fn(() => buildProAccount());

  await app.services.queryClient.fetchQuery({ queryKey: accountQueryKey, queryFn });

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('discards stored data of another shape', async () => {
  const app = await startAppWithCachedAccount();
  await AsyncStorage.setItem('rehear.v1.query.account', '{"user":{}}');

  await app.restart();

  expect(app.services.queryClient.getQueryData(accountQueryKey)).toBeUndefined();
});

it('writes nothing for an unchanged response', async () => {
  const app = await startAppWithCachedAccount();
  jest.mocked(AsyncStorage.setItem).mockClear();

  app.services.queryClient.setQueryData(accountQueryKey, buildProAccount());

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('gives the next user no cached data', async () => {
  const { queryClient, session } = (await startAppWithCachedAccount()).services;
  await session.signOut();

  await session.signIn('token-2', { userId: 'user-2', isOnboarded: true });

  expect(queryClient.getQueryData(accountQueryKey)).toBeUndefined();
});
