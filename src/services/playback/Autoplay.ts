import { AppState } from 'react-native';

import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { createLessonItem, getCurrentItem, getUpcomingItems, type QueueItem } from '@/domain/playbackQueue';

import type { Connectivity } from '../connectivity/Connectivity';
import type { AudioLibrary } from '../downloads/AudioLibrary';
import type { CourseCatalog } from '../lessons/CourseCatalog';
import type { PlaybackSettings } from './PlaybackSettings';
import type { QueuePlayer } from './QueuePlayer';
import type { SleepTimer } from './SleepTimer';

/** How long before the end of a lesson the course list is refetched. */
const REFETCH_LEAD_SEC = 30;

interface AutoplayOptions {
  audioLibrary: AudioLibrary;
  catalog: CourseCatalog;
  connectivity: Connectivity;
  errorReporter: ErrorReporter;
  player: QueuePlayer;
  settings: PlaybackSettings;
  sleepTimer: SleepTimer;
}

/**
 * Keeps the next lesson in the native queue while the app is in the background. It is queued ahead of time, because
 * iOS suspends an app whose audio has ended before it could fetch a URL.
 */
export class Autoplay {
  private isInBackground = false;

  constructor(private readonly options: AutoplayOptions) {}

  attachListeners(): void {
    const { catalog, connectivity, player, settings, sleepTimer } = this.options;
    const updateQueue = (): void => this.updateQueue();
    AppState.addEventListener('change', (status) => {
      this.isInBackground = status === 'background';
      updateQueue();
    });
    for (const { store } of [connectivity, player, settings, sleepTimer]) {
      store.subscribe(updateQueue);
    }
    catalog.addChangeListener(updateQueue);
    player.positionStore.subscribe(({ positionSec }, previous) =>
      this.refetchNearEnd(previous.positionSec, positionSec),
    );
  }

  private updateQueue(): void {
    const state = this.options.player.store.getState();
    const currentItem = getCurrentItem(state);
    if (state.mode === 'session' || currentItem === undefined) {
      return;
    }
    const nextItem = this.isEnabled() ? this.findNextItem(currentItem) : undefined;
    if (nextItem?.id !== getUpcomingItems(state)[0]?.id) {
      this.options.player.setUpcomingItems(nextItem ? [nextItem] : []);
    }
  }

  private isEnabled(): boolean {
    const { settings, sleepTimer } = this.options;
    return (
      this.isInBackground &&
      settings.store.getState().isAutoplayEnabled &&
      sleepTimer.getSetting() !== 'endOfLesson'
    );
  }

  private findNextItem({ lesson: currentLesson }: QueueItem): QueueItem | undefined {
    const { audioLibrary, catalog } = this.options;
    const nextLesson = catalog
      .getReadyLessons()
      .filter(
        ({ lesson }) => lesson.courseId === currentLesson.courseId && lesson.index > currentLesson.index,
      )
      .find(({ lesson }) => audioLibrary.isPlayable({ lessonId: lesson.id }));
    return nextLesson && createLessonItem(nextLesson);
  }

  /** Nothing polls in the background, and the next lesson may have been generated while this one played. */
  private refetchNearEnd(previousPositionSec: number, positionSec: number): void {
    const { catalog, errorReporter, player } = this.options;
    const item = getCurrentItem(player.store.getState());
    if (item === undefined || !this.isEnabled()) {
      return;
    }
    const refetchPositionSec = item.durationSec - REFETCH_LEAD_SEC;
    if (previousPositionSec < refetchPositionSec && positionSec >= refetchPositionSec) {
      catalog.refetchCourses().catch((error) => reportUnexpectedError(errorReporter, error));
    }
  }
}
