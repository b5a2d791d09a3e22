import { extname } from 'node:path';
import { Piscina } from 'piscina';

type PiscinaOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

// ".ts" when the server runs from source and ".js" when it runs from dist/.
const MODULE_EXTENSION = extname(import.meta.url);
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Creates a pool that starts threads on demand. `moduleUrl` is the thread's module, without an extension. */
export function createThreadPool<Input, Output>(
  moduleUrl: URL,
  options: PiscinaOptions = {},
): Piscina<Input, Output> {
  const pool = new Piscina<Input, Output>({
    filename: moduleUrl.href + MODULE_EXTENSION,
    minThreads: 0,
    idleTimeout: IDLE_TIMEOUT_MS,
    ...options,
  });
  // A thread that fails between tasks is replaced on demand. Without a listener, its error would end the process.
  pool.on('error', (error: Error) =>
    process.emitWarning(`A thread of ${moduleUrl.href} ended with ${error.name}`),
  );
  return pool;
}
