import { test } from 'vitest';
import {
  createScratchDatabaseUrl,
  dropDatabase,
  prepareDatabase,
  requireDatabaseUrl,
} from '../../dev/databases.ts';
import type { LessonDetail } from '../../src/features/lessons/schemas.ts';
import { TestServer } from './TestServer.ts';
import type { TestUser } from './TestUser.ts';

const CLEAR_DATABASE = `
  delete from users;
  delete from sign_in_codes;
  delete from rate_limits;
  select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs;`;

interface Fixtures {
  /** A scratch database, shared by the tests of one file. */
  databaseUrl: string;
  /** A new server with no data. */
  server: TestServer;
  /** A new account without Pro. */
  user: TestUser;
  /** The generated free lesson of `user`. */
  lesson: LessonDetail;
}

/** Vitest sets a fixture up only for the tests that name it. */
export const it = test.extend<Fixtures>({
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const databaseUrl = createScratchDatabaseUrl(await requireDatabaseUrl());
      await prepareDatabase(databaseUrl);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],
  server: async ({ databaseUrl }, use) => {
    const server = new TestServer(databaseUrl);
    await server.queryRows(CLEAR_DATABASE);
    await server.start();
    await use(server);
    await server.stop();
  },
  user: async ({ server }, use) => use(await server.createUser()),
  lesson: async ({ user }, use) => use(await user.createReadyLesson()),
});
