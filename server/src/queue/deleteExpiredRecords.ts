import { and, eq, lt } from 'drizzle-orm';
import { makeWorkerUtils } from 'graphile-worker';
import { DateTime } from 'luxon';
import type { AppContext } from '../context.ts';
import { sessions, signInCodes } from '../db/schema/accounts.ts';
import { documents } from '../db/schema/documents.ts';
import { rateLimits, workerHeartbeats } from '../db/schema/infrastructure.ts';
import { clampedWrites } from '../db/schema/study.ts';

/** Keeps each record for a day longer than it is valid, so that "expired" or "failed" can still be reported. */
export async function deleteExpiredRecords({ db, pool, clock }: AppContext): Promise<void> {
  const cutoff = DateTime.fromJSDate(clock.now()).minus({ hours: 24 }).toJSDate();
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, cutoff));
  await db.delete(sessions).where(lt(sessions.expiresAt, cutoff));
  await db.delete(clampedWrites).where(lt(clampedWrites.expiresAt, cutoff));
  await db.delete(rateLimits).where(lt(rateLimits.expire, cutoff.getTime()));
  await db.delete(workerHeartbeats).where(lt(workerHeartbeats.updatedAt, cutoff));
  await db.delete(documents).where(and(eq(documents.status, 'failed'), lt(documents.createdAt, cutoff)));

  const workerUtils = await makeWorkerUtils({ pgPool: pool });
  await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  await workerUtils.release();
}
