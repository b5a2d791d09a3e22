import { accountQueryKey } from '@/data/account';
import { buildAccount } from '@test/builders';
import { settleSync, startStudyApp } from '@test/studyApp';

it('sends the offline changes as one update after a restart', async () => {
  const app = await startStudyApp();
  app.api.setResponse('PATCH /account', buildAccount());
  app.networkMonitor.setConnected(false);
  await app.services.planSettings.saveSettings({ examDate: '2027-02-01', examName: null });
  await app.services.planSettings.saveSettings({ notifyTime: '07:15' });

  await app.restart();
  app.networkMonitor.setConnected(true);
  await settleSync();

  expect(app.api.getRequests('PATCH /account')).toMatchObject([
    { body: { examDate: '2027-02-01', examName: null, notifyTime: '07:15' } },
  ]);
});

it('caches the account that the server returns', async () => {
  const app = await startStudyApp();
  const account = buildAccount({ user: { examName: 'NCLEX-RN' } });
  app.api.setResponse('PATCH /account', account);
  await app.services.planSettings.saveSettings({ examName: 'NCLEX-RN' });

  await app.services.studySync.syncRecords();

  expect(app.services.queryClient.getQueryData(accountQueryKey)).toEqual(account);
});

it('keeps a change that is saved while the previous one is in flight', async () => {
  const app = await startStudyApp();
  const { planSettings, studySync } = app.services;
  app.api.setResponse('PATCH /account', async () => {
    await planSettings.saveSettings({ examName: 'CISSP' });
    return buildAccount();
  });
  await planSettings.saveSettings({ examName: 'NCLEX-RN' });

  await studySync.syncRecords();

  expect(planSettings.store.getState().unsentUpdate).toEqual({ examName: 'CISSP' });
});

it.each([
  [1, 500, 'internalError'],
  [0, 400, 'invalidRequest'],
] as const)('has %i unsent updates after status %i', async (expectedCount, status, code) => {
  const app = await startStudyApp();
  app.api.setError('PATCH /account', status, code);
  await app.services.planSettings.saveSettings({ examName: 'NCLEX-RN' });

  await app.services.studySync.syncRecords();

  expect(app.services.studySync.getUnsentWriteCount()).toBe(expectedCount);
});
