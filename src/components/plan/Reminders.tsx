import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/dependencies/DependenciesContext';
import { createReminders } from '@/domain/reminders';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { usePlanSettings } from '@/hooks/usePlanSettings';
import { useReviewCards } from '@/hooks/useReviewCards';
import { usePlanInput } from '@/hooks/useStudyPlan';
import { useServices } from '@/services/ServicesContext';

/**
 * Reschedules the reminders when the plan changes, and opens the route of a tapped one. It is a component rather
 * than a hook so that its subscriptions do not re-render the navigator.
 */
export function Reminders(): null {
  const { errorReporter, notifications } = useDependencies();
  const { reminders } = useServices();
  const { permission } = useNotificationPermission();
  const notifyTime = usePlanSettings()?.notifyTime;
  const planInput = usePlanInput();
  const cards = useReviewCards();
  const now = useNow();
  const [latestTap, setLatestTap] = useState<{ route: string }>();

  useEffect(() => {
    if (permission === 'granted' && planInput && notifyTime) {
      const upcomingReminders = createReminders({ ...planInput, notifyTime, cards }, now);
      reminders.replaceReminders(upcomingReminders).catch(errorReporter.captureError);
    }
  }, [permission, planInput, notifyTime, cards, now, reminders, errorReporter]);

  // The tap that launched the app is reported before the router is ready, so navigation waits for the next render.
  useEffect(() => notifications.addTapListener((route) => setLatestTap({ route })), [notifications]);
  useEffect(() => {
    if (latestTap) {
      router.navigate(latestTap.route);
    }
  }, [latestTap]);

  return null;
}
