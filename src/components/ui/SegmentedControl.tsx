import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers; not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  // The selected segment is the lighter one in both schemes.
  const trackColor = isDark ? colors.surface : colors.border;
  const selectedColor = isDark ? colors.border : colors.surface;

  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: trackColor },
              isSelected && { backgroundColor: selectedColor },
            ]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              centered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.button,
  },
});
