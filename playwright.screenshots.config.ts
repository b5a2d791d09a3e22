import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: 'screenshots.ts',
  timeout: 600_000,
  // A skeleton that pulses never gives two equal frames.
  use: { ...testConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  snapshotPathTemplate: 'artifacts/screenshots/{arg}{ext}',
  updateSnapshots: 'all',
});
