import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { StateMessage } from '@/components/ui/StateMessage';

const SUGGESTED_QUESTIONS = ['Summarize this', 'What is lesson 1 about?'];

interface EmptyChatProps {
  disabled: boolean;
  onSelectQuestion: (question: string) => void;
}

export function EmptyChat({ disabled, onSelectQuestion }: EmptyChatProps): ReactElement {
  return (
    <>
      <StateMessage
        illustration={<IconTile icon="message-text-outline" size={88} />}
        title="Ask about your material"
        message="Answers come from this document and show where it says so."
      />
      <Row wrap style={styles.suggestions}>
        {SUGGESTED_QUESTIONS.map((question) => (
          <Button
            key={question}
            pill
            variant="surface"
            label={question}
            disabled={disabled}
            onPress={() => onSelectQuestion(question)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { justifyContent: 'center' },
});
