import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/theme/tokens';

const FREE_QUESTION_LIMIT = 10;

export function QuestionAllowance({
  remainingQuestionCount,
}: {
  remainingQuestionCount: number;
}): ReactElement {
  return (
    <View style={styles.container}>
      <Badge
        tone={remainingQuestionCount === 0 ? 'warning' : 'primary'}
        label={`${remainingQuestionCount} of ${FREE_QUESTION_LIMIT} free questions left`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: spacing.sm },
});
