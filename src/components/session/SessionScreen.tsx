import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getCurrentItem } from '@/domain/playbackQueue';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { navigateHome } from '@/utils/navigation';

import { SessionPlayer } from './SessionPlayer';
import { SessionSummary } from './SessionSummary';

export function SessionScreen(): ReactElement {
  const item = useQueue((state) => (state.mode === 'session' ? getCurrentItem(state) : undefined));
  const { summaryItems } = useStore(useServices().studySession.store);

  if (item) {
    return <SessionPlayer item={item} />;
  }
  if (summaryItems) {
    return <SessionSummary items={summaryItems} />;
  }
  return (
    <Screen header={<ScreenHeader leading="close" title="Study session" />}>
      <EmptyState
        title="No session is playing"
        message="Start one from Home, and your reviews, lessons and questions play with no tapping."
        action={{ label: 'Go to Home', onPress: navigateHome }}
      />
    </Screen>
  );
}
