import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSessionState } from '@/hooks/useSessionState';
import type { SessionState } from '@/services/session/Session';

/** The router ignores a navigation to a protected route, so the target depends on the session. */
function getFirstRoute(session: SessionState): string {
  if (session.status !== 'signedIn') {
    return '/sign-in';
  }
  return session.isOnboarded ? '/' : '/onboarding';
}

export function NotFoundScreen(): ReactElement {
  const session = useSessionState();

  return (
    <Screen>
      <EmptyState
        title="Nothing here"
        message="This link is incomplete or out of date."
        action={{ label: 'Continue to Rehear', onPress: () => router.dismissTo(getFirstRoute(session)) }}
      />
    </Screen>
  );
}
