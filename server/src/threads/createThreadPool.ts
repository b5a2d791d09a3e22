import { extname } from 'node:path';
import { range } from 'es-toolkit';
import { Piscina } from 'piscina';

type PiscinaOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

// ".ts" when the server runs from source and ".js" when it runs from dist/.
const MODULE_EXTENSION = extname(import.meta.url);
const EMPTY_TASK = {
  filename: new URL(`./emptyTask${MODULE_EXTENSION}`, import.meta.url).href,
  name: 'default',
};
// V8 sizes each heap as if it had the machine to itself, but a dozen threads share 1 GB here.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 384 };

/**
 * Creates a pool that starts threads on demand and keeps them. `moduleUrl` is the thread's module, without an
 * extension.
 */
export function createThreadPool<Input, Output>(
  moduleUrl: URL,
  options: PiscinaOptions = {},
): Piscina<Input, Output> {
  const pool = new Piscina<Input, Output>({
    filename: moduleUrl.href + MODULE_EXTENSION,
    minThreads: 0,
    idleTimeout: Infinity,
    // A thread that is blocked in Atomics.wait() collects no garbage while it is idle.
    atomics: 'disabled',
    ...options,
    resourceLimits: { ...HEAP_LIMITS, ...options.resourceLimits },
  });
  // A thread that fails between tasks is replaced on demand. Without a listener, its error would end the process.
  pool.on('error', (error: Error) =>
    process.emitWarning(`A thread of ${moduleUrl.href} ended with ${error.name}`),
  );
  return pool;
}

/** Starts up to `threadCount` threads ahead of their first task, since each takes a while to load its module. */
export async function startThreads(pool: Piscina, threadCount: number): Promise<void> {
  // A thread that cannot load its module reports that only to the pool, and its task waits forever.
  const loadFailure = new Promise((_resolve, reject) => pool.once('error', reject));
  const emptyTasks = range(threadCount).map(() => pool.run(null, EMPTY_TASK));
  await Promise.race([Promise.all(emptyTasks), loadFailure]);
}
