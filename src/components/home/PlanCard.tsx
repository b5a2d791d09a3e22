import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueReviewsRow } from '@/components/plan/DueReviewsRow';
import { describePlanWithoutTarget, formatCountdown, formatDailyTarget } from '@/components/plan/planText';
import { TodayRing } from '@/components/plan/TodayRing';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasDailyTarget, type StudyPlan } from '@/domain/plan';
import { useStudyPlan } from '@/hooks/useStudyPlan';
import { spacing } from '@/theme/tokens';
import { joinDetails } from '@/utils/format';
import { formatDate } from '@/utils/formatDate';

import { WaitingQuizRow } from './WaitingQuizRow';

const DEFAULT_PLAN_TEXT = { title: 'One lesson a day', message: 'Add your exam date for a countdown' };

function describePlan(plan: StudyPlan): { title: string; message: string } {
  const { exam } = plan;
  if (exam === null) {
    return hasDailyTarget(plan) ? DEFAULT_PLAN_TEXT : describePlanWithoutTarget(plan);
  }
  return {
    title: formatCountdown(exam),
    message: hasDailyTarget(plan)
      ? `Target: ${formatDailyTarget(plan)}`
      : describePlanWithoutTarget(plan).message,
  };
}

function openPlan(): void {
  router.navigate('/plan');
}

/** The countdown, today's target, and the reviews and quizzes that are waiting. */
export function PlanCard(): ReactElement | null {
  const plan = useStudyPlan();

  if (plan === undefined) {
    return null;
  }
  if (plan.exam === null && plan.lessonCount === 0) {
    return (
      <Card list>
        <ListRow
          icon="calendar-plus"
          iconColor="primary"
          title={DEFAULT_PLAN_TEXT.title}
          subtitle={DEFAULT_PLAN_TEXT.message}
          onPress={openPlan}
        />
      </Card>
    );
  }

  const { title, message } = describePlan(plan);
  return (
    <Card list>
      <Touchable onPress={openPlan} style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="overline" color="textSecondary">
            {joinDetails([plan.examName ?? 'Your plan', plan.exam && formatDate(plan.exam.date, new Date())])}
          </Text>
          <Text variant="subtitle">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {hasDailyTarget(plan) ? (
          <TodayRing plan={plan} size={72} />
        ) : (
          <Icon name="chevron-right" size={22} color="textSecondary" />
        )}
      </Touchable>
      <Divider />
      <DueReviewsRow />
      <WaitingQuizRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
