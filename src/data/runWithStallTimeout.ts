const STALL_TIMEOUT_MS = 30_000;
const TICK_INTERVAL_MS = 1_000;

interface TransferRequest {
  signal: AbortSignal;
  onProgress?: (progress: number) => void;
}

/** Aborts `runTransfer` after 30 s without progress. The transfer of a large file as a whole can take minutes. */
export async function runWithStallTimeout<Request extends TransferRequest, Response>(
  request: Request,
  runTransfer: (request: Request) => Promise<Response>,
): Promise<Response> {
  const controller = new AbortController();
  request.signal.addEventListener('abort', () => controller.abort());

  // Counting ticks excludes the time for which the app was suspended, when no progress event can arrive.
  let stalledMs = 0;
  const stallTimer = setInterval(() => {
    stalledMs += TICK_INTERVAL_MS;
    if (stalledMs >= STALL_TIMEOUT_MS) {
      controller.abort();
    }
  }, TICK_INTERVAL_MS);

  function handleProgress(progress: number): void {
    stalledMs = 0;
    request.onProgress?.(progress);
  }

  try {
    return await runTransfer({ ...request, signal: controller.signal, onProgress: handleProgress });
  } finally {
    clearInterval(stallTimer);
  }
}
