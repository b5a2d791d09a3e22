import { DateTime } from 'luxon';
import type { ProPlan } from '../../adapters/purchaseVerifier.ts';

type CalendarUnit = 'weeks' | 'months' | 'years';

export const CREDITS_PER_PACK = 100;

export const PLAN_TERMS: Record<
  ProPlan,
  { grantCredits: number; grantUnit: CalendarUnit; billingUnit: CalendarUnit }
> = {
  weekly: { grantCredits: 150, grantUnit: 'weeks', billingUnit: 'weeks' },
  monthly: { grantCredits: 240, grantUnit: 'months', billingUnit: 'months' },
  annual: { grantCredits: 240, grantUnit: 'months', billingUnit: 'years' },
};

/**
 * Returns the week, month or year that contains `time`. Both ends count from `purchasedAt` and not from the
 * previous period, so the anniversaries of 31 January are 28 February and 31 March.
 */
export function getPeriodAt(purchasedAt: Date, unit: CalendarUnit, time: Date): { start: Date; end: Date } {
  const origin = DateTime.fromJSDate(purchasedAt, { zone: 'utc' });
  const getAnniversary = (periodCount: number): Date => origin.plus({ [unit]: periodCount }).toJSDate();
  let periodIndex = 0;
  while (getAnniversary(periodIndex + 1) <= time) periodIndex += 1;
  return { start: getAnniversary(periodIndex), end: getAnniversary(periodIndex + 1) };
}
