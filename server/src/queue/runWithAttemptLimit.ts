import { withTimeout } from 'es-toolkit';
import type { Logger } from 'pino';

const MAX_ATTEMPT_COUNT = 3;
// A live worker's task is never taken over, so an attempt that hangs must end by itself.
const ATTEMPT_TIMEOUT_MS = 20 * 60_000;

interface LimitedAttempt {
  /** 1 for the first time that a worker takes the task. */
  attemptNumber: number;
  runAttempt(): Promise<void>;
  recordFailure(): Promise<void>;
}

/**
 * Rethrows an error so that the queue retries the task, except on the last attempt, where it records the
 * failure. The queue's own limit is higher, so a task whose worker was killed on the last attempt runs once
 * more, only to record the failure.
 */
export async function runWithAttemptLimit(
  logger: Logger,
  { attemptNumber, runAttempt, recordFailure }: LimitedAttempt,
): Promise<void> {
  if (attemptNumber > MAX_ATTEMPT_COUNT) return recordFailure();
  try {
    await withTimeout(runAttempt, ATTEMPT_TIMEOUT_MS);
  } catch (error) {
    if (attemptNumber < MAX_ATTEMPT_COUNT) throw error;
    logger.error({ error, attemptNumber }, 'last attempt failed');
    await recordFailure();
  }
}
