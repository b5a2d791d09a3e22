import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { DownloadAllBar } from '@/components/downloads/DownloadAllBar';
import { EstimateSheet } from '@/components/generation/EstimateSheet';
import { useGeneration } from '@/components/generation/useGeneration';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Course } from '@/data/types';
import { getOutlinedLessons } from '@/domain/generation';
import { spacing } from '@/theme/tokens';

import { CourseHero } from './CourseHero';
import { CourseLoader } from './CourseLoader';
import { CourseMenu } from './CourseMenu';
import { GenerationPrompt } from './GenerationPrompt';
import { PendingLessonListItem } from './PendingLessonListItem';
import { ReadyLessonListItem } from './ReadyLessonListItem';

export function CourseScreen({ courseId }: { courseId: string }): ReactElement {
  return (
    <CourseLoader
      courseId={courseId}
      title="Course"
      renderCourse={(course) => <CourseContent course={course} />}
    />
  );
}

function CourseContent({ course }: { course: Course }): ReactElement {
  const generation = useGeneration(course);
  const [firstOutlinedLesson] = getOutlinedLessons(course);
  const hasReadyLesson = course.lessons.some(({ state }) => state === 'ready');

  return (
    <Screen
      scrollable={false}
      backgroundColor="surface"
      headerColor="primaryContainer"
      header={<ScreenHeader trailing={<CourseMenu course={course} />} />}
      footer={hasReadyLesson && <DownloadAllBar course={course} />}
    >
      <FlatList
        tabIndex={0}
        data={course.lessons}
        ListHeaderComponent={<CourseHero course={course} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: lesson }) => (
          <>
            {lesson.id === firstOutlinedLesson?.id && (
              <GenerationPrompt course={course} generation={generation} />
            )}
            {lesson.state === 'ready' ? (
              <ReadyLessonListItem lesson={lesson} />
            ) : (
              <PendingLessonListItem lesson={lesson} generation={generation} />
            )}
          </>
        )}
      />
      <MiniPlayer style={styles.miniPlayer} />
      {hasReadyLesson && <Divider />}
      {generation.estimateSheetProps && <EstimateSheet {...generation.estimateSheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  miniPlayer: { margin: spacing.sm },
});
