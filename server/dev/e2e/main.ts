import express from 'express';
import { HttpArticleFetcher } from '../../src/adapters/HttpArticleFetcher.ts';
import type { MailMessage } from '../../src/adapters/SmtpMailer.ts';
import { createApp } from '../../src/app.ts';
import { startWorker } from '../../src/queue/startWorker.ts';
import { stopServices, waitForShutdownSignal } from '../../src/shutdown.ts';
import { startApiServer } from '../../src/startApiServer.ts';
import { createDevContext } from '../createDevContext.ts';
import { createScratchDatabaseUrl, dropDatabase, prepareDatabase, requireDatabaseUrl } from '../databases.ts';
import { DevSmtpServer } from '../DevSmtpServer.ts';
import { FakeClock } from '../stubs/FakeClock.ts';
import { InMemoryMediaStore } from '../stubs/InMemoryMediaStore.ts';
import { StubContentGenerator } from '../stubs/StubContentGenerator.ts';
import { createControlRouter } from './createControlRouter.ts';
import { createScriptedPipeline } from './createScriptedPipeline.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';
// A lesson that a test keeps in "generating" holds a worker slot.
const WORKER_CONCURRENCY = '32';

const shutdownSignal = waitForShutdownSignal();
const databaseUrl = createScratchDatabaseUrl(await requireDatabaseUrl());
await prepareDatabase(databaseUrl);

const clock = new FakeClock();
const stubGenerator = new StubContentGenerator();
const sentMessages: MailMessage[] = [];
const smtpServer = new DevSmtpServer((message) => sentMessages.push(message));
const context = createDevContext(
  {
    DATABASE_URL: databaseUrl,
    SMTP_URL: await smtpServer.start(),
    HOST: LOOPBACK_ADDRESS,
    PORT: process.env.PORT,
    WORKER_CONCURRENCY,
  },
  {
    ...createScriptedPipeline(stubGenerator),
    clock,
    mediaStore: new InMemoryMediaStore(),
    articleFetcher: new HttpArticleFetcher({ allowedAddresses: [LOOPBACK_ADDRESS] }),
  },
);

const app = express()
  .use('/e2e', createControlRouter(context, { clock, stubGenerator, sentMessages }))
  .use(createApp(context));
const worker = await startWorker(context);
const apiServer = await startApiServer(app, context.config);

await shutdownSignal;
await stubGenerator.close();
await stopServices(context, [apiServer, worker, smtpServer]);
await dropDatabase(databaseUrl);
