import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { createDevContext } from '../../dev/createDevContext.ts';
import { FakePurchaseVerifier } from '../../dev/FakePurchaseVerifier.ts';
import { FakeClock } from '../../dev/stubs/FakeClock.ts';
import { insertProEntitlement } from '../../dev/stubs/fixtures.ts';
import { InMemoryMediaStore } from '../../dev/stubs/InMemoryMediaStore.ts';
import { StubContentGenerator } from '../../dev/stubs/StubContentGenerator.ts';
import { StubSpeechSynthesizer } from '../../dev/stubs/StubSpeechSynthesizer.ts';
import type { MailMessage } from '../../src/adapters/SmtpMailer.ts';
import { createApp } from '../../src/app.ts';
import type { AppContext } from '../../src/context.ts';
import { createSession } from '../../src/features/auth/sessions.ts';
import { refreshDueEntitlements } from '../../src/features/entitlements/tasks.ts';
import { createLogger } from '../../src/logger.ts';
import { createTaskLists } from '../../src/queue/createTaskLists.ts';
import { createRunnerOptions } from '../../src/queue/startWorker.ts';
import { stopServices } from '../../src/shutdown.ts';
import { startApiServer, type ApiServer } from '../../src/startApiServer.ts';
import { TestUser } from './TestUser.ts';

const START_TIME = new Date('2030-01-15T12:00:00Z');

/** The real API on real PostgreSQL, with stubs for generation. Queued tasks run only when a test asks. */
export class TestServer {
  readonly clock = new FakeClock();
  readonly mediaStore = new InMemoryMediaStore();
  readonly contentGenerator = new StubContentGenerator();
  readonly purchaseVerifier = new FakePurchaseVerifier();
  readonly sentMessages: MailMessage[] = [];
  readonly logLines: string[] = [];
  readonly context: AppContext;
  private apiServer: ApiServer;

  constructor(databaseUrl: string) {
    this.clock.setTime(START_TIME);
    this.context = createDevContext(
      { DATABASE_URL: databaseUrl, SMTP_URL: 'smtp://mail.invalid', HOST: '127.0.0.1', PORT: '0' },
      {
        clock: this.clock,
        mediaStore: this.mediaStore,
        contentGenerator: this.contentGenerator,
        purchaseVerifier: this.purchaseVerifier,
        speechSynthesizer: new StubSpeechSynthesizer(),
        logger: createLogger('info', { write: (line) => this.logLines.push(line) }),
        mailer: {
          sendMessage: async (message) => {
            this.sentMessages.push(message);
          },
        },
      },
    );
  }

  get url() {
    return `http://127.0.0.1:${this.apiServer.port}`;
  }

  /** Sends requests without a token. */
  get api() {
    return supertest(this.url);
  }

  async start() {
    this.apiServer = await startApiServer(createApp(this.context), this.context.config);
  }

  stop() {
    return stopServices(this.context, [this.apiServer]);
  }

  async createUser(email = `${randomUUID()}@example.com`) {
    return new TestUser(this, await createSession(this.context, email));
  }

  /** The user has no free lesson left, so every lesson costs credits. */
  async createProUser({ subscriptionCredits = 100 } = {}) {
    const user = await this.createUser();
    await this.queryRows('update users set free_lesson_used = true where id = $1', [user.id]);
    await insertProEntitlement(this.context, user.id, subscriptionCredits);
    return user;
  }

  async queryRows(statement: string, values = []) {
    return (await this.context.pool.query(statement, values)).rows;
  }

  /** Moves the clock and runs the periodic task that renews, ends and grants. */
  async advanceTime(duration) {
    this.clock.advanceTime(duration);
    await refreshDueEntitlements(this.context);
  }

  /** Runs each due task once. A task that fails stays queued. */
  async runDueTasks() {
    const { general, lessons, clips } = createTaskLists(this.context);
    await runOnce({ ...createRunnerOptions(this.context), taskList: { ...general, ...lessons, ...clips } });
  }

  /** Runs tasks, and retries of them, until none is due within `horizon`. */
  async runAllTasks(horizon = '1 minute') {
    let rescheduledTasks;
    do {
      await this.runDueTasks();
      rescheduledTasks = await this.queryRows(
        `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
         from graphile_worker.jobs where run_at < now() + $1::interval`,
        [horizon],
      );
    } while (rescheduledTasks.length > 0);
  }

  /** The text of every row of every table, the queue's included. */
  async dumpDatabase() {
    const tables = await this.queryRows(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables
       where schemaname in ('public', 'graphile_worker')`,
    );
    return JSON.stringify(
      await Promise.all(tables.map(({ name }) => this.queryRows(`select * from ${name}`))),
    );
  }
}
