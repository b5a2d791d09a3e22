import type { Account, Entitlement } from '@/data/types';
import { getActivePlan, GRANT_CREDITS, PLAN_LABELS } from '@/domain/products';
import { formatDate } from '@/utils/formatDate';

export function getPlanTitle({ plan, active }: Entitlement): string {
  if (plan === 'none') {
    return 'Free plan';
  }
  return active ? `Pro ${PLAN_LABELS[plan].name}` : 'Pro has ended';
}

export function getBalanceNote({ user, entitlement, balance }: Account, now: Date): string {
  const activePlan = getActivePlan(entitlement);
  if (activePlan !== null && entitlement.nextGrantAt !== null) {
    return `${GRANT_CREDITS[activePlan]} more on ${formatDate(new Date(entitlement.nextGrantAt), now)}`;
  }
  if (balance.availableCredits > 0) {
    return 'Your credits are frozen until Pro is active again.';
  }
  return user.freeLessonUsed
    ? 'You’ve used your free lesson. Pro unlocks the rest.'
    : 'Your first lesson is free and needs no credits.';
}
