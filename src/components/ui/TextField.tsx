import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, radius, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { InlineError } from './InlineError';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  /** Shown below the field while there is no errorMessage. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  labelHidden,
  hint,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
          isFocused && { borderColor: colors.primary },
          hasError && { borderColor: colors.error },
          style,
        ]}
        {...inputProps}
      />
      {hasError && <InlineError message={errorMessage} />}
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  multiline: { textAlignVertical: 'top' },
});
