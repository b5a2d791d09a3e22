import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useDependencies } from '@/dependencies/DependenciesContext';
import { useServices } from '@/services/ServicesContext';

/** Starts a session of the given minutes and opens its player. */
export function useStartSession(): UseMutationResult<boolean, Error, number> {
  const { studySession } = useServices();
  const { dialogs } = useDependencies();

  return useMutation({
    mutationFn: (lengthMinutes) => studySession.startSession(lengthMinutes),
    onSuccess: (isStarted) => {
      if (isStarted) {
        router.navigate('/session');
      } else {
        dialogs.showMessage({
          title: 'Nothing to play offline',
          message: 'Reconnect to start a session, and download a course so that the next one plays anywhere.',
        });
      }
    },
  });
}
