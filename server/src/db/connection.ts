import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 20_000;
// A machine that freezes or vanishes inside a transaction would otherwise keep its user's row locked.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseConnection {
  pool: Pool;
  db: Database;
}

function createDatabase(client: Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export function createDatabaseConnection(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A lost connection emits 'error', which ends the process unless both the pool and the client listen.
  const logLostConnection = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return { pool, db: createDatabase(pool) };
}

/** Checks the client out itself, because db.transaction() never releases a client on which BEGIN fails. */
export async function runTransaction<Result>(
  connection: DatabaseConnection,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await connection.pool.connect();
  try {
    return await createDatabase(client).transaction(callback);
  } finally {
    client.release();
  }
}
