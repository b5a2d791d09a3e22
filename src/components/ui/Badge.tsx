import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="footnoteStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
});
