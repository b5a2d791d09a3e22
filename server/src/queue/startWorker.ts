import { EventEmitter } from 'node:events';
import { Logger, parseCrontab, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { AppContext } from '../context.ts';
import type { Service } from '../shutdown.ts';
import { createTaskLists, CRONTAB } from './createTaskLists.ts';
import { startHeartbeat } from './startHeartbeat.ts';

const HEARTBEAT_TIMEOUT_SEC = 30;

export function createRunnerOptions({ pool, logger }: AppContext): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') logger.warn(message);
    }),
    // Only batched results are retried. Unbatched, a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export async function startWorker(
  context: AppContext,
  heartbeatTimeoutSec: number = HEARTBEAT_TIMEOUT_SEC,
): Promise<Service> {
  const workerPoolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));
  // A runner that cannot store a result for minutes stops for good. The heartbeat would keep its tasks locked.
  events.on('pool:fatalError', ({ error }) => {
    context.logger.fatal({ error }, 'queue runner stopped');
    process.exit(1);
  });

  const options = { ...createRunnerOptions(context), events, concurrency: context.config.WORKER_CONCURRENCY };
  const taskLists = createTaskLists(context);
  const runners = [
    await run({ ...options, taskList: taskLists.general, parsedCronItems: parseCrontab(CRONTAB) }),
    await run({ ...options, taskList: taskLists.lessons }),
    await run({ ...options, taskList: taskLists.clips, concurrency: 1 }),
  ];
  const heartbeatTimer = startHeartbeat(context, workerPoolIds, heartbeatTimeoutSec);

  return {
    async stop(): Promise<void> {
      await Promise.all(runners.map((runner) => runner.stop()));
      clearInterval(heartbeatTimer);
    },
  };
}
