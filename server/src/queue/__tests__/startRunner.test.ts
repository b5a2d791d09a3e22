import { Client } from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { it } from '../../../test/support/fixtures.ts';
import { POLL_OPTIONS } from '../../../test/support/spawnServer.ts';
import { startRunner } from '../startRunner.ts';
import { createRunnerOptions } from '../startWorker.ts';
import { enqueueTask } from '../tasks.ts';

function failQueryOnce(statementPattern) {
  const { query } = Client.prototype;
  const spy = vi.spyOn(Client.prototype, 'query').mockImplementation(function (statement, ...parameters) {
    if (!statementPattern.test(statement.text)) return query.call(this, statement, ...parameters);
    spy.mockRestore();
    return Promise.reject(new Error('Connection terminated unexpectedly'));
  });
  onTestFinished(() => spy.mockRestore());
}

it('takes tasks although the query that registers them failed once', async ({ server }) => {
  const { context } = server;
  const deleteMedia = vi.fn();
  await enqueueTask(context.db, 'deleteMedia', { keys: [] });
  failQueryOnce(/^insert into \S+_tasks/);

  const runner = await startRunner(
    { ...createRunnerOptions(context), taskList: { deleteMedia } },
    context.logger,
  );

  await expect.poll(() => deleteMedia.mock.calls.length, POLL_OPTIONS).toBe(1);
  await runner.stop();
  expect(server.logLines.join()).toContain('restarting queue runner');
});
