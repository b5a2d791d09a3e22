import { ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useRefetchOnForeground } from '@/hooks/useRefetchOnForeground';
import { useSessionState } from '@/hooks/useSessionState';
import { fontAssets } from '@/theme/fontAssets';

import { useNavigationTheme } from './useNavigationTheme';

export function RootLayout(): ReactElement | null {
  const session = useSessionState();
  const navigationTheme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useRefetchOnForeground();

  // After a fontError the app is still usable, in the system font.
  const isReady = session.status !== 'restoring' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  const isSignedIn = session.status === 'signedIn';
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn && session.isOnboarded}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !session.isOnboarded}>
          <Stack.Screen name="onboarding/index" />
          <Stack.Screen name="onboarding/exam" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
