import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const BLANK_PATTERN = /_{4,}/g;
/** No-break spaces, so that a blank never wraps in the middle. */
const BLANK_TEXT = '\u00A0'.repeat(12);
/** A longer prompt in the heading style would push the options off a small screen. */
const MAX_HEADING_LENGTH = 110;

export function toSpokenPrompt(prompt: string): string {
  return prompt.replace(BLANK_PATTERN, 'blank');
}

function selectVariant(prompt: string, hasLargeText: boolean): TextVariant {
  if (hasLargeText) {
    return 'row';
  }
  return prompt.length > MAX_HEADING_LENGTH ? 'bodyLargeStrong' : 'heading';
}

/** A question's prompt, with each `____` drawn as a gap to fill and read as "blank". */
export function PromptText({ prompt }: { prompt: string }): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowLayout();
  const variant = selectVariant(prompt, hasLargeText);
  const blank = (
    <Text
      variant={variant}
      color="primary"
      style={[styles.blank, { backgroundColor: colors.primaryContainer }]}
    >
      {BLANK_TEXT}
    </Text>
  );

  return (
    <Text role="heading" aria-label={toSpokenPrompt(prompt)} variant={variant}>
      {prompt.split(BLANK_PATTERN).map((text, index) => (
        <Fragment key={index}>
          {index > 0 && blank}
          {text}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  blank: { textDecorationLine: 'underline' },
});
