import type { ReactElement } from 'react';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAccount } from '@/data/account';
import { useChat } from '@/data/ask';
import { useCourses } from '@/data/courses';
import { useIsOffline } from '@/hooks/useIsOffline';
import { ThemeScope } from '@/theme/ThemeScope';

import { ChatSkeleton } from './ChatSkeleton';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './MessageList';
import { QuestionAllowance } from './QuestionAllowance';
import { QuestionComposer } from './QuestionComposer';
import { useQuestionForm } from './useQuestionForm';

export function AskScreen({ documentId }: { documentId: string }): ReactElement {
  const { data: chat, error, refetch } = useChat(documentId);
  const { data: account } = useAccount();
  const course = useCourses().data?.find((candidate) => candidate.documentId === documentId);
  const isOffline = useIsOffline();
  const form = useQuestionForm(documentId);
  useAnnouncement(form.latestAnswer);

  if (chat === undefined) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Ask AI" />}
        skeleton={<ChatSkeleton />}
        errorTitle="Couldn’t load this chat"
        error={error}
        onRetry={refetch}
      />
    );
  }

  // The account decides, because it changes at once when the learner buys Pro from this screen.
  const remainingQuestionCount = account?.entitlement.active ? null : chat.remainingQuestionCount;
  const isLimitReached = remainingQuestionCount === 0;
  const isEmpty = chat.messages.length === 0 && form.pendingQuestion === undefined;
  const header = (
    <>
      <ScreenHeader title="Ask AI" />
      {remainingQuestionCount !== null && (
        <QuestionAllowance remainingQuestionCount={remainingQuestionCount} />
      )}
    </>
  );
  const footer = (
    <>
      <MiniPlayer />
      <QuestionComposer form={form} isLimitReached={isLimitReached} />
    </>
  );

  return (
    <ThemeScope paletteIndex={course?.paletteIndex}>
      <Screen scrollable={isEmpty} header={header} footer={footer}>
        {isEmpty ? (
          <EmptyChat disabled={isOffline || isLimitReached} onSelectQuestion={form.sendQuestion} />
        ) : (
          <MessageList
            documentId={documentId}
            messages={chat.messages}
            pendingQuestion={form.pendingQuestion}
            lessons={course?.lessons ?? []}
          />
        )}
      </Screen>
    </ThemeScope>
  );
}
