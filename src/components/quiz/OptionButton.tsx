import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Answer } from '@/domain/quiz';
import { TONE_COLORS } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const OPTION_LETTERS = 'ABCD';
const MARKER_SIZE = 28;

const RESULT_STYLES = {
  correct: { ...TONE_COLORS.success, icon: 'check-bold', label: 'correct answer' },
  wrong: { ...TONE_COLORS.error, icon: 'close-thick', label: 'your answer, wrong' },
} as const;

type ResultStyle = (typeof RESULT_STYLES)[keyof typeof RESULT_STYLES];

interface OptionButtonProps {
  option: string;
  optionIndex: number;
  /** The learner's answer to the question, once there is one. */
  answer: Answer | undefined;
  onPress: () => void;
}

/** Undefined for an option that is neither correct nor chosen. */
function getResultStyle(optionIndex: number, answer: Answer): ResultStyle | undefined {
  if (optionIndex === answer.question.correctIndex) {
    return RESULT_STYLES.correct;
  }
  return optionIndex === answer.optionIndex ? RESULT_STYLES.wrong : undefined;
}

export function OptionButton({ option, optionIndex, answer, onPress }: OptionButtonProps): ReactElement {
  const { colors } = useTheme();
  const result = answer && getResultStyle(optionIndex, answer);

  return (
    <Touchable
      aria-label={result ? `${option}, ${result.label}` : option}
      disabled={answer !== undefined}
      onPress={onPress}
      style={[
        styles.option,
        answer && styles.answered,
        {
          backgroundColor: colors[result?.background ?? 'surface'],
          borderColor: colors[result?.foreground ?? 'surface'],
        },
      ]}
    >
      <View style={[styles.marker, { backgroundColor: colors[result?.foreground ?? 'surfaceMuted'] }]}>
        {result ? (
          <Icon name={result.icon} size={16} color="surface" />
        ) : (
          <Text variant="label" allowFontScaling={false}>
            {OPTION_LETTERS[optionIndex]}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" style={styles.text}>
        {option}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: radius.button,
  },
  // An answered option is disabled but must stay legible.
  answered: { opacity: 1 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
