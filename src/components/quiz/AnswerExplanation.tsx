import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getCorrectOption, isCorrect, type Answer } from '@/domain/quiz';
import { spacing } from '@/theme/tokens';

import { ConceptLinks } from './ConceptLinks';

export function AnswerExplanation({ answer }: { answer: Answer }): ReactElement {
  const { question } = answer;
  const isAnswerCorrect = isCorrect(answer);
  const spokenResult = isAnswerCorrect ? 'Correct' : `Not quite. The answer is ${getCorrectOption(question)}`;
  useAnnouncement(`${spokenResult}. ${question.explanation}`);

  return (
    <Card>
      <View style={styles.texts}>
        <Text variant="row" color={isAnswerCorrect ? 'success' : 'error'}>
          {isAnswerCorrect ? 'Correct' : 'Not quite'}
        </Text>
        <Text>{question.explanation}</Text>
      </View>
      <ConceptLinks lessonId={question.lessonId} conceptId={question.conceptId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
