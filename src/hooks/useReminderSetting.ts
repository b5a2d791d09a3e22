import { useStore } from 'zustand';

import { useDependencies } from '@/dependencies/DependenciesContext';
import { useServices } from '@/services/ServicesContext';

interface ReminderSetting {
  /** The learner's choice on this device. A reminder also needs the notification permission. */
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useReminderSetting(): ReminderSetting {
  const { errorReporter } = useDependencies();
  const { reminders } = useServices();

  return {
    isEnabled: useStore(reminders.settings.store).isEnabled,
    setEnabled: (isEnabled) => {
      reminders.setEnabled(isEnabled).catch(errorReporter.captureError);
    },
  };
}
