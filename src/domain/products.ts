import type { CreditBalance, Entitlement } from '@/data/types';

export type ProPlan = Exclude<Entitlement['plan'], 'none'>;
export type ProductId = ProPlan | 'pack';

export interface Product {
  /** In the store's currency. */
  price: number;
  formattedPrice: string;
}

export type Products = Record<ProductId, Product>;

// These figures describe the offer. The server decides what is granted.
export const CREDITS_PER_PACK = 100;
export const GRANT_CREDITS: Record<ProPlan, number> = { weekly: 150, monthly: 240, annual: 240 };
const ROLLOVER_CAP_MULTIPLIER = 2;
const MONTHS_PER_YEAR = 12;

export const PRO_PLANS: readonly ProPlan[] = ['weekly', 'monthly', 'annual'];

export const PLAN_LABELS: Record<ProPlan, { name: string; billingPeriod: string; grantSchedule: string }> = {
  weekly: { name: 'Weekly', billingPeriod: 'week', grantSchedule: 'each week' },
  monthly: { name: 'Monthly', billingPeriod: 'month', grantSchedule: 'each month' },
  annual: { name: 'Annual', billingPeriod: 'year', grantSchedule: 'released monthly' },
};

export function calculateRolloverCap(plan: ProPlan): number {
  return ROLLOVER_CAP_MULTIPLIER * GRANT_CREDITS[plan];
}

export function exceedsRolloverCap(balance: CreditBalance, plan: ProPlan): boolean {
  return balance.subscriptionCredits > calculateRolloverCap(plan);
}

/** Rounds down, so the saving is never overstated. */
export function calculateAnnualSavingPercent({ monthly, annual }: Products): number {
  return Math.floor((1 - annual.price / (MONTHS_PER_YEAR * monthly.price)) * 100);
}

export function getActivePlan({ plan, active }: Entitlement): ProPlan | null {
  return active && plan !== 'none' ? plan : null;
}
