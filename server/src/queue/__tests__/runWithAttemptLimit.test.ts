import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../logger.ts';
import { runWithAttemptLimit } from '../runWithAttemptLimit.ts';

it('records the failure when the last attempt never ends', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const attempt = { attemptNumber: 3, runAttempt: () => new Promise(() => {}), recordFailure: vi.fn() };

  await Promise.all([runWithAttemptLimit(createLogger('fatal'), attempt), vi.runAllTimersAsync()]);

  expect(attempt.recordFailure).toHaveBeenCalledOnce();
});
