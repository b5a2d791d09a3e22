import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Keeps only the stack: other properties, and all of a DrizzleQueryError, can hold document text. */
function serializeError(error: unknown): { stack?: string } {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  return error instanceof Error ? { stack: error.stack } : {};
}

export function createLogger(level: Level = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
