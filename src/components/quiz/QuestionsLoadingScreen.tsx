import type { ReactElement } from 'react';

import { QueryErrorState } from '@/components/query/QueryErrorState';
import { Screen } from '@/components/ui/Screen';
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
    <Screen header={<ScreenHeader leading="close" title={title} />}>
      {error ? (
        <QueryErrorState title="Couldn’t load the questions" error={error} onRetry={onRetry} />
      ) : (
        <SkeletonList label="Loading the questions" headerHeight={88} rowCount={4} rowHeight={56} />
      )}
    </Screen>
  );
}
