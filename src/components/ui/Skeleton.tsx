import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** One placeholder block of a SkeletonGroup. */
export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();

  return <View style={{ height, width, borderRadius: radius.card, backgroundColor: colors.border }} />;
}

interface SkeletonGroupProps {
  /** Read by screen readers, such as "Loading your courses". */
  label: string;
  children: ReactNode;
}

/** Pulses its Skeletons together. Reanimated skips the pulse under Reduce Motion. */
export function SkeletonGroup({ label, children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonListProps {
  label: string;
  rowCount: number;
  rowHeight: number;
  /** The height of one more block above the rows. */
  headerHeight?: number;
}

export function SkeletonList({ label, rowCount, rowHeight, headerHeight }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup label={label}>
      {headerHeight !== undefined && <Skeleton height={headerHeight} />}
      {Array.from({ length: rowCount }, (_row, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
