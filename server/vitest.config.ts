import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.ts'],
    execArgv: ['--import', './dev/registerTypeScript.js'],
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    // A worker keeps its modules between files, since importing them takes longer than most tests.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
