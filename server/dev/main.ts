import type { MailMessage } from '../src/adapters/SmtpMailer.ts';
import { createApp } from '../src/app.ts';
import { loadEnvironment } from '../src/config.ts';
import { warmUpPipeline } from '../src/context.ts';
import { startWorker } from '../src/queue/startWorker.ts';
import { stopServices, waitForShutdownSignal } from '../src/shutdown.ts';
import { startApiServer } from '../src/startApiServer.ts';
import { createDevContext } from './createDevContext.ts';
import { prepareDatabase, requireDatabaseUrl } from './databases.ts';
import { DevSmtpServer } from './DevSmtpServer.ts';
import { NEW_ACCOUNT_EMAIL, PRO_ACCOUNT_EMAIL, seedTestLogins } from './seedTestLogins.ts';

function printMessage({ to, text }: MailMessage): void {
  console.log(`\n----- E-mail to ${to} -----\n${text.trim()}\n-----\n`);
}

await prepareDatabase(await requireDatabaseUrl());

const smtpServer = new DevSmtpServer(printMessage);
const devSmtpUrl = await smtpServer.start();
const environment = loadEnvironment();
const context = createDevContext({ ...environment, SMTP_URL: environment.SMTP_URL || devSmtpUrl });
const apiServer = await startApiServer(createApp(context), context.config);
const worker = await startWorker(context);

console.log(`API          http://localhost:${apiServer.port}
Test logins  ${NEW_ACCOUNT_EMAIL} (a new account), ${PRO_ACCOUNT_EMAIL} (Pro, with a course)
             Enter one in the app. Its sign-in code appears here.
Samples      server/dev/samples/`);
await warmUpPipeline(context);
await seedTestLogins(context);

await waitForShutdownSignal();
await stopServices(context, [apiServer, worker, smtpServer]);
