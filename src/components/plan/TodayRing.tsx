import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import type { StudyPlan } from '@/domain/plan';
import { formatCount } from '@/utils/format';

/** The width that one character of the "row" text style needs, with a margin for the ring's stroke. */
const CHARACTER_WIDTH = 15;

interface TodayRingProps {
  plan: StudyPlan;
  size: number;
}

export function TodayRing({ plan, size }: TodayRingProps): ReactElement {
  const { completedTodayCount, dailyTarget } = plan;
  const fraction = `${completedTodayCount}/${dailyTarget}`;

  return (
    <ProgressRing
      label={`${completedTodayCount} of ${formatCount(dailyTarget, 'lesson')} finished today`}
      progress={completedTodayCount / dailyTarget}
      color={completedTodayCount >= dailyTarget ? 'success' : 'primary'}
      size={size}
    >
      <Text
        variant={fraction.length * CHARACTER_WIDTH <= size ? 'row' : 'footnoteStrong'}
        allowFontScaling={false}
      >
        {fraction}
      </Text>
    </ProgressRing>
  );
}
