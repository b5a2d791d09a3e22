import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PromptText } from '@/components/quiz/PromptText';
import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { Text } from '@/components/ui/Text';
import type { QueueItem } from '@/domain/playbackQueue';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';

import { useIsCompactLayout } from './useIsCompactLayout';

/** A longer title gets the compact layout, so that it fits without scrolling. */
const MAX_REGULAR_TITLE_LENGTH = 40;

const KIND_LABELS = {
  replay: 'Replay',
  dueCard: 'Due for review',
  lessonQuestion: 'Lesson question',
  olderConcept: 'Refresher',
};

function getOverline({ kind, course, lesson }: QueueItem): string {
  return kind === 'lesson' ? `Lesson ${lesson.index + 1} of ${course.lessons.length}` : KIND_LABELS[kind];
}

/** A lesson's artwork and title, or a clip's question. */
export function NowPlaying({ item }: { item: QueueItem }): ReactElement {
  const { course, lesson, question } = item;
  const isCompactLayout = useIsCompactLayout();
  const hasLongTitle = lesson.title.length > MAX_REGULAR_TITLE_LENGTH;
  const isCompact = isCompactLayout || hasLongTitle;
  const hasArtwork = !question && !(isCompactLayout && hasLongTitle);

  return (
    <View style={[styles.container, { gap: isCompact ? spacing.md : spacing.xxl }]}>
      {hasArtwork && <CourseArtwork courseId={course.id} width={isCompact ? 160 : 272} color="text" />}
      <View style={styles.titles}>
        <Text variant="overline" centered>
          {getOverline(item)}
        </Text>
        {question ? (
          <ThemeScope filled={false}>
            <Card style={!isCompactLayout && styles.spaciousCard}>
              <PromptText prompt={question.prompt} />
            </Card>
          </ThemeScope>
        ) : (
          <Text role="heading" variant={isCompact ? 'subtitle' : 'display'} centered>
            {lesson.title}
          </Text>
        )}
        <Text
          variant={isCompactLayout ? 'body' : 'bodyLarge'}
          color="textSecondary"
          centered
          numberOfLines={2}
        >
          {question ? lesson.title : course.title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  spaciousCard: { marginVertical: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  titles: { alignSelf: 'stretch', gap: spacing.sm },
});
