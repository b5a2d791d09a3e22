import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { LessonSummary } from '@/data/types';
import { getCurrentItem, isQueueActive } from '@/domain/playbackQueue';
import { useLessonProgress } from '@/hooks/useLessonProgress';
import { useContinueLesson, usePosition, useQueue } from '@/hooks/usePlayback';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { ThemeScope } from '@/theme/ThemeScope';
import { radius } from '@/theme/tokens';
import { formatDuration } from '@/utils/format';

export function ContinueListeningCard(): ReactElement | null {
  const continueLesson = useContinueLesson();

  if (continueLesson === undefined) {
    return null;
  }
  return (
    <ThemeScope paletteIndex={continueLesson.course.paletteIndex}>
      <LessonCard lesson={continueLesson.lesson} />
    </ThemeScope>
  );
}

function LessonCard({ lesson }: { lesson: LessonSummary }): ReactElement {
  const playLesson = usePlayLesson();
  const isFocused = useIsFocused();
  const isPlaying = useQueue((state) => isQueueActive(state) && getCurrentItem(state)?.id === lesson.id);
  const savedPositionSec = useLessonProgress(lesson.id).positionSec;
  const positionSec = usePosition((currentSec) =>
    isPlaying && isFocused ? Math.floor(currentSec) : savedPositionSec,
  );
  const durationSec = lesson.durationSec ?? 0;
  const heading = isPlaying || positionSec > 0 ? 'Continue listening' : 'Up next';

  return (
    <Card
      aria-label={`${heading}: ${lesson.title}, ${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
      onPress={() => playLesson(lesson.id)}
    >
      <Row gap="md">
        <View style={styles.titles}>
          <Text variant="overline" color="textSecondary">
            {heading}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {lesson.title}
          </Text>
        </View>
        <Card color="primary" style={styles.playIcon}>
          <Icon name={isPlaying ? 'waveform' : 'play'} size={30} color="onPrimary" />
        </Card>
      </Row>
      <View aria-hidden style={styles.progress}>
        <ProgressBar label="Position" progress={positionSec / durationSec} />
        <Row spaceBetween>
          <Text variant="caption" color="textSecondary" tabular>
            {formatDuration(positionSec)}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            {formatDuration(durationSec)}
          </Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
  playIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.pill,
  },
  progress: { gap: 6 },
});
