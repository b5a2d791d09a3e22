import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { AskMessage, LessonSummary } from '@/data/types';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { CitationList } from './CitationList';
import { AnswerBubble, QuestionBubble } from './MessageBubbles';

interface MessageListProps {
  documentId: string;
  messages: AskMessage[];
  pendingQuestion: string | undefined;
  lessons: LessonSummary[];
}

function PendingExchange({ question }: { question: string }): ReactElement {
  return (
    <View style={styles.pendingExchange}>
      <QuestionBubble text={question} />
      <AnswerBubble>
        <Row>
          <Spinner />
          <Text color="textSecondary" style={styles.pendingText}>
            Reading your material…
          </Text>
        </Row>
      </AnswerBubble>
    </View>
  );
}

/** The list is inverted, which keeps the newest message in view when the keyboard opens. */
export function MessageList({
  documentId,
  messages,
  pendingQuestion,
  lessons,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<AskMessage>>(null);
  const newestFirstMessages = useMemo(() => [...messages].reverse(), [messages]);

  useEffect(() => {
    if (pendingQuestion !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [pendingQuestion]);

  function renderMessage({ role, text, citations }: AskMessage): ReactElement {
    if (role === 'user') {
      return <QuestionBubble text={text} />;
    }
    return (
      <AnswerBubble>
        <Text selectable>{text}</Text>
        {citations.length > 0 && (
          <CitationList documentId={documentId} citations={citations} lessons={lessons} />
        )}
      </AnswerBubble>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={newestFirstMessages}
      renderItem={({ item }) => renderMessage(item)}
      ListHeaderComponent={
        pendingQuestion === undefined ? null : <PendingExchange question={pendingQuestion} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
  pendingExchange: { gap: spacing.md },
  pendingText: { flexShrink: 1 },
});
