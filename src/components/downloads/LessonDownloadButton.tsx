import type { ReactElement } from 'react';

import { CaptionButton } from '@/components/ui/CaptionButton';
import type { LessonSummary } from '@/data/types';
import { formatBytes } from '@/utils/format';

import { useDownloadControl } from './useDownloadControl';

export function LessonDownloadButton({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { actionLabel, byteCount, caption, ...buttonProps } = useDownloadControl(lesson);
  const detail = byteCount === undefined ? caption : formatBytes(byteCount);

  return (
    <CaptionButton
      {...buttonProps}
      caption={detail}
      aria-label={`${actionLabel}: ${lesson.title}, ${detail}`}
    />
  );
}
