import { createStore } from 'zustand/vanilla';

import { NetworkError } from '@/data/errors';
import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { AudioEvent } from '@/dependencies/AudioPlayer';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import {
  EMPTY_QUEUE,
  getCurrentItem,
  getUpcomingItems,
  isQueueActive,
  type QueueItem,
  type QueueState,
} from '@/domain/playbackQueue';

import type { PositionRecorder } from './PositionRecorder';
import type { TrackLoader } from './TrackLoader';

/** The iOS player buffers indefinitely on a network that never answers. */
const BUFFERING_TIMEOUT_MS = 20_000;
/** A second failure this close to the first shows that a new URL does not help. */
const MIN_RELOAD_DISTANCE_SEC = 5;
/** durationSec is rounded, so a seek stops short of it and the track ends by playing. */
const END_MARGIN_SEC = 1;

interface QueuePlayerOptions {
  errorReporter: ErrorReporter;
  loader: TrackLoader;
  recorder: PositionRecorder;
}

/** The state of the queue, and the transport controls that screens and remote commands share. */
export class QueuePlayer {
  readonly store = createStore(() => EMPTY_QUEUE);
  /** Separate from `store`, so that a progress event reaches only what shows the position. */
  readonly positionStore = createStore(() => ({ positionSec: 0 }));

  private reloadPositionSec = -Infinity;
  private bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: QueuePlayerOptions) {}

  /** Leaves the first item paused at its saved position. */
  setQueue(mode: QueueState['mode'], items: QueueItem[]): void {
    this.pause();
    this.options.loader.unloadTrack();
    this.store.setState({ ...EMPTY_QUEUE, mode, items });
    this.restorePosition();
  }

  setUpcomingItems(upcomingItems: QueueItem[]): void {
    const { items, currentIndex } = this.store.getState();
    this.store.setState({ items: [...items.slice(0, currentIndex + 1), ...upcomingItems] });
    void this.options.loader.setUpcomingItems(upcomingItems);
  }

  play(): void {
    const state = this.store.getState();
    const item = getCurrentItem(state);
    if (item === undefined || isQueueActive(state)) {
      return;
    }
    // A lesson that ended with no signal gets its successor only after reconnection.
    if (state.status === 'ended' && this.skipToNextPlayableItem()) {
      return;
    }
    // The saved position differs after the end, and when another device has played on.
    this.restorePosition();
    if (this.options.loader.isLoaded()) {
      this.setStatus('playing');
      this.options.loader.resumeTrack();
    } else {
      void this.loadItem(item);
    }
  }

  pause(): void {
    if (isQueueActive(this.store.getState())) {
      this.setStatus('paused');
      this.options.loader.pauseTrack();
    }
  }

  togglePlayback(): void {
    if (isQueueActive(this.store.getState())) {
      this.pause();
    } else {
      this.play();
    }
  }

  seekTo(targetSec: number): void {
    const item = getCurrentItem(this.store.getState());
    if (item) {
      const positionSec = Math.max(0, Math.min(targetSec, item.durationSec - END_MARGIN_SEC));
      this.setPosition(item, positionSec);
      this.options.recorder.flushPosition();
      this.options.loader.seekTo(positionSec);
    }
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.getPosition() + offsetSec);
  }

  skipToItem(item: QueueItem): void {
    this.options.loader.unloadTrack();
    this.setCurrentItem(item);
    void this.loadItem(item);
  }

  /** Counts the current item as played to its end, and continues with the next one that is playable. */
  finishCurrentItem(): void {
    this.recordCompletion();
    if (!this.skipToNextPlayableItem()) {
      this.options.loader.unloadTrack();
      this.setStatus('ended');
    }
  }

  handleAudioEvent(event: AudioEvent): void {
    const item = getCurrentItem(this.store.getState());
    if (item === undefined || !this.options.loader.isLoaded()) {
      return;
    }
    switch (event.type) {
      case 'statusChanged':
        return this.setStatus(event.status);
      case 'positionChanged':
        return this.setPosition(item, event.positionSec);
      case 'trackChanged':
        return this.handleTrackChange(event.trackId);
      case 'queueEnded':
        return this.finishCurrentItem();
      case 'failed':
        return this.reloadCurrentItem();
    }
  }

  private handleTrackChange(trackId: string): void {
    const nextItem = getUpcomingItems(this.store.getState()).find(({ id }) => id === trackId);
    if (nextItem) {
      this.recordCompletion();
      this.positionStore.setState({ positionSec: 0 });
      this.setCurrentItem(nextItem);
    }
  }

  private async loadItem(item: QueueItem): Promise<void> {
    const { errorReporter, loader } = this.options;
    this.setStatus('buffering');
    try {
      if (await loader.playItem(item, this.getPosition())) {
        await loader.setUpcomingItems(getUpcomingItems(this.store.getState()));
      }
    } catch (error) {
      reportUnexpectedError(errorReporter, error);
      this.handleFailure(error instanceof NetworkError ? 'offline' : 'unplayable');
    }
  }

  /** Renews an expired URL, or switches between the stream and the downloaded file, at the same position. */
  private reloadCurrentItem(): void {
    const state = this.store.getState();
    const item = getCurrentItem(state);
    if (item === undefined || !isQueueActive(state)) {
      this.options.loader.unloadTrack();
    } else if (Math.abs(this.getPosition() - this.reloadPositionSec) < MIN_RELOAD_DISTANCE_SEC) {
      this.handleFailure('unplayable');
    } else {
      this.reloadPositionSec = this.getPosition();
      void this.loadItem(item);
    }
  }

  /** A driver cannot retry, so a session continues with whatever it can still play. */
  private handleFailure(failure: QueueState['failure']): void {
    const hasSkipped = this.store.getState().mode === 'session' && this.skipToNextPlayableItem();
    if (!hasSkipped) {
      this.options.loader.unloadTrack();
      this.setStatus('paused', failure);
    }
  }

  private skipToNextPlayableItem(): boolean {
    const nextItem = getUpcomingItems(this.store.getState()).find((item) =>
      this.options.loader.isPlayable(item),
    );
    if (nextItem) {
      this.skipToItem(nextItem);
    }
    return nextItem !== undefined;
  }

  private recordCompletion(): void {
    const state = this.store.getState();
    const item = getCurrentItem(state);
    if (item) {
      this.options.recorder.recordCompletion(item);
      this.store.setState({ finishedItemIds: [...state.finishedItemIds, item.id] });
    }
  }

  private setCurrentItem(item: QueueItem): void {
    this.options.recorder.flushPosition();
    this.store.setState(({ items }) => ({ currentIndex: items.indexOf(item) }));
    this.restorePosition();
  }

  private restorePosition(): void {
    const item = getCurrentItem(this.store.getState());
    const positionSec = item ? this.options.recorder.getResumePosition(item) : 0;
    this.reloadPositionSec = -Infinity;
    if (positionSec !== this.getPosition()) {
      this.positionStore.setState({ positionSec });
      this.options.loader.seekTo(positionSec);
    }
  }

  private getPosition(): number {
    return this.positionStore.getState().positionSec;
  }

  private setPosition(item: QueueItem, positionSec: number): void {
    this.positionStore.setState({ positionSec });
    this.options.recorder.recordPosition(item, positionSec);
  }

  private setStatus(status: QueueState['status'], failure: QueueState['failure'] = null): void {
    clearTimeout(this.bufferingTimer);
    if (status === 'buffering') {
      this.bufferingTimer = setTimeout(() => this.reloadCurrentItem(), BUFFERING_TIMEOUT_MS);
    }
    if (status === 'paused') {
      this.options.recorder.flushPosition();
    }
    this.store.setState({ status, failure });
  }
}
