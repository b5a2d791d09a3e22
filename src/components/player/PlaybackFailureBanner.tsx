import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DOWNLOAD_FAILURE_MESSAGES } from '@/data/listeningMessages';
import { useLessonDownload } from '@/hooks/useDownloads';
import { usePlaybackFailureMessage } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';

/** Says why the current lesson stopped playing or, failing that, why its download stopped. */
export function PlaybackFailureBanner({ lessonId }: { lessonId: string }): ReactElement {
  const { player } = useServices().playback;
  const failureMessage = usePlaybackFailureMessage();
  const download = useLessonDownload(lessonId);

  return (
    <ThemeScope filled={false}>
      {failureMessage && (
        <Banner tone="error" {...failureMessage} action={{ label: 'Retry', onPress: () => player.play() }} />
      )}
      {!failureMessage && download?.status === 'failed' && (
        <Banner tone="error" message={DOWNLOAD_FAILURE_MESSAGES[download.failure]} />
      )}
    </ThemeScope>
  );
}
