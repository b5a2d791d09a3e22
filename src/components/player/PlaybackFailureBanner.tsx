import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DOWNLOAD_FAILURE_MESSAGES, PLAYBACK_FAILURE_MESSAGES } from '@/data/listeningMessages';
import { useLessonDownload } from '@/hooks/useDownloads';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';

/** Says why the current lesson stopped playing or, failing that, why its download stopped. */
export function PlaybackFailureBanner({ lessonId }: { lessonId: string }): ReactElement {
  const { player } = useServices().playback;
  const failure = useQueue((state) => state.failure);
  const download = useLessonDownload(lessonId);
  const isOffline = useIsOffline();

  return (
    <ThemeScope filled={false}>
      {failure && (
        <Banner
          tone="error"
          {...PLAYBACK_FAILURE_MESSAGES[isOffline ? failure : 'unplayable']}
          action={{ label: 'Retry', onPress: () => player.play() }}
        />
      )}
      {!failure && download?.status === 'failed' && (
        <Banner tone="error" message={DOWNLOAD_FAILURE_MESSAGES[download.failure]} />
      )}
    </ThemeScope>
  );
}
