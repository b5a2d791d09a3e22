import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BUTTON_HEIGHT } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. The sheet closes as soon as it is made. */
export function OptionSheet<Value extends string | number>({
  options,
  formatOption,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Value): void {
    playSelectionHaptic();
    onChange(option);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={formatOption(option)}
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.option}
            >
              <Text
                variant={isSelected ? 'bodyLargeStrong' : 'bodyLarge'}
                color={isSelected ? 'primary' : 'text'}
                style={styles.label}
              >
                {formatOption(option)}
              </Text>
              {isSelected && <Icon name="check-bold" color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', minHeight: BUTTON_HEIGHT },
  label: { flex: 1 },
});
