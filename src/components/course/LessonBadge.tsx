import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { LessonState } from '@/data/types';
import type { Tone } from '@/theme/colors';

type LessonStatus = Exclude<LessonState, 'outlined'> | 'downloaded';

const BADGES: Record<LessonStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'neutral' },
  generating: { label: 'Generating', tone: 'warning' },
  ready: { label: 'Ready', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'error' },
  downloaded: { label: 'Downloaded', tone: 'success' },
};

export function LessonBadge({ status }: { status: LessonStatus }): ReactElement {
  return <Badge {...BADGES[status]} />;
}
