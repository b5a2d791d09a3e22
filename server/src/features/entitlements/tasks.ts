import { and, eq, lte, or } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { entitlements } from '../../db/schema/credits.ts';
import { refreshEntitlement } from './refreshEntitlement.ts';

export async function refreshDueEntitlements(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const isDue = or(lte(entitlements.periodEnd, now), lte(entitlements.nextGrantAt, now));
  const dueEntitlements = await context.db
    .select({ userId: entitlements.userId })
    .from(entitlements)
    .where(and(eq(entitlements.active, true), isDue));

  for (const { userId } of dueEntitlements) {
    // An entitlement that fails stays due for the next run, and must not delay the others.
    await refreshEntitlement(context, userId).catch((error: unknown) => {
      context.logger.error({ error, userId }, 'entitlement refresh failed');
    });
  }
}
