import type { DialogMessage } from '@/dependencies/Dialogs';
import type { QueueState } from '@/domain/playbackQueue';
import type { DownloadFailure } from '@/services/downloads/transferFile';

export const PLAYBACK_FAILURE_MESSAGES: Record<NonNullable<QueueState['failure']>, DialogMessage> = {
  offline: {
    title: 'This lesson isn’t downloaded',
    message: 'You’re offline. Reconnect to play it, and download it to listen anywhere.',
  },
  unplayable: {
    title: 'Couldn’t play this lesson',
    message: 'Your place is saved. Check your connection and try again.',
  },
};

export const DOWNLOAD_FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  storageFull: 'Your phone is out of space. Free some up, then try the download again.',
  transferFailed: 'The download didn’t finish. Check your connection and try again.',
};
