import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import type { AudioTrack } from '@/dependencies/AudioPlayer';
import { getAudioKey, getItemTitle, type QueueItem } from '@/domain/playbackQueue';

import type { AudioLibrary } from '../downloads/AudioLibrary';
import type { PlaybackSettings } from './PlaybackSettings';

interface TrackLoaderOptions extends Pick<AppDependencies, 'audioPlayer' | 'errorReporter'> {
  audioLibrary: AudioLibrary;
  settings: PlaybackSettings;
}

/** Turns queue items into native tracks. Getting a URL takes time, so each operation cancels the one before it. */
export class TrackLoader {
  private state: 'unloaded' | 'loading' | 'loaded' = 'unloaded';
  private startPositionSec = 0;
  private operationController = new AbortController();

  constructor(private readonly options: TrackLoaderOptions) {
    options.settings.store.subscribe(({ speed }) => this.reportFailure(options.audioPlayer.setSpeed(speed)));
  }

  /** While this is false, native events concern an earlier track. */
  isLoaded(): boolean {
    return this.state === 'loaded';
  }

  isPlayable(item: QueueItem): boolean {
    return this.options.audioLibrary.isPlayable(getAudioKey(item));
  }

  /** Loads `item` and starts it. Resolves to false when a later call cancelled this one. */
  async playItem(item: QueueItem, positionSec: number): Promise<boolean> {
    this.unloadTrack();
    this.state = 'loading';
    this.startPositionSec = positionSec;
    const signal = this.startOperation();
    try {
      const track = await this.createTrack(item);
      if (!signal.aborted) {
        await this.playTrack(track, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
    return !signal.aborted;
  }

  /** Replaces the tracks after the loaded one. An item whose audio is unavailable is left out. */
  async setUpcomingItems(items: QueueItem[]): Promise<void> {
    if (!this.isLoaded()) {
      return;
    }
    const signal = this.startOperation();
    this.reportFailure(this.options.audioPlayer.removeUpcomingTracks());
    for (const item of items) {
      if (!signal.aborted && this.isPlayable(item)) {
        await this.appendItem(item, signal).catch((error) =>
          reportUnexpectedError(this.options.errorReporter, error),
        );
      }
    }
  }

  resumeTrack(): void {
    this.reportFailure(this.options.audioPlayer.play());
  }

  /** Also cancels a load that is in progress. */
  pauseTrack(): void {
    if (this.isLoaded()) {
      this.reportFailure(this.options.audioPlayer.pause());
    } else {
      this.unloadTrack();
    }
  }

  seekTo(positionSec: number): void {
    this.startPositionSec = positionSec;
    if (this.state !== 'unloaded') {
      this.reportFailure(this.options.audioPlayer.seekTo(positionSec));
    }
  }

  /** Silences the native player but leaves the lock-screen controls. */
  unloadTrack(): void {
    this.state = 'unloaded';
    this.operationController.abort();
    this.reportFailure(this.options.audioPlayer.pause());
  }

  private async playTrack(track: AudioTrack, signal: AbortSignal): Promise<void> {
    const { audioPlayer, settings } = this.options;
    await audioPlayer.loadTrack(track, this.startPositionSec);
    await audioPlayer.setSpeed(settings.getSpeed());
    if (!signal.aborted) {
      this.state = 'loaded';
      await audioPlayer.play();
    }
  }

  private async appendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
    const track = await this.createTrack(item);
    if (!signal.aborted) {
      await this.options.audioPlayer.appendTrack(track);
    }
  }

  private async createTrack(item: QueueItem): Promise<AudioTrack> {
    const { id, course, durationSec } = item;
    const url = await this.options.audioLibrary.getAudioUrl(getAudioKey(item));
    return { id, url, title: getItemTitle(item), subtitle: course.title, durationSec };
  }

  private startOperation(): AbortSignal {
    this.operationController.abort();
    this.operationController = new AbortController();
    return this.operationController.signal;
  }

  private reportFailure(command: Promise<void>): void {
    command.catch(this.options.errorReporter.captureError);
  }
}
