import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useDependencies } from '@/dependencies/DependenciesContext';

export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useDependencies();
  const navigation = useNavigation();
  const rootRoute = useRoute();

  useEffect(() => {
    hideSplashScreen();
    errorReporter.captureError(error);
  }, [error, errorReporter]);

  // The boundary's `retry` would render the failing route again. A new root route has no navigation state.
  function restartNavigation(): void {
    navigation.dispatch(StackActions.replace(rootRoute.name));
  }

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your courses, downloads and progress are safe."
        retryLabel="Back to Home"
        onRetry={restartNavigation}
      />
    </Screen>
  );
}
