import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Course } from '@/data/types';
import { sumLessonMinutes } from '@/domain/generation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useResumeLesson } from '@/hooks/useStudyProgress';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatCount, formatMinutes, joinDetails } from '@/utils/format';

import { CourseTitle } from './CourseTitle';
import { ResumeButton } from './ResumeButton';

const ARTWORK_WIDTH_RATIO = 0.27;
/** A longer title needs the whole width. */
const MAX_TITLE_LENGTHS_BESIDE_ARTWORK = { narrow: 36, regular: 56 };

export function CourseHero({ course }: { course: Course }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { isNarrow, hasLargeText } = useWindowLayout();
  const isOffline = useIsOffline();
  const resumeLesson = useResumeLesson(course.lessons);
  const maxTitleLength = MAX_TITLE_LENGTHS_BESIDE_ARTWORK[isNarrow ? 'narrow' : 'regular'];
  const hasArtwork = !hasLargeText && course.title.length <= maxTitleLength;

  return (
    <View style={[styles.hero, { backgroundColor: colors.primaryContainer }]}>
      {/* Fills the gap below the header while an iOS list is pulled down. */}
      <View style={[styles.overscroll, { top: -height, height, backgroundColor: colors.primaryContainer }]} />
      <Row gap="md">
        <View style={styles.titles}>
          <Text variant="overline" color="onPrimaryContainer">
            {joinDetails([
              formatCount(course.lessons.length, 'lesson'),
              formatMinutes(sumLessonMinutes(course.lessons)),
            ])}
          </Text>
          <CourseTitle title={course.title} />
        </View>
        {hasArtwork && <CourseArtwork courseId={course.id} width={width * ARTWORK_WIDTH_RATIO} />}
      </Row>
      <Row wrap>
        {resumeLesson && <ResumeButton lessonId={resumeLesson.id} />}
        <Button
          pill
          variant="surface"
          icon={isNarrow ? undefined : 'message-text-outline'}
          label="Ask AI"
          disabled={isOffline}
          onPress={() => router.push(`/documents/${course.documentId}/ask`)}
        />
        <Button
          pill
          variant="surface"
          icon={isNarrow ? undefined : 'file-document-outline'}
          label="Source"
          disabled={isOffline}
          onPress={() => router.push(`/documents/${course.documentId}/source`)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  overscroll: { position: 'absolute', left: 0, right: 0 },
  titles: { flex: 1, gap: 2 },
});
