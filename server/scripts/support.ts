import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { systemClock } from '../src/adapters/clock.ts';
import { PRO_PLANS } from '../src/adapters/purchaseVerifier.ts';
import { loadEnvironment, parseDatabaseUrl } from '../src/config.ts';
import { createDatabaseConnection } from '../src/db/connection.ts';
import { users } from '../src/db/schema/accounts.ts';
import { getAccount } from '../src/features/account/service.ts';
import { emailSchema } from '../src/features/auth/schemas.ts';
import { getLedgerPage } from '../src/features/credits/getLedgerPage.ts';
import { grantPro } from '../src/features/entitlements/service.ts';
import { createLogger } from '../src/logger.ts';

const USAGE = `Usage:
  npm run support -- show-user <email>
  npm run support -- grant-pro <email> <${PRO_PLANS.join('|')}>`;

const commandSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('show-user'), email: emailSchema }),
  z.object({ name: z.literal('grant-pro'), email: emailSchema, plan: z.enum(PRO_PLANS) }),
]);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const [name, email, plan] = process.argv.slice(2);
const command =
  commandSchema.safeParse({ name, email, plan: plan?.toLowerCase() }).data ?? exitWithError(USAGE);

const connection = createDatabaseConnection(parseDatabaseUrl(loadEnvironment()), createLogger('warn'));
const [user] = await connection.db.select().from(users).where(eq(users.email, command.email));
if (!user)
  exitWithError(`No account has email ${command.email}. An account is created at its first sign-in.`);

if (command.name === 'grant-pro')
  await grantPro({ ...connection, clock: systemClock }, user.id, command.plan);

const account = await getAccount(connection.db, user.id, systemClock.now());
const { entries } = await getLedgerPage(connection.db, user.id);
console.log(JSON.stringify({ ...account, latestLedgerEntries: entries }, null, 2));
await connection.pool.end();
