import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NowPlaying } from '@/components/player/NowPlaying';
import { PlaybackFailureBanner } from '@/components/player/PlaybackFailureBanner';
import { PlayPauseButton } from '@/components/player/PlayPauseButton';
import { SkipButton } from '@/components/player/SkipButton';
import { SpeedButton } from '@/components/player/SpeedButton';
import { useIsCompactLayout } from '@/components/player/useIsCompactLayout';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { getUpcomingItems, type QueueItem } from '@/domain/playbackQueue';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';

import { SessionProgress } from './SessionProgress';

const SKIP_ICON_SIZE = 64;
const PLAY_ICON_RATIO = 0.66;

export function SessionPlayer({ item }: { item: QueueItem }): ReactElement {
  const nextItem = useQueue((state) => getUpcomingItems(state)[0]);
  const controls = (
    <>
      <PlaybackFailureBanner lessonId={item.lesson.id} />
      <SessionProgress item={item} />
      <SessionTransport nextItem={nextItem} />
      <SessionToolbar nextItem={nextItem} />
    </>
  );

  return (
    <ThemeScope filled paletteIndex={item.course.paletteIndex}>
      <Screen header={<ScreenHeader leading="collapse" title="Study session" />} footer={controls}>
        <NowPlaying item={item} />
      </Screen>
    </ThemeScope>
  );
}

function SessionTransport({ nextItem }: { nextItem: QueueItem | undefined }): ReactElement {
  const { player } = useServices().playback;
  const isCompact = useIsCompactLayout();
  const playButtonSize = isCompact ? 104 : 140;

  return (
    <Row spaceBetween style={!isCompact && styles.spacious}>
      <SkipButton direction="backward" iconSize={SKIP_ICON_SIZE} />
      <PlayPauseButton
        filled
        iconSize={playButtonSize * PLAY_ICON_RATIO}
        style={{ width: playButtonSize, height: playButtonSize }}
      />
      <IconButton
        icon="skip-next"
        label="Skip to next"
        iconSize={SKIP_ICON_SIZE}
        disabled={nextItem === undefined}
        onPress={() => nextItem && player.skipToItem(nextItem)}
        style={styles.nextButton}
      />
    </Row>
  );
}

function SessionToolbar({ nextItem }: { nextItem: QueueItem | undefined }): ReactElement {
  const { studySession } = useServices();

  return (
    <Row gap="md" style={styles.toolbar}>
      <SpeedButton />
      <Text variant="caption" color="textSecondary" centered numberOfLines={2} style={styles.nextTitle}>
        {nextItem && `Next: ${nextItem.question ? 'a question' : nextItem.lesson.title}`}
      </Text>
      <CaptionButton
        icon={<Icon name="stop-circle-outline" />}
        caption="End"
        aria-label="End session"
        onPress={() => studySession.endSession()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  spacious: { paddingVertical: spacing.lg },
  nextButton: { padding: spacing.sm },
  toolbar: { paddingHorizontal: spacing.md },
  nextTitle: { flex: 1 },
});
