import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCourses } from '@/data/courses';
import { PLAYBACK_FAILURE_MESSAGES } from '@/data/listeningMessages';
import type { DialogMessage } from '@/dependencies/Dialogs';
import type { CourseLesson } from '@/domain/courseLessons';
import { selectContinueLesson } from '@/domain/listeningOrder';
import type { QueueState } from '@/domain/playbackQueue';
import { useServices } from '@/services/ServicesContext';

import { useIsOffline } from './useIsOffline';

export function useQueue<Selection>(selector: (state: QueueState) => Selection): Selection {
  return useStore(useServices().playback.player.store, selector);
}

/** The position changes twice a second. The component re-renders only when the selector's result does. */
export function usePosition<Selection>(selector: (positionSec: number) => Selection): Selection {
  return useStore(useServices().playback.player.positionStore, ({ positionSec }) => selector(positionSec));
}

/** Null unless playback has failed. After reconnection it no longer says that the learner is offline. */
export function usePlaybackFailureMessage(): DialogMessage | null {
  const failure = useQueue((state) => state.failure);
  const isOffline = useIsOffline();
  return failure && PLAYBACK_FAILURE_MESSAGES[isOffline ? failure : 'unplayable'];
}

export function useSpeed(): number {
  return useStore(useServices().playback.settings.store, ({ speed }) => speed);
}

export function useContinueLesson(): CourseLesson | undefined {
  const { data: courses = [] } = useCourses();
  return useStore(
    useServices().study.playbackStates.store,
    useShallow(({ records }) => selectContinueLesson(courses, records)),
  );
}
