import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Screen, screenContentStyle } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonList } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useCourses } from '@/data/courses';
import { calculateCourseProgress, getMissCounts, type StudyResults } from '@/domain/courseProgress';
import { getLatestQuizScores } from '@/domain/lessonProgress';
import { useCompletionTimes, useQuizAttempts } from '@/hooks/useStudyProgress';
import { usePlanSettings } from '@/hooks/usePlanSettings';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useStudyLoadState } from '@/hooks/useStudyLoadState';
import { useStudyPlan } from '@/hooks/useStudyPlan';
import { spacing } from '@/theme/tokens';

import { CourseProgressCard } from './CourseProgressCard';
import { DailyTargetCard } from './DailyTargetCard';
import { NotificationHint } from './NotificationHint';
import { PlanSettingsCard } from './PlanSettingsCard';
import { formatCountdown } from './planText';
import { PracticeCard } from './PracticeCard';
import { ReviewForecastCard } from './ReviewForecastCard';

function useStudyResults(): StudyResults {
  const completionTimes = useCompletionTimes();
  const attempts = useQuizAttempts();
  const cards = useReviewCards();

  return useMemo(
    () => ({ completionTimes, quizScores: getLatestQuizScores(attempts), missCounts: getMissCounts(cards) }),
    [completionTimes, attempts, cards],
  );
}

export function PlanScreen(): ReactElement {
  const { error, retryLoad } = useStudyLoadState();
  const { data: courses = [] } = useCourses();
  const settings = usePlanSettings();
  const plan = useStudyPlan();
  const results = useStudyResults();

  if (plan === undefined || settings === undefined) {
    return (
      <QueryFallbackScreen
        header={<TabHeader title="Plan" />}
        skeleton={<SkeletonList label="Loading your plan" headerHeight={196} rowCount={2} rowHeight={152} />}
        errorTitle="Couldn’t load your plan"
        error={error}
        onRetry={retryLoad}
      />
    );
  }

  const outlinedCourses = courses.filter(({ lessons }) => lessons.length > 0);
  const countdown = plan.exam && plan.exam.daysUntilExam > 0 && (
    <Text color="textSecondary">{formatCountdown(plan.exam)}</Text>
  );
  return (
    <Screen scrollable={false} header={<TabHeader title="Plan" trailing={countdown} />}>
      <FlatList
        data={outlinedCourses}
        ListHeaderComponent={
          <View style={styles.cards}>
            <DailyTargetCard plan={plan} />
            <PracticeCard />
            <PlanSettingsCard settings={settings} exam={plan.exam} />
            <NotificationHint />
            <ReviewForecastCard />
            {outlinedCourses.length > 0 && <SectionHeading title="Progress by course" />}
          </View>
        }
        renderItem={({ item: course }) => (
          <CourseProgressCard course={course} progress={calculateCourseProgress(course.lessons, results)} />
        )}
        // The exam name sheet is a descendant, and its button must work with the keyboard open.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
