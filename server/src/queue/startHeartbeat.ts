import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { workerHeartbeats } from '../db/schema/infrastructure.ts';
import type { QueueRunner } from './startRunner.ts';

const HEARTBEATS_PER_TIMEOUT = 6;

async function recordHeartbeat(db: Database, runners: QueueRunner[]): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values(runners.map((runner) => ({ workerPoolId: runner.getWorkerPoolId() })))
    .onConflictDoUpdate({ target: workerHeartbeats.workerPoolId, set: { updatedAt: sql`now()` } });
}

async function unlockAbandonedTasks(db: Database, timeoutSec: number): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct task.locked_by))
    from graphile_worker.jobs as task
    left join worker_heartbeats as heartbeat on heartbeat.worker_pool_id = task.locked_by
    where greatest(task.locked_at, heartbeat.updated_at) < now() - make_interval(secs => ${timeoutSec})
    having count(*) > 0`);
}

/**
 * graphile-worker keeps a killed worker's tasks locked for four hours. Each worker therefore records a
 * heartbeat, and unlocks the tasks of any worker that has recorded none for `timeoutSec`.
 */
export function startHeartbeat(
  { db, logger }: AppContext,
  runners: QueueRunner[],
  timeoutSec: number,
): NodeJS.Timeout {
  const intervalMs = (timeoutSec * 1000) / HEARTBEATS_PER_TIMEOUT;
  return setInterval(async () => {
    try {
      await recordHeartbeat(db, runners);
      await unlockAbandonedTasks(db, timeoutSec);
    } catch (error) {
      logger.warn({ error }, 'heartbeat failed');
    }
  }, intervalMs);
}
