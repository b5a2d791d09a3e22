import { NativeAudioPlayer } from '@/adapters/NativeAudioPlayer';
import { createAppServices } from '@/services/createAppServices';

import { buildAccount } from './builders';
import { createTestDependencies } from './createTestDependencies';
import { resetTrackPlayerModule } from './doubles/FakeTrackPlayerModule';
import { buildStudyChanges } from './studyBuilders';

export type TestApp = ReturnType<typeof createTestApp>;

/** The real services over test doubles. By default the learner is signed in, with a free account and no course. */
export function createTestApp({ isSignedIn = true, isOnboarded = true } = {}) {
  const dependencies = createTestDependencies();
  dependencies.api.setResponse('GET /health', {});
  dependencies.api.setResponse('GET /account', buildAccount());
  dependencies.api.setResponse('GET /courses', { courses: [] });
  dependencies.api.setResponse('POST /study/sync', buildStudyChanges());

  const app = {
    ...dependencies,
    services: createAppServices(dependencies),
    start: startApp,
    restart: restartApp,
  };

  /** Does nothing when the app has already started. */
  async function startApp() {
    const { session } = app.services;
    if (session.store.getState().status !== 'restoring') {
      return;
    }
    await app.services.start();
    if (isSignedIn) {
      await session.signIn('token-1', { userId: 'user-1', isOnboarded });
    }
  }

  /** A cold start: the timers of the previous services end, and new services read the same device storage. */
  async function restartApp() {
    jest.clearAllTimers();
    app.networkMonitor.removeAllListeners();
    resetTrackPlayerModule();
    app.services = createAppServices({ ...dependencies, audioPlayer: new NativeAudioPlayer() });
    await app.services.start();
  }

  return app;
}
