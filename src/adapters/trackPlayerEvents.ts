import TrackPlayer, { Event, State } from 'react-native-track-player';

import type { AudioEvent, AudioStatus, RemoteCommand } from '@/dependencies/AudioPlayer';

/** A car has only next and previous buttons, so they skip within the track. */
const REMOTE_COMMANDS: [Event, RemoteCommand][] = [
  [Event.RemotePlay, { type: 'play' }],
  [Event.RemotePause, { type: 'pause' }],
  [Event.RemoteStop, { type: 'pause' }],
  [Event.RemotePlayPause, { type: 'toggle' }],
  [Event.RemoteJumpForward, { type: 'skipForward' }],
  [Event.RemoteNext, { type: 'skipForward' }],
  [Event.RemoteJumpBackward, { type: 'skipBackward' }],
  [Event.RemotePrevious, { type: 'skipBackward' }],
];

const SILENT_STATES = [State.Loading, State.Buffering, State.Error];

/** When headphones are unplugged the native player clears playWhenReady, so that flag decides what is paused. */
function getAudioStatus(state: State, playWhenReady: boolean): AudioStatus {
  if (!playWhenReady) {
    return 'paused';
  }
  return SILENT_STATES.includes(state) ? 'buffering' : 'playing';
}

export function subscribeToAudioEvents(listener: (event: AudioEvent) => void): void {
  let state = State.None;
  let playWhenReady = false;

  function emitStatus(): void {
    listener({ type: 'statusChanged', status: getAudioStatus(state, playWhenReady) });
  }

  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, (event) => {
    playWhenReady = event.playWhenReady;
    emitStatus();
  });
  TrackPlayer.addEventListener(Event.PlaybackState, (event) => {
    state = event.state;
    if (state === State.Error) {
      listener({ type: 'failed' });
    } else {
      emitStatus();
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => {
    // iOS also reports progress while a track loads, before it has reached its start position.
    if (state === State.Playing) {
      listener({ type: 'positionChanged', positionSec: position });
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, ({ track }) => {
    if (track) {
      listener({ type: 'trackChanged', trackId: track.id });
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => listener({ type: 'queueEnded' }));
}

export function subscribeToRemoteCommands(listener: (command: RemoteCommand) => void): void {
  for (const [event, command] of REMOTE_COMMANDS) {
    TrackPlayer.addEventListener(event, () => listener(command));
  }
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    listener({ type: 'seek', positionSec: position }),
  );
}
