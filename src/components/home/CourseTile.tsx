import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { CourseSummary, DocumentKind } from '@/data/types';
import { useCompletedLessonCount } from '@/hooks/useStudyProgress';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';

import { describeCourseProgress } from './describeCourseProgress';

const KIND_LABELS: Record<DocumentKind, string> = { pdf: 'PDF', paste: 'Notes', url: 'Article' };

interface CourseTileProps {
  course: CourseSummary;
  width: number;
}

export function CourseTile({ course, width }: CourseTileProps): ReactElement {
  const completedCount = useCompletedLessonCount(course.lessons);
  const { hasLargeText } = useWindowLayout();
  const progressText = describeCourseProgress(course, completedCount);

  function openCourse(): void {
    const hasOnlyOutline = course.status === 'outlining' || course.status === 'outlined';
    router.navigate(hasOnlyOutline ? `/courses/${course.id}/outline` : `/courses/${course.id}`);
  }

  return (
    <ThemeScope paletteIndex={course.paletteIndex}>
      <Card
        color="primaryContainer"
        aria-label={`${course.title}, ${progressText}`}
        onPress={openCourse}
        style={[styles.tile, { width }]}
      >
        <CourseArtwork courseId={course.id} width={96} />
        <Text variant="overline" color="onPrimaryContainer">
          {KIND_LABELS[course.documentKind]}
        </Text>
        <View style={styles.title}>
          <Text variant="row" centered numberOfLines={hasLargeText ? undefined : 3}>
            {course.title}
          </Text>
        </View>
        <Text variant="caption" centered>
          {progressText}
        </Text>
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label="Lessons finished"
            progress={completedCount / Math.max(1, course.lessons.length)}
            height={5}
            trackColor="surface"
          />
        </View>
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  title: { alignSelf: 'stretch', flexGrow: 1 },
  progress: { alignSelf: 'stretch', paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
