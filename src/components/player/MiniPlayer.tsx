import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCurrentItem, getItemTitle, isQueueActive } from '@/domain/playbackQueue';
import { usePlaybackFailureMessage, usePosition, useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';
import { radius, spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { toPercent } from '@/utils/toPercent';

import { PlayPauseButton } from './PlayPauseButton';
import { SkipButton } from './SkipButton';

export function MiniPlayer({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { playback } = useServices();
  const queue = useQueue((state) => state);
  const failureMessage = usePlaybackFailureMessage();
  const item = getCurrentItem(queue);

  if (item === undefined || queue.status === 'ended') {
    return null;
  }

  const isSession = queue.mode === 'session';
  const title = getItemTitle(item);
  const subtitle = failureMessage?.title ?? (isSession ? 'Study session' : item.course.title);

  return (
    <ThemeScope filled paletteIndex={item.course.paletteIndex}>
      <Card color="background" style={[styles.card, style]}>
        <View style={styles.row}>
          <Touchable
            aria-label={`Open player: ${title}, ${subtitle}`}
            onPress={() => router.navigate(isSession ? '/session' : '/player')}
            style={[styles.row, styles.link]}
          >
            <CourseArtwork courseId={item.course.id} width={44} color="text" />
            <View style={styles.titles}>
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
              </Text>
              <Text
                variant="footnote"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </Text>
            </View>
          </Touchable>
          {isQueueActive(queue) ? (
            <SkipButton direction="backward" iconSize={26} />
          ) : (
            <IconButton icon="close" label="Close player" onPress={() => playback.stop()} />
          )}
          <PlayPauseButton iconSize={34} />
        </View>
        <MiniProgressBar durationSec={item.durationSec} />
      </Card>
    </ThemeScope>
  );
}

/** A screen stays mounted under the Player, where its mini player need not follow the position. */
function MiniProgressBar({ durationSec }: { durationSec: number }): ReactElement {
  const isFocused = useIsFocused();
  const percent = usePosition((positionSec) => (isFocused ? toPercent(positionSec / durationSec) : 0));

  return (
    <View aria-hidden style={styles.progress}>
      <ProgressBar label="Position" progress={percent / 100} height={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingRight: spacing.xs, borderRadius: radius.button },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: spacing.md, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  progress: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: 6 },
});
