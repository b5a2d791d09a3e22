import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { calculateScore, isCorrect } from '@/domain/quiz';
import type { ColorName } from '@/theme/colors';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { Quiz } from './useQuiz';

function getSegmentColor({ answers, questionIndex }: Quiz, segmentIndex: number): ColorName {
  const answer = answers[segmentIndex];
  if (answer) {
    return isCorrect(answer) ? 'success' : 'error';
  }
  return segmentIndex === questionIndex ? 'outline' : 'border';
}

export function QuizProgress({ quiz }: { quiz: Quiz }): ReactElement {
  const { colors } = useTheme();
  const { answers, questionCount } = quiz;

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`${answers.length} of ${questionCount} answered, ${calculateScore(answers)} correct`}
      aria-valuemin={0}
      aria-valuemax={questionCount}
      aria-valuenow={answers.length}
      gap="xs"
      style={styles.bar}
    >
      {Array.from({ length: questionCount }, (_segment, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[getSegmentColor(quiz, index)] }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
});
