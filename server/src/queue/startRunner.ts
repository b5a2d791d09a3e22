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
 * A graphile-worker runner stops for good when it cannot store a task's result. This one starts again as soon as
 * the database answers. Its former id then gets no heartbeat, so the tasks that it left locked are taken over.
 */
export async function startRunner(options: RunnerOptions, logger: Logger): Promise<QueueRunner> {
  let workerPoolId: string;
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => {
    workerPoolId = workerPool.id;
  });
  const createRunner = (): Promise<Runner> => run({ ...options, events });
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');

  async function superviseRunner(runner: Runner): Promise<void> {
    await Promise.race([runner.promise, shutdownRequest]);
    if (shutdown.signal.aborted) return runner.stop();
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
