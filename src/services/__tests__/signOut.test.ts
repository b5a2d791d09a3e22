import AsyncStorage from '@react-native-async-storage/async-storage';

import { playLesson, runAndSettle, startTransfers } from '@test/listeningApp';
import { buildReviewCard } from '@test/studyBuilders';

/** Signs out with a lesson playing, a download running and unsent writes. */
async function signOutDuringActivity() {
  const { app } = await startTransfers([1]);
  const { planSettings, reminders, session, study } = app.services;
  await playLesson(app, 0, 100);
  await jest.advanceTimersByTimeAsync(2_000);
  await study.saveCards([buildReviewCard()]);
  await planSettings.saveSettings({ examName: 'NCLEX-RN' });
  await reminders.setEnabled(false);

  await runAndSettle(() => session.signOut());
  await jest.advanceTimersByTimeAsync(60_000);
  return app;
}

it('leaves no value in AsyncStorage', async () => {
  await signOutDuringActivity();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('leaves no file', async () => {
  const app = await signOutDuringActivity();

  expect([...app.fileStore.files.keys()]).toEqual([]);
});
