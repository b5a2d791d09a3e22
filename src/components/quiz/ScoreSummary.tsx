import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { calculateScore, type Answer } from '@/domain/quiz';
import { spacing } from '@/theme/tokens';

const HIGH_CORRECT_SHARE = 0.7;
const MEDIUM_CORRECT_SHARE = 0.4;

function getHeadline(correctShare: number): string {
  if (correctShare === 1) {
    return 'Every answer right';
  }
  if (correctShare >= HIGH_CORRECT_SHARE) {
    return 'Nearly there';
  }
  return correctShare >= MEDIUM_CORRECT_SHARE ? 'Halfway there' : 'Worth another listen';
}

interface ScoreSummaryProps {
  answers: Answer[];
  subtitle: string;
}

export function ScoreSummary({ answers, subtitle }: ScoreSummaryProps): ReactElement {
  const score = calculateScore(answers);
  const correctShare = score / answers.length;
  const label = `${score} of ${answers.length} correct`;
  useAnnouncement(label);

  return (
    <View style={styles.summary}>
      <ProgressRing
        label={label}
        progress={correctShare}
        color={correctShare === 1 ? 'success' : 'primary'}
        size={150}
        strokeWidth={14}
      >
        <Text variant="title" allowFontScaling={false}>
          {score}/{answers.length}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" centered>
          {getHeadline(correctShare)}
        </Text>
        <Text color="textSecondary" centered>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
