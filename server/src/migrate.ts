import { loadEnvironment, parseDatabaseUrl } from './config.ts';
import { applyMigrations } from './db/applyMigrations.ts';
import { createDatabaseConnection } from './db/connection.ts';
import { createLogger } from './logger.ts';

const logger = createLogger();
const { pool } = createDatabaseConnection(parseDatabaseUrl(loadEnvironment()), logger);
await applyMigrations(pool);
await pool.end();
logger.info('migrations applied');
