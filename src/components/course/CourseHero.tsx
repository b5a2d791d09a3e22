import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Course } from '@/data/types';
import { sumLessonMinutes } from '@/domain/generation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useResumeLesson } from '@/hooks/useLessonProgress';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatCount, formatMinutes, joinDetails } from '@/utils/format';

import { CourseTitle } from './CourseTitle';
import { ResumeButton } from './ResumeButton';

const ARTWORK_WIDTH_RATIO = 0.27;
/** With larger text the title needs the whole width. */
const MAX_FONT_SCALE_WITH_ARTWORK = 1.3;
/** On a narrower phone the three buttons fit on one line only without the secondary icons. */
const MIN_WIDTH_WITH_ICONS = 360;

export function CourseHero({ course }: { course: Course }): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isOffline = useIsOffline();
  const resumeLesson = useResumeLesson(course.lessons);
  const hasRoomForIcons = width >= MIN_WIDTH_WITH_ICONS;

  return (
    <View style={[styles.hero, { backgroundColor: colors.primaryContainer }]}>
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
        {fontScale <= MAX_FONT_SCALE_WITH_ARTWORK && (
          <CourseArtwork courseId={course.id} width={width * ARTWORK_WIDTH_RATIO} />
        )}
      </Row>
      <Row wrap>
        {resumeLesson && <ResumeButton lessonId={resumeLesson.id} />}
        <Button
          pill
          variant="surface"
          icon={hasRoomForIcons ? 'message-text-outline' : undefined}
          label="Ask AI"
          disabled={isOffline}
          onPress={() => router.push(`/documents/${course.documentId}/ask`)}
        />
        <Button
          pill
          variant="surface"
          icon={hasRoomForIcons ? 'file-document-outline' : undefined}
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
  titles: { flex: 1, gap: 2 },
});
