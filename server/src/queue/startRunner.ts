import { EventEmitter, once } from 'node:events';
import { retry } from 'es-toolkit';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Service } from '../shutdown.ts';

const RESTART_DELAY_MS = 1000;

export interface QueueRunner extends Service {
  /** The id under which the runner locks its tasks. It changes at each restart. */
  getWorkerPoolId(): string;
}

/**
 * After a failed query, a graphile-worker runner can stop for good, fail every later fetch, or hold the lock of a
 * task that it never received. This one is then replaced. Its former id gets no heartbeat, so its locks expire.
 */
export async function startRunner(options: RunnerOptions, logger: Logger): Promise<QueueRunner> {
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');
  let workerPoolId: string;

  function createRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      workerPoolId = workerPool.id;
    });
    return run({ ...options, events });
  }

  async function superviseRunner(runner: Runner): Promise<void> {
    await Promise.race([runner.promise, once(runner.events, 'worker:getJob:error'), shutdownRequest]);
    // stop() rejects if the runner has already stopped by itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
    if (shutdown.signal.aborted) return;
    logger.warn('restarting queue runner');
    return superviseRunner(await retry(createRunner, { delay: RESTART_DELAY_MS, signal: shutdown.signal }));
  }

  const supervision = superviseRunner(await createRunner()).catch((error: unknown) =>
    logger.warn({ error }, 'queue runner was down at shutdown'),
  );
  return {
    getWorkerPoolId: () => workerPoolId,
    stop(): Promise<void> {
      shutdown.abort();
      return supervision;
    },
  };
}
