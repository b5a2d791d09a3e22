import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { QueryErrorState } from '@/components/query/QueryErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCourses } from '@/data/courses';
import { getCurrentItem } from '@/domain/playbackQueue';
import { useContinueLesson, useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { navigateHome } from '@/utils/navigation';

import { LessonPlayer } from './LessonPlayer';
import { usePlayerNavigation } from './usePlayerNavigation';

export function PlayerScreen(): ReactElement {
  const item = useQueue(getCurrentItem);
  usePlayerNavigation();

  if (item === undefined) {
    return (
      <Screen header={<ScreenHeader leading="collapse" />}>
        <EmptyQueue />
      </Screen>
    );
  }
  return <LessonPlayer item={item} />;
}

/** The queue is empty after a cold start, so this selects the lesson that the learner left. */
function EmptyQueue(): ReactElement {
  const { playback } = useServices();
  const { data: courses, error, refetch } = useCourses();
  const continueLesson = useContinueLesson();

  useFocusEffect(
    useCallback(() => {
      if (continueLesson) {
        playback.selectLesson(continueLesson);
      }
    }, [continueLesson, playback]),
  );

  if (courses === undefined && error) {
    return <QueryErrorState title="Couldn’t load your lesson" error={error} onRetry={refetch} />;
  }
  if (courses === undefined || continueLesson) {
    return <SkeletonList label="Loading your lesson" headerHeight={320} rowCount={2} rowHeight={64} />;
  }
  return (
    <EmptyState
      title="Nothing is playing"
      message="Choose a lesson from one of your courses."
      action={{ label: 'Go to your courses', onPress: navigateHome }}
    />
  );
}
