import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  color?: ColorName;
  /** Reduces the vertical padding, for a card of ListRows, which have their own. */
  list?: boolean;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
}

export function Card({ color = 'surface', list, onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, list && styles.list, { backgroundColor: colors[color] }, style];

  if (onPress) {
    return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  list: { gap: 0, paddingVertical: spacing.xs },
});
