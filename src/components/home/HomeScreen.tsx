import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanCard } from '@/components/plan/PlanCard';
import { ContinueListeningCard } from '@/components/player/ContinueListeningCard';
import { QueryErrorState } from '@/components/query/QueryErrorState';
import { WaitingQuizCard } from '@/components/quiz/WaitingQuizCard';
import { StudySessionCard } from '@/components/session/StudySessionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAccount } from '@/data/account';
import { useCourses } from '@/data/courses';
import { useIsOffline } from '@/hooks/useIsOffline';

import { CourseGrid } from './CourseGrid';
import { HomeSkeleton } from './HomeSkeleton';

export function HomeScreen(): ReactElement {
  const { data: courses, error, refetch } = useCourses();
  const { data: account } = useAccount();
  const isOffline = useIsOffline();

  if (courses === undefined) {
    return (
      <Screen header={<TabHeader title="Today" />}>
        {error ? (
          <QueryErrorState title="Couldn’t load your courses" error={error} onRetry={refetch} />
        ) : (
          <HomeSkeleton />
        )}
      </Screen>
    );
  }

  const createAction = { disabled: isOffline, onPress: () => router.navigate('/create') };
  const newCourseButton = courses.length > 0 && (
    <Button pill icon="plus" label="New course" {...createAction} />
  );
  const offer = account?.user.freeLessonUsed
    ? 'Two hosts will teach it to you.'
    : 'Your first lesson and its quiz are free.';
  const emptyState = (
    <EmptyState
      title="Turn reading into listening"
      message={`Add a PDF, your notes or an article. ${offer}`}
      action={{ label: 'Create your first course', ...createAction }}
    />
  );

  return (
    <Screen scrollable={false} header={<TabHeader title="Today" trailing={newCourseButton} />}>
      <CourseGrid courses={courses} emptyState={emptyState}>
        <PlanCard />
        <ContinueListeningCard />
        <WaitingQuizCard />
        <StudySessionCard />
      </CourseGrid>
    </Screen>
  );
}
