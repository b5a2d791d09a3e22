import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

const STEP_COUNT = 2;

interface OnboardingHeadingProps {
  stepNumber: number;
  title: string;
  message: string;
}

export function OnboardingHeading({ stepNumber, title, message }: OnboardingHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="primary">
        Step {stepNumber} of {STEP_COUNT}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.sm },
});
