import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getUpcomingItems, type QueueItem } from '@/domain/playbackQueue';
import { sumRemainingSec } from '@/domain/studySession';
import { usePosition, useQueue, useSpeed } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { formatDuration } from '@/utils/format';

/** The time that is left of the whole session, at the learner's speed. */
export function SessionProgress({ item }: { item: QueueItem }): ReactElement {
  const { study, studySession } = useServices();
  const totalSec = useStore(studySession.store, ({ durationSec }) => durationSec);
  const queue = useQueue((state) => state);
  const speed = useSpeed();
  const positionSec = usePosition(Math.floor);
  const upcomingSec = useStore(study.playbackStates.store, ({ records }) =>
    sumRemainingSec(getUpcomingItems(queue), records),
  );
  const remainingSec = item.durationSec - positionSec + upcomingSec;

  return (
    <View style={styles.container}>
      <ProgressBar label="Session progress" progress={1 - remainingSec / totalSec} />
      <Row wrap spaceBetween>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {queue.status === 'buffering' ? 'Loading…' : `${queue.currentIndex + 1} of ${queue.items.length}`}
        </Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} tabular>
          {formatDuration(remainingSec / speed)} left
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
