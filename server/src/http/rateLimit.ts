import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.ts';
import { rateLimits } from '../db/schema/infrastructure.ts';
import { createSignature } from '../signing.ts';
import { ApiError, type ErrorCode } from './ApiError.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSec: number;
  errorCode: ErrorCode;
}

function createLimiter(context: AppContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSec,
  });
}

/** The subject is hashed because its row can outlive the account. */
function hashSubject(context: AppContext, subject: string): string {
  return createSignature(context.config, 'rateLimit', subject);
}

/** Counts one request by `subject` (an address, IP or user id) in PostgreSQL, so all processes share the count. */
export async function enforceRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(context, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      limit.errorCode,
      `${limit.name} exceeds ${limit.maxRequestCount} requests in ${limit.windowSec} s`,
      { retryAfterSec: Math.ceil(error.msBeforeNext / 1000) },
    );
  }
}

/** Undoes enforceRateLimit for a request that failed through no fault of the caller. */
export async function refundRateLimit(context: AppContext, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).reward(hashSubject(context, subject));
}
