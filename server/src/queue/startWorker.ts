import { Logger, parseCrontab, type RunnerOptions } from 'graphile-worker';
import type { AppContext } from '../context.ts';
import type { Service } from '../shutdown.ts';
import { createTaskLists, CRONTAB } from './createTaskLists.ts';
import { startHeartbeat } from './startHeartbeat.ts';
import { startRunner } from './startRunner.ts';

const HEARTBEAT_TIMEOUT_SEC = 30;

export function createRunnerOptions({ pool, logger }: AppContext): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') logger.warn(message);
    }),
    // Without batching, a result that cannot be stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export async function startWorker(
  context: AppContext,
  heartbeatTimeoutSec: number = HEARTBEAT_TIMEOUT_SEC,
): Promise<Service> {
  const { config, logger } = context;
  const options = { ...createRunnerOptions(context), concurrency: config.WORKER_CONCURRENCY };
  const { general, lessons, clips } = createTaskLists(context);
  const runners = [
    await startRunner({ ...options, taskList: general, parsedCronItems: parseCrontab(CRONTAB) }, logger),
    await startRunner({ ...options, taskList: lessons }, logger),
    await startRunner({ ...options, taskList: clips, concurrency: 1 }, logger),
  ];
  const heartbeatTimer = startHeartbeat(context, runners, heartbeatTimeoutSec);

  return {
    async stop(): Promise<void> {
      await Promise.all(runners.map((runner) => runner.stop()));
      clearInterval(heartbeatTimer);
    },
  };
}
