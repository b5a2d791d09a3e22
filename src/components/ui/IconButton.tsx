import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers; not drawn. */
  label: string;
  iconSize?: number;
  color?: ColorName;
  /** Draws the icon on a circle of the primary colour. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  iconSize = 26,
  color = 'text',
  filled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, filled && [styles.filled, { backgroundColor: colors.primary }], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={filled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { minWidth: 48, minHeight: 48, borderRadius: radius.pill },
});
