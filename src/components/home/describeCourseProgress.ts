import type { CourseSummary } from '@/data/types';
import { formatCount } from '@/utils/format';

export function describeCourseProgress({ status, lessons }: CourseSummary, completedCount: number): string {
  switch (status) {
    case 'outlining':
      return 'Outlining…';
    case 'outlined':
      return `${formatCount(lessons.length, 'lesson')} outlined`;
    case 'generating': {
      const lesson = lessons.find(({ state }) => state === 'generating');
      return lesson ? `Making lesson ${lesson.index + 1} of ${lessons.length}` : 'In the queue';
    }
    case 'failed':
      return 'Needs a retry';
    case 'partial':
    case 'ready':
      return `${completedCount} of ${lessons.length} finished`;
  }
}
