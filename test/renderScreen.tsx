import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { getMockContext, type MockContextConfig } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/components/root/AppProviders';

import { createTestApp, type TestApp } from './createTestApp';

/** Advances the fake clock inside act(). With no argument it settles the requests and renders in flight. */
export async function advanceTime(durationMs = 10) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a button and settles what the press starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

// expo-router's renderRouter reinstalls the fake timers, which would drop the services' timers and the system time.
async function renderRoutes(routes: MockContextConfig, initialUrl: string, app: TestApp) {
  const location = { pathname: initialUrl, params: {} };

  function LocationRecorder({ children }: PropsWithChildren) {
    location.pathname = usePathname();
    location.params = useGlobalSearchParams();
    return children;
  }

  await app.start();
  render(
    <AppProviders dependencies={app} services={app.services}>
      <ExpoRoot context={getMockContext(routes)} location={initialUrl} wrapper={LocationRecorder} />
    </AppProviders>,
  );
  await advanceTime();

  return { getPathname: () => location.pathname, getParams: () => location.params };
}

/** Renders `element` at `/screen`, above `/` in a real stack. Every other route exists and is blank. */
export function renderScreen(element: ReactElement, app = createTestApp()) {
  const routes = {
    _layout: {
      default: () => <Stack screenOptions={{ headerShown: false }} />,
      unstable_settings: { anchor: 'index' },
    },
    index: () => null,
    screen: () => element,
    '[...segments]': () => null,
  };
  return renderRoutes(routes, '/screen', app);
}

/** Renders the routes in app/ with their layouts. It loads every screen, so prefer renderScreen. */
export function renderApp(initialUrl: string, app = createTestApp(), overrides = {}) {
  return renderRoutes({ appDir: 'app', overrides }, initialUrl, app);
}
