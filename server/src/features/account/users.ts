import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { runTransaction, type Database, type DatabaseConnection } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { users, type UserRow } from '../../db/schema/accounts.ts';
import { requireRecord } from '../../http/ApiError.ts';
import { createBalance } from '../credits/service.ts';
import type { User } from './schemas.ts';

export function findOrCreateUser(connection: DatabaseConnection, email: string, now: Date): Promise<UserRow> {
  return runTransaction(connection, async (db) => {
    await db.insert(users).values({ email, createdAt: now }).onConflictDoNothing();
    const user = getOnlyRow(await db.select().from(users).where(eq(users.email, email)));
    await createBalance(db, user.id);
    return user;
  });
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return requireRecord(user, `User ${userId}`);
}

export function serializeUser(user: UserRow): User {
  return omit(user, ['studyRevision']);
}
