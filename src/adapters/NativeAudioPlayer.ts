import PQueue from 'p-queue';
import TrackPlayer from 'react-native-track-player';
import { z } from 'zod';

import type { AudioEvent, AudioPlayer, AudioTrack, RemoteCommand } from '@/dependencies/AudioPlayer';

import { subscribeToAudioEvents, subscribeToRemoteCommands } from './trackPlayerEvents';
import { CONTROL_OPTIONS, SETUP_OPTIONS, toNativeTrack } from './trackPlayerOptions';
import { holdWakeLockWhilePlaying, pauseForInterruptions } from './trackPlayerWorkarounds';

const alreadyInitializedErrorSchema = z.object({ code: z.literal('player_already_initialized') });

/** In the background, Android runs timers, and with them fetch, only until its last headless task has ended. */
function runHeadlessTask(): Promise<void> {
  return new Promise(() => {});
}

/**
 * Track Player behind the AudioPlayer interface. Listeners attach when they are added, not in the headless task,
 * because some Android phones never start that task.
 */
export class NativeAudioPlayer implements AudioPlayer {
  /** Android's reset clears the queue after a delay, which would also remove a track that was added meanwhile. */
  private readonly commandQueue = new PQueue({ concurrency: 1 });
  private isSetUp = false;

  registerBackgroundService(): void {
    TrackPlayer.registerPlaybackService(() => runHeadlessTask);
  }

  addEventListener(listener: (event: AudioEvent) => void): void {
    subscribeToAudioEvents(listener);
  }

  addRemoteCommandListener(listener: (command: RemoteCommand) => void): void {
    subscribeToRemoteCommands(listener);
  }

  /**
   * Earlier tracks stay in the native queue. An empty queue ends the iOS audio session and the Android foreground
   * service, and neither can be started again while the phone is locked.
   */
  loadTrack(track: AudioTrack, positionSec: number): Promise<void> {
    return this.commandQueue.add(async () => {
      await this.setUpPlayer();
      await TrackPlayer.removeUpcomingTracks();
      await TrackPlayer.add(toNativeTrack(track));
      const tracks = await TrackPlayer.getQueue();
      await TrackPlayer.skip(tracks.length - 1, positionSec);
    });
  }

  appendTrack(track: AudioTrack): Promise<void> {
    return this.runCommand(() => TrackPlayer.add(toNativeTrack(track)));
  }

  removeUpcomingTracks(): Promise<void> {
    return this.runCommand(() => TrackPlayer.removeUpcomingTracks());
  }

  removeAllTracks(): Promise<void> {
    return this.runCommand(() => TrackPlayer.reset());
  }

  play(): Promise<void> {
    return this.runCommand(() => TrackPlayer.play());
  }

  pause(): Promise<void> {
    return this.runCommand(() => TrackPlayer.pause());
  }

  seekTo(positionSec: number): Promise<void> {
    return this.runCommand(() => TrackPlayer.seekTo(positionSec));
  }

  setSpeed(speed: number): Promise<void> {
    return this.runCommand(() => TrackPlayer.setRate(speed));
  }

  /** Before the first loadTrack there is nothing to control, and the native module would reject the command. */
  private runCommand(command: () => Promise<unknown>): Promise<void> {
    return this.commandQueue.add(async () => {
      if (this.isSetUp) {
        await command();
      }
    });
  }

  private async setUpPlayer(): Promise<void> {
    if (this.isSetUp) {
      return;
    }
    try {
      await TrackPlayer.setupPlayer(SETUP_OPTIONS);
    } catch (error) {
      if (!alreadyInitializedErrorSchema.safeParse(error).success) {
        throw error;
      }
    }
    await TrackPlayer.updateOptions(CONTROL_OPTIONS);
    holdWakeLockWhilePlaying();
    pauseForInterruptions();
    this.isSetUp = true;
  }
}
