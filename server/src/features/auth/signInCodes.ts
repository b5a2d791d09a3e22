import { randomInt } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { signInCodes } from '../../db/schema/accounts.ts';
import { ApiError } from '../../http/ApiError.ts';
import { createSignature } from '../../signing.ts';
import { SIGN_IN_CODE_LENGTH, type Credentials } from './schemas.ts';
import { createSignInMessage } from './templates.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;

/** Keyed with the signing secret, because a plain hash of six digits is reversed in an instant. */
function hashCode(context: AppContext, { email, code }: Credentials): string {
  return createSignature(context.config, 'signInCode', `${email}:${code}`);
}

/** The new code replaces any earlier one for `email`, but only once it has been sent. */
export async function sendSignInCode(context: AppContext, email: string, publicUrl: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const message = createSignInMessage({ email, code }, publicUrl, CODE_LIFETIME_MINUTES);
  await context.mailer.sendMessage(message).catch((cause: unknown) => {
    throw new ApiError('mailUnavailable', 'The SMTP server did not accept the message', {}, { cause });
  });

  const row = {
    email,
    codeHash: hashCode(context, { email, code }),
    attemptCount: 0,
    expiresAt: DateTime.fromJSDate(context.clock.now()).plus({ minutes: CODE_LIFETIME_MINUTES }).toJSDate(),
  };
  await context.db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Counts an attempt and deletes the code if it matches. Throws the reason if it does not. */
export async function consumeSignInCode(context: AppContext, credentials: Credentials): Promise<void> {
  const matchesEmail = eq(signInCodes.email, credentials.email);
  const [storedCode] = await context.db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(matchesEmail)
    .returning();
  if (!storedCode || storedCode.expiresAt <= context.clock.now()) {
    throw new ApiError('codeExpired', 'The code for email has expired or has been used');
  }
  const remainingAttemptCount = MAX_CODE_ATTEMPT_COUNT - storedCode.attemptCount;
  if (remainingAttemptCount < 0) {
    throw new ApiError(
      'codeAttemptsExceeded',
      `attemptCount exceeds MAX_CODE_ATTEMPT_COUNT ${MAX_CODE_ATTEMPT_COUNT}`,
    );
  }

  const { rowCount } = await context.db
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, hashCode(context, credentials))));
  if (rowCount === 0) throw new ApiError('codeInvalid', 'code does not match', { remainingAttemptCount });
}
