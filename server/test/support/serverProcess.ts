import { setTimeout } from 'node:timers/promises';
import { createDevContext } from '../../dev/createDevContext.ts';
import { StubContentGenerator } from '../../dev/stubs/StubContentGenerator.ts';
import { StubSpeechSynthesizer } from '../../dev/stubs/StubSpeechSynthesizer.ts';
import { createApp } from '../../src/app.ts';
import { createLogger } from '../../src/logger.ts';
import { startWorker } from '../../src/queue/startWorker.ts';
import { stopServices, waitForShutdownSignal } from '../../src/shutdown.ts';
import { startApiServer } from '../../src/startApiServer.ts';

// An API and a worker in a process of their own, for tests that kill it or run several. Started by spawnServer.

const HEARTBEAT_TIMEOUT_SEC = Number(process.env.HEARTBEAT_TIMEOUT_SEC ?? 30);
const LESSON_DELAY_MS = Number(process.env.LESSON_DELAY_MS ?? 0);

const logger = createLogger();

class SlowContentGenerator extends StubContentGenerator {
  async generateLesson(request) {
    logger.info('generating');
    await setTimeout(LESSON_DELAY_MS);
    return super.generateLesson(request);
  }
}

const context = createDevContext(process.env, {
  logger,
  contentGenerator: new SlowContentGenerator(),
  speechSynthesizer: new StubSpeechSynthesizer(),
  mailer: { sendMessage: async () => {} },
});
const shutdownSignal = waitForShutdownSignal();
const apiServer = await startApiServer(createApp(context), context.config);
const worker = await startWorker(context, HEARTBEAT_TIMEOUT_SEC);
logger.info({ port: apiServer.port }, 'started');

await shutdownSignal;
await stopServices(context, [apiServer, worker]);
