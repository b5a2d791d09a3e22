import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'surface' | 'muted';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  outlined: { foreground: 'primary', border: 'primary' },
  text: { foreground: 'primary' },
  surface: { foreground: 'text', background: 'surface' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A compact, fully rounded button. */
  pill?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  pill = false,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        pill && styles.pill,
        variant === 'text' && styles.textButton,
        loading && styles.loading,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <Spinner color={foreground} />}
      {icon && !loading && <Icon name={icon} size={pill ? 18 : 22} color={foreground} />}
      <Text variant={pill ? 'label' : 'row'} color={foreground} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  pill: { gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: radius.pill },
  textButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
