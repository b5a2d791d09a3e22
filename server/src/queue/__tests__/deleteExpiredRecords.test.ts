import { expect } from 'vitest';
import { it } from '../../../test/support/fixtures.ts';
import { deleteExpiredRecords } from '../deleteExpiredRecords.ts';

it('deletes the address of a sign-in that was never completed', async ({ server }) => {
  await server.api.post('/auth/request').send({ email: 'sam@example.com' }).expect(204);
  server.clock.advanceTime({ days: 2 });

  await deleteExpiredRecords(server.context);

  expect(await server.dumpDatabase()).not.toContain('sam@example.com');
});

it('keeps a valid session and its course', async ({ server, user }) => {
  await user.insertCourse();
  server.clock.advanceTime({ days: 300 });

  await deleteExpiredRecords(server.context);

  expect((await user.getBody('/courses')).courses).toHaveLength(1);
});
