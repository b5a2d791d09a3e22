import { loadEnvironment, parseConfig } from './config.ts';
import { createContext, warmUpPipeline } from './context.ts';
import { startWorker } from './queue/startWorker.ts';
import { stopServices, waitForShutdownSignal } from './shutdown.ts';

const config = parseConfig(loadEnvironment());
if (config.WORKER_CONCURRENCY === 0) throw new Error('WORKER_CONCURRENCY must be at least 1 for a worker');
const context = createContext(config);
const shutdownSignal = waitForShutdownSignal();

await warmUpPipeline(context);
const worker = await startWorker(context);
context.logger.info('started');

await shutdownSignal;
await stopServices(context, [worker]);
