import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { toPercent } from '@/utils/toPercent';

import { createProgressProps } from './createProgressProps';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not drawn. */
  label: string;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  /** Drawn in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size,
  strokeWidth = size / 10,
  color = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const percent = toPercent(progress);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View {...createProgressProps(label, percent)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point; the rotation moves the start to the top.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
