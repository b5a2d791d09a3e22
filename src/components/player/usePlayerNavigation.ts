import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getCurrentItem } from '@/domain/playbackQueue';
import { useServices } from '@/services/ServicesContext';

/** Leads from the Player to the quiz when its lesson ends, and to the session player during a session. */
export function usePlayerNavigation(): void {
  const { store } = useServices().playback.player;

  useFocusEffect(
    useCallback(() => {
      if (store.getState().mode === 'session') {
        router.dismissTo('/session');
        return undefined;
      }
      return store.subscribe((state, previousState) => {
        const item = getCurrentItem(state);
        if (item && state.status === 'ended' && previousState.status !== 'ended') {
          router.dismissTo(`/lessons/${item.lesson.id}/quiz`);
        }
      });
    }, [store]),
  );
}
