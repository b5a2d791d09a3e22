import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NowPlaying } from '@/components/player/NowPlaying';
import { PlayPauseButton } from '@/components/player/PlayPauseButton';
import { SkipButton } from '@/components/player/SkipButton';
import { SpeedButton } from '@/components/player/SpeedButton';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { getUpcomingItems, type QueueItem } from '@/domain/playbackQueue';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { SessionProgress } from './SessionProgress';

const SKIP_ICON_SIZE = 64;
const PLAY_ICON_RATIO = 0.66;

export function SessionPlayer({ item }: { item: QueueItem }): ReactElement {
  const nextItem = useQueue((state) => getUpcomingItems(state)[0]);
  const controls = (
    <>
      <SessionProgress item={item} />
      <SessionTransport nextItem={nextItem} />
      <SessionToolbar nextItem={nextItem} />
    </>
  );

  return (
    <ThemeScope filled paletteIndex={item.course.paletteIndex}>
      <Screen
        scrollable={false}
        header={<ScreenHeader leading="collapse" title="Study session" />}
        footer={controls}
      >
        <NowPlaying item={item} />
      </Screen>
    </ThemeScope>
  );
}

function SessionTransport({ nextItem }: { nextItem: QueueItem | undefined }): ReactElement {
  const { player } = useServices().playback;
  const { isShort } = useWindowLayout();
  const playButtonSize = isShort ? 104 : 140;

  return (
    <Row spaceBetween style={!isShort && styles.spacious}>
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
      <Text
        variant="caption"
        color="textSecondary"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.nextTitle}
      >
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
