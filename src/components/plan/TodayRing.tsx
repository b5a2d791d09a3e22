import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import type { StudyPlan } from '@/domain/plan';
import { formatCount } from '@/utils/format';

/** A shorter fraction is not drawn larger than one of this length. */
const MIN_FITTED_CHARACTER_COUNT = 4;

interface TodayRingProps {
  plan: StudyPlan;
  size: number;
}

export function TodayRing({ plan, size }: TodayRingProps): ReactElement {
  const { completedTodayCount, dailyTarget } = plan;
  const fraction = `${completedTodayCount}/${dailyTarget}`;
  const fontSize = Math.ceil(size / Math.max(fraction.length, MIN_FITTED_CHARACTER_COUNT));

  return (
    <ProgressRing
      label={`${completedTodayCount} of ${formatCount(dailyTarget, 'lesson')} finished today`}
      progress={completedTodayCount / dailyTarget}
      color={completedTodayCount >= dailyTarget ? 'success' : 'primary'}
      size={size}
    >
      <Text variant="row" allowFontScaling={false} style={{ fontSize }}>
        {fraction}
      </Text>
    </ProgressRing>
  );
}
