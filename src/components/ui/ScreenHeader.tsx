import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', iconSize: 32, label: 'Back' },
  close: { icon: 'close', iconSize: 26, label: 'Close' },
  collapse: { icon: 'chevron-down', iconSize: 32, label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** One IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',

  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leading]} onPress={navigateBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="row"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 54, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
