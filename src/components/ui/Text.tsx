import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

/** Above this size a long word no longer fits on one line of a small phone. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Gives every digit the same width, so that a changing time does not shift. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      style={[
        variantStyle,
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
