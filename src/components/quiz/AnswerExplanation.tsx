import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { getCorrectOption, isCorrect, type Answer } from '@/domain/quiz';
import { spacing } from '@/theme/tokens';

import { ConceptLinks } from './ConceptLinks';

export function AnswerExplanation({ answer }: { answer: Answer }): ReactElement {
  const { question } = answer;
  const { isShort } = useWindowLayout();
  const isAnswerCorrect = isCorrect(answer);
  const correctOption = getCorrectOption(question);
  const spokenResult = isAnswerCorrect ? 'Correct' : `Not quite. The answer is ${correctOption}`;
  useAnnouncement(`${spokenResult}. ${question.explanation}`);

  return (
    <Card>
      <View style={styles.texts}>
        <Text variant="row" color={isAnswerCorrect ? 'success' : 'error'}>
          {isAnswerCorrect ? 'Correct' : 'Not quite'}
        </Text>
        {/* In a short window the explanation scrolls the options out of view. */}
        {isShort && !isAnswerCorrect && <Text variant="bodyStrong">Answer: {correctOption}</Text>}
        <Text>{question.explanation}</Text>
      </View>
      <ConceptLinks lessonId={question.lessonId} conceptId={question.conceptId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
