import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { sessions } from '../../db/schema/accounts.ts';
import type { SessionLocals } from '../../http/defineOperation.ts';
import { findOrCreateUser, serializeUser } from '../account/users.ts';
import type { Session } from './schemas.ts';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 365;

/** Creates the account too, at the first sign-in of `email`. */
export async function createSession(context: AppContext, email: string): Promise<Session> {
  const now = context.clock.now();
  const user = await findOrCreateUser(context, email, now);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await context.db.insert(sessions).values({
    tokenHash: hash('sha256', token),
    userId: user.id,
    expiresAt: DateTime.fromJSDate(now).plus({ days: SESSION_LIFETIME_DAYS }).toJSDate(),
  });
  return { token, user: serializeUser(user) };
}

export async function findSession(context: AppContext, token: string): Promise<SessionLocals | undefined> {
  const [session] = await context.db
    .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hash('sha256', token)), gt(sessions.expiresAt, context.clock.now())));
  return session;
}

export async function deleteSession(context: AppContext, tokenHash: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
