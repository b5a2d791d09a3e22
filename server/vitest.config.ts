import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.ts'],
    execArgv: ['--import', './dev/registerTypeScript.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
