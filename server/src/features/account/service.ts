import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { signInCodes, users } from '../../db/schema/accounts.ts';
import { documents } from '../../db/schema/documents.ts';
import { getBalance } from '../credits/service.ts';
import { deleteDocumentsWithMedia } from '../documents/deletion.ts';
import { getEntitlement } from '../entitlements/queries.ts';
import type { Account, AccountUpdate } from './schemas.ts';
import { getUser, serializeUser } from './users.ts';
import { runUserTransaction } from './userTransaction.ts';

export async function getAccount(db: Database, userId: string, now: Date): Promise<Account> {
  const [user, entitlement, balance] = await Promise.all([
    getUser(db, userId),
    getEntitlement(db, userId, now),
    getBalance(db, userId),
  ]);
  return { user: serializeUser(user), entitlement, balance };
}

export async function updateAccount(db: Database, userId: string, update: AccountUpdate): Promise<void> {
  if (Object.keys(update).length === 0) return;
  const examName = update.examName === '' ? null : update.examName;
  await db
    .update(users)
    .set({ ...update, examName })
    .where(eq(users.id, userId));
}

/** Every other row of the account goes with its user row, through foreign keys. */
export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runUserTransaction(context, userId, async ({ db, user }) => {
    await deleteDocumentsWithMedia(db, eq(documents.userId, userId));
    await db.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await db.delete(users).where(eq(users.id, userId));
  });
}
