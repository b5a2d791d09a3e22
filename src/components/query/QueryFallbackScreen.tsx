import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { QueryErrorState } from './QueryErrorState';

interface QueryFallbackScreenProps {
  header: ReactElement;
  skeleton: ReactElement;
  errorTitle: string;
  /** Null while the request is in flight. */
  error: unknown;
  onRetry: () => void;
}

/** What a screen shows until it has data: its skeleton, or the error with a retry. */
export function QueryFallbackScreen({
  header,
  skeleton,
  errorTitle,
  error,
  onRetry,
}: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen header={header}>
      {error ? <QueryErrorState title={errorTitle} error={error} onRetry={onRetry} /> : skeleton}
    </Screen>
  );
}
