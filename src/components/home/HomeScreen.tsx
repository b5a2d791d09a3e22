import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useAccount } from '@/data/account';
import { useCourses } from '@/data/courses';
import { useIsOffline } from '@/hooks/useIsOffline';

import { CourseGrid } from './CourseGrid';
import { HomeSkeleton } from './HomeSkeleton';
import { ListeningCard } from './ListeningCard';
import { PlanCard } from './PlanCard';

export function HomeScreen(): ReactElement {
  const { data: courses, error, refetch } = useCourses();
  const { data: account } = useAccount();
  const isOffline = useIsOffline();
  const { hasLargeText } = useWindowLayout();

  if (courses === undefined) {
    return (
      <QueryFallbackScreen
        header={<TabHeader title="Today" />}
        skeleton={<HomeSkeleton />}
        errorTitle="Couldn’t load your courses"
        error={error}
        onRetry={refetch}
      />
    );
  }

  const createAction = { disabled: isOffline, onPress: () => router.navigate('/create') };
  const newCourseButton = hasLargeText ? (
    <IconButton filled icon="plus" label="New course" {...createAction} />
  ) : (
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
    <Screen
      scrollable={false}
      header={<TabHeader title="Today" trailing={courses.length > 0 && newCourseButton} />}
    >
      <CourseGrid courses={courses} emptyState={emptyState}>
        <PlanCard />
        <ListeningCard />
      </CourseGrid>
    </Screen>
  );
}
