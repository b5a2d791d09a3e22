import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { SKIP_INTERVAL_SEC, type AudioEvent, type RemoteCommand } from '@/dependencies/AudioPlayer';
import type { CourseLesson } from '@/domain/courseLessons';
import {
  createLessonItem,
  getCurrentItem,
  getUpcomingItems,
  isQueueActive,
  type QueueState,
} from '@/domain/playbackQueue';

import type { Connectivity } from '../connectivity/Connectivity';
import type { AudioLibrary } from '../downloads/AudioLibrary';
import type { CourseCatalog } from '../lessons/CourseCatalog';
import type { LessonContentStore } from '../lessons/LessonContentStore';
import type { UserService } from '../session/UserService';
import type { StudyStore } from '../study/StudyStore';
import type { StudySync } from '../sync/StudySync';
import { Autoplay } from './Autoplay';
import { PlaybackSettings } from './PlaybackSettings';
import { PositionRecorder } from './PositionRecorder';
import { QueuePlayer } from './QueuePlayer';
import { SleepTimer } from './SleepTimer';
import { TrackLoader } from './TrackLoader';

interface PlaybackServiceOptions extends Pick<AppDependencies, 'audioPlayer' | 'errorReporter'> {
  audioLibrary: AudioLibrary;
  catalog: CourseCatalog;
  connectivity: Connectivity;
  lessonContent: LessonContentStore;
  study: StudyStore;
  studySync: StudySync;
}

/** Connects the native player to the rest of the app. It runs outside React, so it works with no screen mounted. */
export class PlaybackService implements UserService {
  readonly player: QueuePlayer;
  readonly settings: PlaybackSettings;
  readonly sleepTimer = new SleepTimer(() => this.player.pause());

  private readonly recorder: PositionRecorder;

  constructor(private readonly options: PlaybackServiceOptions) {
    const settings = new PlaybackSettings(options.errorReporter);
    const recorder = new PositionRecorder({ ...options, settings });
    const player = new QueuePlayer({
      ...options,
      recorder,
      loader: new TrackLoader({ ...options, settings }),
    });
    this.player = player;
    this.recorder = recorder;
    this.settings = settings;

    options.audioPlayer.addEventListener((event) => this.handleAudioEvent(event));
    options.audioPlayer.addRemoteCommandListener((command) => this.handleRemoteCommand(command));
    options.catalog.addChangeListener((lessonIds) => this.removeDeletedLessons(lessonIds));
    player.store.subscribe((state, previousState) => this.handleQueueChange(state, previousState));
    new Autoplay({ ...options, player, settings, sleepTimer: this.sleepTimer }).attachListeners();
  }

  start(): Promise<void> {
    return this.settings.start();
  }

  /** Saves the position, empties the queue and removes the lock-screen controls. */
  stop(): void {
    this.sleepTimer.setSetting('off');
    this.player.setQueue('lesson', []);
    this.options.audioPlayer.removeAllTracks().catch(this.options.errorReporter.captureError);
  }

  clearUserData(): Promise<void> {
    return this.settings.clearUserData();
  }

  /** Makes the lesson the current item, unless it already is. A new item is paused at its saved position. */
  selectLesson(courseLesson: CourseLesson): void {
    if (getCurrentItem(this.player.store.getState())?.id !== courseLesson.lesson.id) {
      this.player.setQueue('lesson', [createLessonItem(courseLesson)]);
    }
  }

  playLesson(courseLesson: CourseLesson, startSec?: number): void {
    this.selectLesson(courseLesson);
    if (startSec !== undefined) {
      this.player.seekTo(startSec);
    }
    this.player.play();
  }

  private handleAudioEvent(event: AudioEvent): void {
    this.player.handleAudioEvent(event);
    if (event.type === 'positionChanged') {
      this.sleepTimer.handleTick();
    }
  }

  private handleRemoteCommand(command: RemoteCommand): void {
    switch (command.type) {
      case 'play':
        return this.player.play();
      case 'pause':
        return this.player.pause();
      case 'toggle':
        return this.player.togglePlayback();
      case 'skipForward':
        return this.player.seekBy(SKIP_INTERVAL_SEC);
      case 'skipBackward':
        return this.player.seekBy(-SKIP_INTERVAL_SEC);
      case 'seek':
        return this.player.seekTo(command.positionSec);
    }
  }

  private handleQueueChange(state: QueueState, previousState: QueueState): void {
    const { errorReporter, lessonContent, studySync } = this.options;
    const lessonId = getCurrentItem(state)?.lesson.id;
    if (lessonId !== undefined && lessonId !== getCurrentItem(previousState)?.lesson.id) {
      // The quiz must open even if the signal is gone by the end of the lesson.
      lessonContent.storeLesson(lessonId).catch((error) => reportUnexpectedError(errorReporter, error));
    }
    if (isQueueActive(previousState) && !isQueueActive(state)) {
      // A locked phone suspends the app soon after its audio stops.
      void studySync.syncRecords();
    }
    if (state.status === 'ended' && previousState.status !== 'ended') {
      this.sleepTimer.setSetting('off');
    }
  }

  private removeDeletedLessons(lessonIds: ReadonlySet<string>): void {
    const state = this.player.store.getState();
    const currentItem = getCurrentItem(state);
    const upcomingItems = getUpcomingItems(state);
    const remainingItems = upcomingItems.filter(({ lesson }) => lessonIds.has(lesson.id));
    if (currentItem && !lessonIds.has(currentItem.lesson.id)) {
      this.recorder.discardPosition();
      this.stop();
    } else if (remainingItems.length < upcomingItems.length) {
      this.player.setUpcomingItems(remainingItems);
    }
  }
}
