import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useReminderSetting } from '@/hooks/useReminderSetting';

export function NotificationHint(): ReactElement | null {
  const { errorReporter, notifications } = useDependencies();
  const { permission, requestPermission } = useNotificationPermission();
  const { isEnabled } = useReminderSetting();

  if (!isEnabled) {
    return null;
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message="Notifications are off, so we can’t remind you."
        action={{
          label: 'Settings',
          onPress: () => notifications.openSettings().catch(errorReporter.captureError),
        }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon="bell-outline"
        message="Allow notifications to get your daily reminder."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  return null;
}
