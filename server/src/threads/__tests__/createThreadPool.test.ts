import { expect, it, onTestFinished, vi } from 'vitest';
import { createThreadPool, startThreads } from '../createThreadPool.ts';

it('runs the next task after a thread fails between tasks', async () => {
  const emitWarning = vi.spyOn(process, 'emitWarning').mockImplementation(() => {});
  const pool = createThreadPool(new URL('./failingThread', import.meta.url), { maxThreads: 1 });
  onTestFinished(() => pool.destroy());
  await pool.run('first');
  await vi.waitUntil(() => emitWarning.mock.calls.length > 0, { timeout: 20_000 });

  expect(await pool.run('second')).toBe('second');
});

it('starts threads ahead of their first task', async () => {
  const pool = createThreadPool(new URL('./failingThread', import.meta.url), { maxThreads: 3 });
  onTestFinished(() => pool.destroy());

  await startThreads(pool, 2);

  expect(pool.threads).toHaveLength(2);
});

it('fails to start a thread whose module is missing', async () => {
  vi.spyOn(process, 'emitWarning').mockImplementation(() => {});
  const pool = createThreadPool(new URL('./missingThread', import.meta.url));
  onTestFinished(() => pool.destroy());

  await expect(startThreads(pool, 1)).rejects.toThrow('missingThread');
});
