import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DOWNLOAD_FAILURE_MESSAGES } from '@/data/listeningMessages';
import type { CourseSummary } from '@/data/types';
import { useDownloadSummary } from '@/hooks/useDownloads';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/ServicesContext';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { useRemoveDownloads } from './useRemoveDownloads';

export function DownloadAllBar({ course }: { course: CourseSummary }): ReactElement {
  const { downloads } = useServices();
  const isOffline = useIsOffline();
  const { cancelDownloads, confirmCourseRemoval } = useRemoveDownloads();
  const lessons = course.lessons.filter(({ state }) => state === 'ready');
  const { downloadedCount, pendingCount, byteCount, failure } = useDownloadSummary(lessons);

  function getAction(): ButtonProps {
    if (pendingCount > 0) {
      return {
        icon: 'close',
        label: 'Cancel all',
        onPress: () => cancelDownloads(lessons.map(({ id }) => id)),
      };
    }
    if (downloadedCount === lessons.length) {
      return {
        icon: 'trash-can-outline',
        label: 'Remove all',
        onPress: () => confirmCourseRemoval(course, byteCount),
      };
    }
    return {
      icon: 'tray-arrow-down',
      label: 'Download all',
      disabled: isOffline,
      onPress: () => lessons.forEach((lesson) => downloads.downloadLesson(lesson)),
    };
  }

  return (
    <>
      {failure && <InlineError message={DOWNLOAD_FAILURE_MESSAGES[failure]} />}
      <Row wrap spaceBetween>
        <View aria-live="polite">
          <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {downloadedCount} of {lessons.length} downloaded
          </Text>
        </View>
        <Button pill variant="outlined" {...getAction()} />
      </Row>
    </>
  );
}
