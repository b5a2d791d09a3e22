import type { Task, TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { processDocument } from '../features/documents/tasks.ts';
import { refreshDueEntitlements } from '../features/entitlements/tasks.ts';
import { generateClips } from '../features/generation/generateClips.ts';
import { generateLesson } from '../features/generation/generateLesson.ts';
import { deleteMedia } from '../features/media/tasks.ts';
import { deleteExpiredRecords } from './deleteExpiredRecords.ts';
import { TASK_PAYLOAD_SCHEMAS } from './tasks.ts';

export const CRONTAB = `
* * * * * refreshDueEntitlements ?max=1&jobKey=refreshDueEntitlements
0 * * * * deleteExpiredRecords ?max=1&jobKey=deleteExpiredRecords
`;

type TaskHandler<Payload> = (context: AppContext, payload: Payload, attemptNumber: number) => Promise<void>;

/** Each list has its own worker slots, so slow tasks of one kind never delay another kind. */
export function createTaskLists(context: AppContext): Record<'general' | 'lessons' | 'clips', TaskList> {
  function createTask<Payload>(payloadSchema: z.ZodType<Payload>, handler: TaskHandler<Payload>): Task {
    return async (payload, { job }) => {
      await handler(context, payloadSchema.parse(payload), job.attempts).catch((error: unknown) => {
        context.logger.error(
          { error, task: job.task_identifier, attemptNumber: job.attempts },
          'task failed',
        );
        // The queue stores and logs the message, and the original one can hold document text.
        throw new Error('See the "task failed" log entry');
      });
    };
  }

  return {
    general: {
      processDocument: createTask(TASK_PAYLOAD_SCHEMAS.processDocument, processDocument),
      deleteMedia: createTask(TASK_PAYLOAD_SCHEMAS.deleteMedia, deleteMedia),
      refreshDueEntitlements: createTask(z.unknown(), refreshDueEntitlements),
      deleteExpiredRecords: createTask(z.unknown(), deleteExpiredRecords),
    },
    lessons: { generateLesson: createTask(TASK_PAYLOAD_SCHEMAS.generateLesson, generateLesson) },
    clips: { generateClips: createTask(TASK_PAYLOAD_SCHEMAS.generateClips, generateClips) },
  };
}
