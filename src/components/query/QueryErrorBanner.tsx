import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/data/errorMessages';

interface QueryErrorBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** For one part of a screen that failed to load while the rest stays usable. */
export function QueryErrorBanner({ error, onRetry }: QueryErrorBannerProps): ReactElement {
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}
