import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { entitlements, type EntitlementRow } from '../../db/schema/credits.ts';
import type { Entitlement } from './schemas.ts';

export async function findEntitlementRow(db: Database, userId: string): Promise<EntitlementRow | undefined> {
  const [entitlement] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return entitlement;
}

/** Pro ends at periodEnd exactly, even before the periodic task has cleared `active`. */
export function isProActive(entitlement: EntitlementRow, now: Date): boolean {
  return entitlement.active && entitlement.periodEnd > now;
}

export async function getEntitlement(db: Database, userId: string, now: Date): Promise<Entitlement> {
  const row = await findEntitlementRow(db, userId);
  if (!row) return { plan: 'none', active: false, periodStart: null, periodEnd: null, nextGrantAt: null };
  const { plan, periodStart, periodEnd } = row;
  const active = isProActive(row, now);
  return { plan, active, periodStart, periodEnd, nextGrantAt: active ? row.nextGrantAt : null };
}
