import {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
  IOSCategoryMode,
  PitchAlgorithm,
  type AddTrack,
  type PlayerOptions,
  type UpdateOptions,
} from 'react-native-track-player';

import { SKIP_INTERVAL_SEC, type AudioTrack } from '@/dependencies/AudioPlayer';

const PROGRESS_INTERVAL_SEC = 0.5;
const ANDROID_WAKE_MODE_NETWORK = 2;

const LOCK_SCREEN_CAPABILITIES = [
  Capability.Play,
  Capability.Pause,
  Capability.SeekTo,
  Capability.JumpBackward,
  Capability.JumpForward,
];

export const SETUP_OPTIONS: PlayerOptions & { androidWakeMode: number } = {
  // Any category option that mixes with other audio removes the lock-screen controls, so there is none.
  iosCategory: IOSCategory.Playback,
  // Speech pauses for a navigation prompt, where music would only be ducked.
  iosCategoryMode: IOSCategoryMode.SpokenAudio,
  androidAudioContentType: AndroidAudioContentType.Speech,
  autoHandleInterruptions: true,
  androidWakeMode: ANDROID_WAKE_MODE_NETWORK,
};

/** Android's updateOptions resets every omitted option, so these are always sent together. */
export const CONTROL_OPTIONS: UpdateOptions = {
  capabilities: [...LOCK_SCREEN_CAPABILITIES, Capability.SkipToPrevious, Capability.SkipToNext],
  notificationCapabilities: LOCK_SCREEN_CAPABILITIES,
  backwardJumpInterval: SKIP_INTERVAL_SEC,
  forwardJumpInterval: SKIP_INTERVAL_SEC,
  progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
  android: {
    alwaysPauseOnInterruption: true,
    appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
  },
};

export function toNativeTrack({ id, url, title, subtitle, durationSec }: AudioTrack): AddTrack {
  return {
    id,
    url,
    contentType: 'audio/mpeg',
    title,
    artist: subtitle,
    duration: durationSec,
    artwork: require('../../assets/images/lock-screen-artwork.png'),
    pitchAlgorithm: PitchAlgorithm.Voice,
  };
}
