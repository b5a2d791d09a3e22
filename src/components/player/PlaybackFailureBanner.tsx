import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DOWNLOAD_FAILURE_MESSAGES } from '@/data/listeningMessages';
import { useLessonDownload } from '@/hooks/useDownloads';
import { usePlaybackFailureMessage } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';

const MAX_HEIGHT_RATIO = 0.25;

/** Says why the current lesson stopped playing or, failing that, why its download stopped. */
export function PlaybackFailureBanner({ lessonId }: { lessonId: string }): ReactElement | null {
  const { player } = useServices().playback;
  const failureMessage = usePlaybackFailureMessage();
  const download = useLessonDownload(lessonId);

  if (failureMessage) {
    return <ErrorBanner {...failureMessage} action={{ label: 'Retry', onPress: () => player.play() }} />;
  }
  if (download?.status === 'failed') {
    return <ErrorBanner message={DOWNLOAD_FAILURE_MESSAGES[download.failure]} />;
  }
  return null;
}

/** Scrolls with large text, so that it never pushes the controls off the screen. */
function ErrorBanner(bannerProps: Omit<ComponentProps<typeof Banner>, 'tone'>): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
      <ThemeScope filled={false}>
        <Banner tone="error" {...bannerProps} />
      </ThemeScope>
    </ScrollView>
  );
}
