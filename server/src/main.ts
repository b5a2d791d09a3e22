import { createApp } from './app.ts';
import { loadEnvironment, parseConfig } from './config.ts';
import { createContext, warmUpPipeline } from './context.ts';
import { startWorker } from './queue/startWorker.ts';
import { stopServices, waitForShutdownSignal, type Service } from './shutdown.ts';
import { startApiServer } from './startApiServer.ts';

const config = parseConfig(loadEnvironment());
const context = createContext(config);
const shutdownSignal = waitForShutdownSignal();

const apiServer = await startApiServer(createApp(context), config);
const services: Service[] = [apiServer];
if (config.WORKER_CONCURRENCY > 0) {
  await warmUpPipeline(context);
  services.push(await startWorker(context));
}
context.logger.info({ port: apiServer.port }, 'started');

await shutdownSignal;
await stopServices(context, services);
