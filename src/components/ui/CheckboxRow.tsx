import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { InertView } from './InertView';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

interface CheckboxRowProps {
  label: string;
  /** Secondary text at the end of the row. */
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function CheckboxRow({ label, detail, checked, onChange, disabled }: CheckboxRowProps): ReactElement {
  const { colors, palette } = useTheme();
  const { hasLargeText } = useWindowLayout();

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <InertView>
        {/* The check mark is always white, so the box keeps the light theme's primary in dark mode. */}
        <Checkbox value={checked} color={checked ? palette.primary : colors.outline} style={styles.box} />
      </InertView>
      <View style={[styles.texts, !hasLargeText && styles.inlineTexts]}>
        <Text style={!hasLargeText && styles.inlineLabel}>{label}</Text>
        {detail !== undefined && <Text color="textSecondary">{detail}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
  box: { margin: 2, width: 20, height: 20, borderRadius: 4 },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', gap: spacing.md },
  inlineLabel: { flex: 1 },
});
