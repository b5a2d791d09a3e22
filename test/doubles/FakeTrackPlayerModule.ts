import { DeviceEventEmitter } from 'react-native';
import type { Event, PlayerOptions, State, Track, UpdateOptions } from 'react-native-track-player';

const ANDROID_RESET_DELAY_MS = 300;

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

/**
 * Track Player's native module, under the library's real JavaScript. Where the Swift and Kotlin sources differ, it
 * follows the one that is harder on the caller. Audio plays as the fake clock advances.
 */
class FakeTrackPlayerModule {
  setupOptions: PlayerOptions | undefined = undefined;
  options: UpdateOptions = {};
  queue: Track[] = [];
  activeIndex = -1;
  positionSec = 0;
  rate = 1;
  playWhenReady = false;
  state: `${State}` = 'none';
  progressTimer: ReturnType<typeof setInterval> | undefined = undefined;
  /** What a URL does when it is loaded or played. */
  getUrlOutcome: (url: string) => 'plays' | 'fails' | 'stalls' = () => 'plays';

  getActiveTrack() {
    return this.queue[this.activeIndex];
  }

  getUpcomingTrackIds() {
    return this.queue.slice(this.activeIndex + 1).map(({ id }) => id);
  }

  /** Events arrive after the command that caused them. A remote event changes nothing in the player. */
  emitEvent(event: `${Event}`, payload?: object) {
    queueMicrotask(() => DeviceEventEmitter.emit(event, payload));
  }

  setState(state: `${State}`) {
    this.state = state;
    this.emitEvent('playback-state', { state });
  }

  getConstants() {
    return { PITCH_ALGORITHM_VOICE: 'voice' };
  }

  addListener() {}

  removeListeners() {}

  async setupPlayer(options: PlayerOptions) {
    if (this.setupOptions) {
      throw createNativeError('player_already_initialized');
    }
    this.setupOptions = options;
  }

  async updateOptions(options: UpdateOptions) {
    this.requireSetup();
    this.options = options;
    const intervalSec = options.progressUpdateEventInterval;
    if (intervalSec) {
      this.progressTimer = setInterval(() => this.advancePosition(intervalSec), intervalSec * 1000);
    }
  }

  async getQueue() {
    this.requireSetup();
    return this.queue;
  }

  async add(tracks: Track[]) {
    this.requireSetup();
    this.queue.push(...tracks);
    if (this.activeIndex === -1) {
      this.activateTrack(0);
    }
  }

  /** On iOS a skip keeps playWhenReady only while audio plays, and the new track reports position 0 as it loads. */
  async skip(index: number, initialPositionSec: number) {
    this.requireSetup();
    if (this.queue[index] === undefined) {
      throw createNativeError('index_out_of_bounds');
    }
    this.setPlayWhenReady(this.state === 'playing');
    this.activateTrack(index);
    this.positionSec = Math.max(0, initialPositionSec);
  }

  async removeUpcomingTracks() {
    this.requireSetup();
    this.queue = this.queue.slice(0, this.activeIndex + 1);
  }

  async reset() {
    this.requireSetup();
    this.setPlayWhenReady(false);
    this.setState('stopped');
    await new Promise((resolve) => setTimeout(resolve, ANDROID_RESET_DELAY_MS));
    this.queue = [];
    this.activeIndex = -1;
    this.emitEvent('playback-active-track-changed', {});
  }

  async play() {
    this.requireSetup();
    this.setPlayWhenReady(true);
    this.startActiveTrack();
  }

  async pause() {
    this.requireSetup();
    if (this.playWhenReady) {
      this.setPlayWhenReady(false);
      this.setState('paused');
    }
  }

  async seekTo(positionSec: number) {
    this.requireSetup();
    this.positionSec = positionSec;
  }

  async setRate(rate: number) {
    this.requireSetup();
    this.rate = rate;
  }

  private requireSetup() {
    if (!this.setupOptions) {
      throw createNativeError('player_not_initialized');
    }
  }

  private setPlayWhenReady(playWhenReady: boolean) {
    if (playWhenReady !== this.playWhenReady) {
      this.playWhenReady = playWhenReady;
      this.emitEvent('playback-play-when-ready-changed', { playWhenReady });
    }
  }

  private activateTrack(index: number) {
    this.activeIndex = index;
    this.positionSec = 0;
    this.emitEvent('playback-active-track-changed', { index, track: this.queue[index] });
    this.setState('loading');
    if (this.playWhenReady) {
      this.startActiveTrack();
    }
  }

  private startActiveTrack() {
    const track = this.getActiveTrack();
    if (track) {
      const states = { plays: 'playing', fails: 'error', stalls: 'buffering' } as const;
      this.setState(states[this.getUrlOutcome(track.url)]);
    }
  }

  private advancePosition(elapsedSec: number) {
    if (this.state === 'buffering') {
      this.emitEvent('playback-progress-updated', { position: 0 });
    }
    if (this.state !== 'playing') {
      return;
    }
    this.positionSec += elapsedSec * this.rate;
    if (this.positionSec < (this.getActiveTrack()?.duration ?? 0)) {
      this.emitEvent('playback-progress-updated', { position: this.positionSec });
    } else if (this.activeIndex + 1 < this.queue.length) {
      this.activateTrack(this.activeIndex + 1);
    } else {
      this.setState('ended');
      this.emitEvent('playback-queue-ended', {});
    }
  }
}

/** The library keeps the native module that it finds at import time, so every test shares this instance. */
export const trackPlayerModule = new FakeTrackPlayerModule();

/** What the end of the process does to the native player and to the listeners of its events. */
export function resetTrackPlayerModule() {
  clearInterval(trackPlayerModule.progressTimer);
  Object.assign(trackPlayerModule, new FakeTrackPlayerModule());
  const events: typeof Event = jest.requireActual('react-native-track-player').Event;
  Object.values(events).forEach((event) => DeviceEventEmitter.removeAllListeners(event));
}
