import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/connection.ts';

// graphile-worker calls a queue entry a job. Here it is a task, and "job" always means a GenerationJob.

const lessonPayloadSchema = z.object({ lessonId: z.uuid() });

export const TASK_PAYLOAD_SCHEMAS = {
  processDocument: z.object({ documentId: z.uuid() }),
  generateLesson: lessonPayloadSchema,
  generateClips: lessonPayloadSchema,
  deleteMedia: z.object({ keys: z.array(z.string()) }),
};

type TaskName = keyof typeof TASK_PAYLOAD_SCHEMAS;

export type TaskPayload<Name extends TaskName> = z.output<(typeof TASK_PAYLOAD_SCHEMAS)[Name]>;

interface TaskOptions {
  /** Lower values run first. The default is 0. */
  priority?: number;
  delaySec?: number;
  /** Replaces the pending task that has the same key, and identifies this one to cancelTask. */
  key?: string;
}

/** When `db` is a transaction, the task exists only if that transaction commits. */
export async function enqueueTask<Name extends TaskName>(
  db: Database,
  name: Name,
  payload: TaskPayload<Name>,
  { priority = 0, delaySec = 0, key }: TaskOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySec}),
      job_key => ${key ?? null},
      priority => ${priority}
    )`);
}

export async function cancelTask(db: Database, key: string): Promise<void> {
  await db.execute(sql`select graphile_worker.remove_job(${key})`);
}
