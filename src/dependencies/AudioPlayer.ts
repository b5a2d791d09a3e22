export const SKIP_INTERVAL_SEC = 15;

export interface AudioTrack {
  id: string;
  /** Ends in `.mp3` before any query, because iOS ignores a track's content type. */
  url: string;
  title: string;
  subtitle: string;
  durationSec: number;
}

export type AudioStatus = 'buffering' | 'playing' | 'paused';

export type AudioEvent =
  | { type: 'statusChanged'; status: AudioStatus }
  | { type: 'positionChanged'; positionSec: number }
  | { type: 'trackChanged'; trackId: string }
  | { type: 'queueEnded' | 'failed' };

/** A button on the lock screen, a headset or a car. The native player only reports it and does not act on it. */
export type RemoteCommand =
  | { type: 'play' | 'pause' | 'toggle' | 'skipForward' | 'skipBackward' }
  | { type: 'seek'; positionSec: number };

/** The native player. Commands run in the order of their calls, and events arrive while the phone is locked. */
export interface AudioPlayer {
  /** Must be called once, at launch. */
  registerBackgroundService(): void;
  addEventListener(listener: (event: AudioEvent) => void): void;
  addRemoteCommandListener(listener: (command: RemoteCommand) => void): void;
  /** Makes `track` the active and last track. The first call must be made in the foreground. */
  loadTrack(track: AudioTrack, positionSec: number): Promise<void>;
  appendTrack(track: AudioTrack): Promise<void>;
  removeUpcomingTracks(): Promise<void>;
  /** Also removes the lock-screen controls. */
  removeAllTracks(): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSec: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
}
