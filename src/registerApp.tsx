import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/root/AppProviders';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { createAppServices } from '@/services/createAppServices';

/** Starts the services and mounts the routes in app/. Every entry point ends by calling this. */
export function registerApp(dependencies: AppDependencies): void {
  const { captureError } = dependencies.errorReporter;
  const services = createAppServices(dependencies);
  const routes = require.context('../app');

  function App(): ReactElement {
    return (
      <AppProviders dependencies={dependencies} services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  preventAutoHideAsync().catch(captureError);
  services.start().catch(captureError);
  registerRootComponent(App);
  dependencies.audioPlayer.registerBackgroundService();
}
