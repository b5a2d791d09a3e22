import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SKIP_INTERVAL_SEC } from '@/dependencies/AudioPlayer';
import { usePosition, useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { formatDuration } from '@/utils/format';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SeekBar({ durationSec }: { durationSec: number }): ReactElement {
  const { player } = useServices().playback;
  const { colors } = useTheme();
  const positionSec = Math.min(usePosition(Math.floor), durationSec);
  const isBuffering = useQueue(({ status }) => status === 'buffering');
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const displayedSec = draggedSec ?? positionSec;

  function endDrag(targetSec: number): void {
    player.seekTo(targetSec);
    setDraggedSec(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    player.seekBy(nativeEvent.actionName === 'increment' ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC);
  }

  return (
    <View style={styles.container}>
      {/* The native slider announces a percentage, so this view takes its role and announces the time. */}
      <View
        accessible
        // iOS gives role="slider" no adjustable trait, so VoiceOver could not move it.
        accessibilityRole="adjustable"
        aria-label="Position"

        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={positionSec}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View aria-hidden>
          <Slider
            testID="seek-slider"
            tapToSeek
            step={1}
            value={displayedSec}
            maximumValue={durationSec}
            onSlidingStart={setDraggedSec}
            onValueChange={(valueSec) => setDraggedSec((previous) => (previous === null ? null : valueSec))}
            onSlidingComplete={endDrag}
            thumbTintColor={colors.primary}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            style={styles.slider}
          />
        </View>
      </View>
      <Row spaceBetween style={styles.times}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} tabular>
          {formatDuration(displayedSec)}
        </Text>
        {isBuffering && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Loading…
          </Text>
        )}
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} tabular>
          −{formatDuration(durationSec - displayedSec)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.sm },
  slider: { height: MIN_TOUCH_SIZE },
  times: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
