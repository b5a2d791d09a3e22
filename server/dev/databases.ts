import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { loadEnvironment } from '../src/config.ts';
import { applyMigrations } from '../src/db/applyMigrations.ts';
import { createDatabaseConnection } from '../src/db/connection.ts';
import { createLogger } from '../src/logger.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

const DATABASE_URL_HELP = `Set it to the address of a running PostgreSQL server, with a role that may create databases:

  export DATABASE_URL=postgres://user:password@localhost:5432/rehear

You can also put it in server/.env.`;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

async function doesDatabaseExist(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_ERROR_CODE) return false;
    throw error;
  }
}

function exitWithHelp(problem: string): never {
  console.error(`${problem}\n${DATABASE_URL_HELP}`);
  process.exit(1);
}

/** Ends the process with instructions when DATABASE_URL is missing or its server does not answer. */
export async function requireDatabaseUrl(): Promise<string> {
  const databaseUrl = loadEnvironment().DATABASE_URL;
  if (!databaseUrl) exitWithHelp('DATABASE_URL is not set.');
  if (!URL.canParse(databaseUrl)) exitWithHelp('DATABASE_URL is not a URL.');
  await doesDatabaseExist(databaseUrl).catch((error: unknown) => {
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    exitWithHelp(`Cannot connect to DATABASE_URL (${String(cause)}).`);
  });
  return databaseUrl;
}

/** Creates the database if it is missing, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await doesDatabaseExist(databaseUrl))) {
    const name = escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceStatement(databaseUrl, `create database ${name} encoding 'UTF8' template template0`);
  }
  const { pool } = createDatabaseConnection(databaseUrl, createLogger('error'));
  await applyMigrations(pool);
  await pool.end();
}

/** The URL of a database with a new random name, on the same server as `databaseUrl`. */
export function createScratchDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `rehear_test_${randomBytes(6).toString('hex')}`);
}

/** While `isAllowed` is false, the database refuses new connections, as it does during a restart. */
export function setConnectionsAllowed(databaseUrl: string, isAllowed: boolean): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(databaseUrl, `alter database ${name} allow_connections ${isAllowed}`);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(databaseUrl, `drop database ${name}`);
}
