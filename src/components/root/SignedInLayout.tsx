import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { Reminders } from '@/components/plan/Reminders';

/** These slide up like modals. They are not native modals, which iOS cannot present while a Sheet is closing. */
const MODAL_ROUTE_NAMES = new Set([
  'create',
  'credit-pack',
  'final-review',
  'lessons/[lessonId]/quiz',
  'paywall',
  'player',
  'practice-test',
  'session',
]);

export function SignedInLayout(): ReactElement {
  const isMotionReduced = useReducedMotion();

  function getAnimation(routeName: string): 'none' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced) {
      return 'none';
    }
    return MODAL_ROUTE_NAMES.has(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <>
      <Stack screenOptions={({ route }) => ({ headerShown: false, animation: getAnimation(route.name) })}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Reminders />
    </>
  );
}
