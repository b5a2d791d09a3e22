import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Account } from '@/data/types';
import {
  calculateRolloverCap,
  exceedsRolloverCap,
  getActivePlan,
  PLAN_LABELS,
  type ProPlan,
} from '@/domain/products';
import { formatDate } from '@/utils/formatDate';

interface PlanChangeNoticeProps {
  account: Account;
  selectedPlan: ProPlan;
}

export function PlanChangeNotice({
  account: { entitlement, balance },
  selectedPlan,
}: PlanChangeNoticeProps): ReactElement | null {
  if (selectedPlan === getActivePlan(entitlement)) {
    return null;
  }

  const { name } = PLAN_LABELS[selectedPlan];
  const nextGrantDate = entitlement.nextGrantAt && formatDate(new Date(entitlement.nextGrantAt), new Date());
  if (exceedsRolloverCap(balance, selectedPlan)) {
    const expiry = nextGrantDate ? `on ${nextGrantDate}` : 'when you subscribe';
    return (
      <Banner
        tone="warning"
        message={`${name} keeps up to ${calculateRolloverCap(selectedPlan)} of your ${balance.subscriptionCredits} subscription credits. The rest expire ${expiry}.`}
      />
    );
  }
  return nextGrantDate ? (
    <Banner tone="primary" message={`Your first ${name} credits arrive on ${nextGrantDate}.`} />
  ) : null;
}
