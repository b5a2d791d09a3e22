import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/theme/ThemeScope';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <ThemeScope filled>
      <Card color="background" style={styles.question}>
        <Text selectable>{text}</Text>
      </Card>
    </ThemeScope>
  );
}

export function AnswerBubble({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.answer}>{children}</Card>;
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', maxWidth: '85%', paddingVertical: 10 },
  answer: { alignSelf: 'flex-start', maxWidth: '90%' },
});
