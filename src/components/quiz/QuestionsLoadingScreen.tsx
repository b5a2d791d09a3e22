import type { ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';

interface QuestionsLoadingScreenProps {
  title: string;
  /** Null while the questions are still loading. */
  error: unknown;
  onRetry: () => void;
}

export function QuestionsLoadingScreen({ title, error, onRetry }: QuestionsLoadingScreenProps): ReactElement {
  return (
    <QueryFallbackScreen
      header={<ScreenHeader leading="close" title={title} />}
      skeleton={<SkeletonList label="Loading the questions" headerHeight={88} rowCount={4} rowHeight={56} />}
      errorTitle="Couldn’t load the questions"
      error={error}
      onRetry={onRetry}
    />
  );
}
