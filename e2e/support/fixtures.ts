import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { Learner } from './Learner';

const METRO_SOCKET_URL = /\/(hot|message)$/;

interface Fixtures {
  /** `test.use({ isSignedIn: false })` starts the page without a session. */
  isSignedIn: boolean;
  /** A new, onboarded, free account, with which `page` is signed in. */
  learner: Learner;
  /** Another device with empty storage, signed in as the same learner. */
  secondDevice: Page;
}

/** Runs a test in `context` and fails it if the app has thrown an uncaught error. */
async function runInContext(context: BrowserContext, runTest: () => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
  // Against a dev server, a file that is saved during the test would otherwise reload the page.
  await context.routeWebSocket(METRO_SOCKET_URL, () => undefined);

  await runTest();

  await context.unrouteAll({ behavior: 'ignoreErrors' });
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  isSignedIn: [true, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  learner: async ({}, provide) => provide(await Learner.create()),
  storageState: ({ isSignedIn, learner }, provide) =>
    provide(isSignedIn ? learner.getStorageState() : undefined),
  context: ({ context }, provide) => runInContext(context, () => provide(context)),
  secondDevice: async ({ browser, learner }, provide) => {
    const context = await browser.newContext({ storageState: learner.getStorageState() });
    await runInContext(context, async () => provide(await context.newPage()));
    await context.close();
  },
});

export { expect };
