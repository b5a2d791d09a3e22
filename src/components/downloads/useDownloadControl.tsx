import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { LessonSummary } from '@/data/types';
import { useLessonDownload } from '@/hooks/useDownloads';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/ServicesContext';
import { toPercent } from '@/utils/toPercent';

import { useRemoveDownloads } from './useRemoveDownloads';

interface DownloadControl {
  icon: ReactElement;
  /** The state, in a word or as a percentage. */
  caption: string;
  /** What a press does. */
  actionLabel: string;
  /** The size that a press downloads or frees. */
  byteCount?: number;
  disabled?: boolean;
  onPress: () => void;
}

/** The look and the action of a lesson's download button in each state. */
export function useDownloadControl(lesson: LessonSummary): DownloadControl {
  const { downloads } = useServices();
  const download = useLessonDownload(lesson.id);
  const isOffline = useIsOffline();
  const { cancelDownloads, confirmRemoval } = useRemoveDownloads();
  const startAction = { disabled: isOffline, onPress: () => downloads.downloadLesson(lesson) };

  function createCancelControl(caption: string, progress: number): DownloadControl {
    const icon = (
      <View aria-hidden>
        <ProgressRing label="Download" progress={progress} size={24} strokeWidth={3} />
      </View>
    );
    return { icon, caption, actionLabel: 'Cancel download', onPress: () => cancelDownloads([lesson.id]) };
  }

  switch (download?.status) {
    case undefined:
      return {
        ...startAction,
        icon: <Icon name="tray-arrow-down" color="textSecondary" />,
        caption: 'Download',
        actionLabel: 'Download',
        byteCount: lesson.audioByteCount ?? undefined,
      };
    case 'queued':
      return createCancelControl('Waiting', 0);
    case 'downloading':
      return createCancelControl(`${toPercent(download.progress)}%`, download.progress);
    case 'failed':
      return {
        ...startAction,
        icon: <Icon name="reload-alert" color="primary" />,
        caption: 'Retry',
        actionLabel: 'Retry download',
      };
    case 'downloaded': {
      const { byteCount } = download;
      return {
        icon: <Icon name="trash-can-outline" color="textSecondary" />,
        caption: 'Downloaded',
        actionLabel: 'Remove download',
        byteCount,
        onPress: () =>
          confirmRemoval({
            title: `Remove the download of “${lesson.title}”?`,
            lessonIds: [lesson.id],
            byteCount,
          }),
      };
    }
  }
}
