import { defineConfig } from '@playwright/test';

import { EXPO_ENVIRONMENT } from './dev/expoEnvironment';
import { findChromium } from './e2e/support/findChromium';
import {
  apiUrl,
  E2E_API_PORT,
  E2E_PREVIEW_PORT,
  previewUrl,
  usesRunningServers,
} from './e2e/support/servers';

const SERVER_START_TIMEOUT_MS = 300_000;

const apiServer = {
  command: 'npm run --silent dev:e2e --prefix server',
  env: { PORT: String(E2E_API_PORT) },
  url: `${apiUrl}/health`,
  timeout: SERVER_START_TIMEOUT_MS,
  // The server drops its scratch database when it stops.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 } as const,
};

const previewServer = {
  command: `expo export dev/browser --platform web && sirv dev/browser/dist --single --quiet --etag --host 127.0.0.1 --port ${E2E_PREVIEW_PORT}`,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_API_PORT: String(E2E_API_PORT) },
  url: previewUrl,
  timeout: SERVER_START_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'artifacts/playwright',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--autoplay-policy=no-user-gesture-required'] },
  },
  webServer: usesRunningServers ? [] : [apiServer, previewServer],
});
