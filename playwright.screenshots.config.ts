import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: 'screenshots.ts',
  timeout: 600_000,
  snapshotPathTemplate: 'artifacts/screenshots/{arg}{ext}',
  updateSnapshots: 'all',
});
