import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PromptText } from '@/components/quiz/PromptText';
import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { screenContentStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { QueueItem } from '@/domain/playbackQueue';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { PlaybackFailureBanner } from './PlaybackFailureBanner';

const MAX_SHORT_TITLE_LENGTH = 24;
const MAX_MEDIUM_TITLE_LENGTH = 44;

const KIND_LABELS = {
  replay: 'Replay',
  dueCard: 'Due for review',
  lessonQuestion: 'Lesson question',
  olderConcept: 'Refresher',
};

function getOverline({ kind, course, lesson }: QueueItem): string {
  return kind === 'lesson' ? `Lesson ${lesson.index + 1} of ${course.lessons.length}` : KIND_LABELS[kind];
}

/** The largest sizes at which `title` fits without scrolling. A short window has no artwork above a long title. */
function selectSizes(
  title: string,
  isShortWindow: boolean,
): { titleVariant: TextVariant; artworkWidth?: number } {
  if (title.length > MAX_MEDIUM_TITLE_LENGTH) {
    return isShortWindow ? { titleVariant: 'heading' } : { titleVariant: 'subtitle', artworkWidth: 200 };
  }
  if (isShortWindow) {
    return { titleVariant: 'subtitle', artworkWidth: 140 };
  }
  return { titleVariant: title.length > MAX_SHORT_TITLE_LENGTH ? 'title' : 'display', artworkWidth: 272 };
}

/** A lesson's artwork and title, or a clip's question. It scrolls, so large text never displaces the controls. */
export function NowPlaying({ item }: { item: QueueItem }): ReactElement {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={screenContentStyle}>
      <PlaybackFailureBanner lessonId={item.lesson.id} />
      <View style={styles.item}>
        {item.question ? (
          <ClipQuestion item={item} prompt={item.question.prompt} />
        ) : (
          <LessonCover item={item} />
        )}
      </View>
    </ScrollView>
  );
}

function LessonCover({ item }: { item: QueueItem }): ReactElement {
  const { course, lesson } = item;
  const { isShort } = useWindowLayout();
  const { titleVariant, artworkWidth } = selectSizes(lesson.title, isShort);

  return (
    <>
      {artworkWidth !== undefined && (
        <View style={[styles.artwork, !isShort && styles.spaciousArtwork]}>
          <CourseArtwork courseId={course.id} width={artworkWidth} color="text" />
        </View>
      )}
      <Text variant="overline" centered>
        {getOverline(item)}
      </Text>
      <Text role="heading" variant={titleVariant} centered>
        {lesson.title}
      </Text>
      <Text color="textSecondary" centered numberOfLines={2} style={styles.subtitle}>
        {course.title}
      </Text>
    </>
  );
}

function ClipQuestion({ item, prompt }: { item: QueueItem; prompt: string }): ReactElement {
  const { isShort } = useWindowLayout();

  return (
    <>
      <Text variant="overline" centered>
        {getOverline(item)}
      </Text>
      <ThemeScope filled={false}>
        <Card style={!isShort && styles.spaciousCard}>
          <PromptText prompt={prompt} />
        </Card>
      </ThemeScope>
      <Text color="textSecondary" centered numberOfLines={2} style={styles.subtitle}>
        {item.lesson.title}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  subtitle: { paddingHorizontal: spacing.xl },
  artwork: { alignItems: 'center' },
  spaciousArtwork: { paddingBottom: spacing.xl },
  spaciousCard: { marginVertical: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
