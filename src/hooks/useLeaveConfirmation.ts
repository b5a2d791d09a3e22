import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDependencies } from '@/dependencies/DependenciesContext';
import type { Confirmation } from '@/dependencies/Dialogs';

/** Asks before the screen closes, by its header, a gesture or Android Back. With null it closes at once. */
export function useLeaveConfirmation(confirmation: Confirmation | null, onLeave?: () => void): void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();

  usePreventRemove(confirmation !== null, async ({ data }) => {
    if (confirmation === null || (await dialogs.showConfirmation(confirmation))) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });
}
