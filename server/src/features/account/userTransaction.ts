import { eq } from 'drizzle-orm';
import type { Clock } from '../../adapters/clock.ts';
import { runTransaction, type Database, type DatabaseConnection } from '../../db/connection.ts';
import { users, type UserRow } from '../../db/schema/accounts.ts';
import { ApiError } from '../../http/ApiError.ts';

/**
 * A transaction that holds the lock on one user's row. Every change to a user's credits, jobs, courses and study
 * state runs in one, so such changes happen one at a time across all processes and cannot deadlock.
 */
export interface UserTransaction {
  db: Database;
  user: UserRow;
  now: Date;
}

export type TransactionContext = DatabaseConnection & { clock: Clock };

type TransactionCallback<Result> = (transaction: UserTransaction) => Promise<Result>;

/** For background tasks: resolves with null, without running `callback`, if the account has been deleted. */
export function tryUserTransaction<Result>(
  context: TransactionContext,
  userId: string,
  callback: TransactionCallback<Result>,
): Promise<{ result: Result } | null> {
  return runTransaction(context, async (db) => {
    const [user] = await db.select().from(users).where(eq(users.id, userId)).for('update');
    return user ? { result: await callback({ db, user, now: context.clock.now() }) } : null;
  });
}

export async function runUserTransaction<Result>(
  context: TransactionContext,
  userId: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const outcome = await tryUserTransaction(context, userId, callback);
  if (!outcome) throw new ApiError('unauthorized', `User ${userId} has been deleted`);
  return outcome.result;
}
