import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { DependenciesContext } from '@/dependencies/DependenciesContext';
import type { AppServices } from '@/services/createAppServices';
import { ServicesContext } from '@/services/ServicesContext';

interface AppProvidersProps {
  dependencies: AppDependencies;
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ dependencies, services, children }: AppProvidersProps): ReactElement {
  const { isOffline } = useStore(services.connectivity.store);
  useAnnouncement(isOffline ? 'You’re offline' : undefined);

  return (
    <DependenciesContext value={dependencies}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ScreenBannerContext value={isOffline ? <OfflineBanner /> : null}>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </ScreenBannerContext>
        </QueryClientProvider>
      </ServicesContext>
    </DependenciesContext>
  );
}
