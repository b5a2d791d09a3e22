import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { toPercent } from '@/utils/toPercent';

import { createProgressProps } from './createProgressProps';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not drawn. */
  label: string;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  height = 8,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = toPercent(progress);

  return (
    <View
      {...createProgressProps(label, percent)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.indicator, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, overflow: 'hidden' },
  indicator: { height: '100%', borderRadius: radius.pill },
});
