import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { DOWNLOAD_FAILURE_MESSAGES } from '@/data/listeningMessages';
import type { CourseSummary } from '@/data/types';
import { useDownloadSummary } from '@/hooks/useDownloads';
import { ThemeScope } from '@/theme/ThemeScope';
import { radius, spacing } from '@/theme/tokens';
import { formatBytes, formatCount, joinDetails } from '@/utils/format';

import { useRemoveDownloads } from './useRemoveDownloads';

export function CourseDownloadsCard({ course }: { course: CourseSummary }): ReactElement {
  const { downloadedCount, pendingCount, byteCount, failure } = useDownloadSummary(course.lessons);
  const { confirmCourseRemoval } = useRemoveDownloads();
  const { hasLargeText } = useWindowLayout();

  return (
    <ThemeScope paletteIndex={course.paletteIndex}>
      <Card style={styles.card}>
        <Row>
          <Touchable onPress={() => router.push(`/courses/${course.id}`)} style={styles.link}>
            {!hasLargeText && (
              <Card color="primaryContainer" style={styles.artwork}>
                <CourseArtwork courseId={course.id} width={44} />
              </Card>
            )}
            <View style={styles.titles}>
              <Text variant="row" numberOfLines={3}>
                {course.title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails([
                  formatCount(downloadedCount, 'lesson'),
                  formatBytes(byteCount),
                  pendingCount > 0 && `${pendingCount} on the way`,
                ])}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={`Remove downloads: ${course.title}`}
            onPress={() => confirmCourseRemoval(course, byteCount)}
          />
        </Row>
        {failure && <InlineError message={DOWNLOAD_FAILURE_MESSAGES[failure]} />}
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  artwork: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.button,
  },
  titles: { flex: 1, gap: 2 },
});
