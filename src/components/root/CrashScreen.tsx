import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useDependencies } from '@/dependencies/DependenciesContext';

/** Replaces the root navigator, whose state is lost with it, so `retry` starts again from the first route. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useDependencies();

  useEffect(() => {
    hideSplashScreen();
    errorReporter.captureError(error);
  }, [error, errorReporter]);

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your courses, downloads and progress are safe."
        retryLabel="Back to Home"
        onRetry={retry}
      />
    </Screen>
  );
}
