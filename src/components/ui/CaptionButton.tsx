import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CaptionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: ReactNode;
  caption: string;
}

/** An icon above a one-word caption. */
export function CaptionButton({ icon, caption, ...touchableProps }: CaptionButtonProps): ReactElement {
  return (
    <Touchable aria-label={caption} style={styles.button} {...touchableProps}>
      <View style={styles.icon}>{icon}</View>
      <Text variant="footnote" color="textSecondary" centered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', minWidth: 56, minHeight: BUTTON_HEIGHT },
  icon: { justifyContent: 'center', minHeight: 28 },
});
