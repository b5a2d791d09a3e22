import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Lesson } from '@/data/types';
import { formatDuration } from '@/utils/format';

import { LessonBadge } from './LessonBadge';
import { LessonRow } from './LessonRow';

export function ReadyLessonRow({ lesson }: { lesson: Lesson }): ReactElement {
  return (
    <LessonRow
      lesson={lesson}
      detail={formatDuration(lesson.durationSec ?? 0)}
      badge={<LessonBadge status="ready" />}
      trailing={null}
      onPress={() => router.push('/player')}
    />
  );
}
