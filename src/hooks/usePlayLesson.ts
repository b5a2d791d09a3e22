import { router } from 'expo-router';

import { getErrorCodeMessage, getErrorMessage } from '@/data/errorMessages';
import { PLAYBACK_FAILURE_MESSAGES } from '@/data/listeningMessages';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { getCurrentItem } from '@/domain/playbackQueue';
import { useServices } from '@/services/ServicesContext';

/** Plays a lesson, from its saved position unless startSec is given, and opens the Player. */
export function usePlayLesson(): (lessonId: string, startSec?: number) => void {
  const { audioLibrary, catalog, playback } = useServices();
  const { dialogs } = useDependencies();

  function showFailure(message: string): void {
    dialogs.showMessage({ title: PLAYBACK_FAILURE_MESSAGES.unplayable.title, message });
  }

  async function playLesson(lessonId: string, startSec?: number): Promise<void> {
    // The current lesson can still play from its buffer.
    const isCurrent = getCurrentItem(playback.player.store.getState())?.id === lessonId;
    if (!isCurrent && !audioLibrary.isPlayable({ lessonId })) {
      dialogs.showMessage(PLAYBACK_FAILURE_MESSAGES.offline);
      return;
    }
    const courseLesson = await catalog.loadReadyLesson(lessonId);
    if (courseLesson === undefined) {
      showFailure(getErrorCodeMessage('notFound'));
      return;
    }
    playback.playLesson(courseLesson, startSec);
    router.navigate('/player');
  }

  return (lessonId, startSec) => {
    playLesson(lessonId, startSec).catch((error) => showFailure(getErrorMessage(error)));
  };
}
