import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { getErrorMessage } from '@/data/errorMessages';
import { NetworkError } from '@/data/errors';

interface QueryErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function QueryErrorState({ title, error, onRetry }: QueryErrorStateProps): ReactElement {
  return (
    <ErrorState
      title={title}
      message={getErrorMessage(error)}
      offline={error instanceof NetworkError}
      onRetry={onRetry}
    />
  );
}
