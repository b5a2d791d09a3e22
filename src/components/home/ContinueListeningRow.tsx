import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { LessonSummary } from '@/data/types';
import { getCurrentItem, isQueueActive } from '@/domain/playbackQueue';
import { usePosition, useQueue } from '@/hooks/usePlayback';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { useServices } from '@/services/ServicesContext';
import { radius, spacing } from '@/theme/tokens';
import { formatDuration } from '@/utils/format';

/** In whole seconds. Home stays mounted under other screens, and does not re-render for a position there. */
function useDisplayedPosition(lessonId: string, isPlaying: boolean): number {
  const { playbackStates } = useServices().study;
  const isFocused = useIsFocused();
  const getSavedSec = (): number => Math.floor(playbackStates.getRecord(lessonId)?.positionSec ?? 0);
  const savedSec = useStore(playbackStates.store, () => (isFocused ? getSavedSec() : null));
  const playingSec = usePosition((positionSec) => (isFocused && isPlaying ? Math.floor(positionSec) : null));

  return playingSec ?? savedSec ?? getSavedSec();
}

export function ContinueListeningRow({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const playLesson = usePlayLesson();
  const isPlaying = useQueue((state) => isQueueActive(state) && getCurrentItem(state)?.id === lesson.id);
  const positionSec = useDisplayedPosition(lesson.id, isPlaying);
  const durationSec = lesson.durationSec ?? 0;
  const heading = isPlaying || positionSec > 0 ? 'Continue listening' : 'Up next';

  return (
    <Touchable
      aria-label={`${heading}: ${lesson.title}, ${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
      onPress={() => playLesson(lesson.id)}
      style={styles.row}
    >
      <Row gap="md">
        <View style={styles.titles}>
          <Text variant="overline" color="textSecondary">
            {heading}
          </Text>
          <Text variant="bodyLargeStrong" numberOfLines={hasLargeText ? undefined : 2}>
            {lesson.title}
          </Text>
        </View>
        <Card color="primary" style={styles.playIcon}>
          <Icon name={isPlaying ? 'waveform' : 'play'} size={30} color="onPrimary" />
        </Card>
      </Row>
      <View aria-hidden style={styles.progress}>
        <ProgressBar label="Position" progress={positionSec / durationSec} height={6} />
        <Row spaceBetween>
          <Text variant="caption" color="textSecondary" tabular>
            {formatDuration(positionSec)}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            {formatDuration(durationSec)}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  titles: { flex: 1, gap: 2 },
  playIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.pill,
  },
  progress: { gap: spacing.xs },
});
