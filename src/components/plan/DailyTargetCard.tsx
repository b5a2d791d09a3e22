import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { hasDailyTarget, isExamPast, type StudyPlan } from '@/domain/plan';

import { ExamDateActions } from './ExamDateActions';
import { PlanDays } from './PlanDays';
import { describePlanWithoutTarget, formatDailyTarget, formatTargetFormula } from './planText';

export function DailyTargetCard({ plan }: { plan: StudyPlan }): ReactElement {
  const { title, message } = hasDailyTarget(plan)
    ? { title: formatDailyTarget(plan), message: formatTargetFormula(plan) }
    : describePlanWithoutTarget(plan);

  return (
    <Card>
      <View style={styles.texts}>
        <SectionHeading title="Daily target" />
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      {hasDailyTarget(plan) && <PlanDays plan={plan} />}
      {(plan.exam === null || isExamPast(plan)) && <ExamDateActions exam={plan.exam} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
