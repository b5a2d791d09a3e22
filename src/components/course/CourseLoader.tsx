import type { ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCourse } from '@/data/courses';
import { hasErrorCode } from '@/data/errors';
import type { Course } from '@/data/types';
import { ThemeScope } from '@/theme/ThemeScope';
import { navigateHome } from '@/utils/navigation';

interface CourseLoaderProps {
  courseId: string;
  /** The header's title while there is no course to show. */
  title: string;
  renderCourse: (course: Course) => ReactElement;
}

/** Handles every state in which a course has no lessons to show, and otherwise renders it in its palette. */
export function CourseLoader({ courseId, title, renderCourse }: CourseLoaderProps): ReactElement {
  const { data: course, error, refetch } = useCourse(courseId);
  const header = <ScreenHeader title={title} />;

  if (hasErrorCode(error, 'notFound')) {
    return (
      <Screen header={header}>
        <EmptyState
          title="This course is gone"
          message="It may have been deleted on another device."
          action={{ label: 'Go to your courses', onPress: navigateHome }}
        />
      </Screen>
    );
  }
  if (course === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        skeleton={<SkeletonList label="Loading the course" headerHeight={150} rowCount={5} rowHeight={72} />}
        errorTitle="Couldn’t load this course"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (course.status === 'outlining') {
    return (
      <Screen header={header}>
        <StateMessage
          illustration={<Spinner size="large" />}
          title="Outlining your lessons…"
          message="You can leave this screen. The course will be waiting on Home."
        />
      </Screen>
    );
  }
  return <ThemeScope paletteIndex={course.paletteIndex}>{renderCourse(course)}</ThemeScope>;
}
