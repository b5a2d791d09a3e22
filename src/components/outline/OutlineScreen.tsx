import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CourseLoader } from '@/components/course/CourseLoader';
import { EstimateSheet } from '@/components/generation/EstimateSheet';
import { useGeneration } from '@/components/generation/useGeneration';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, screenContentStyle } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Course } from '@/data/types';
import { hasLaterOutlinedLessons } from '@/domain/generation';

import { FirstLessonAction } from './FirstLessonAction';
import { OutlineHero } from './OutlineHero';
import { OutlineLessonCard } from './OutlineLessonCard';
import { SkippedPagesCard } from './SkippedPagesCard';

export function OutlineScreen({ courseId }: { courseId: string }): ReactElement {
  return (
    <CourseLoader
      courseId={courseId}
      title="Outline"
      renderCourse={(course) => <OutlineContent course={course} />}
    />
  );
}

function OutlineContent({ course }: { course: Course }): ReactElement {
  const generation = useGeneration(course);

  function openCourse(): void {
    router.dismissTo(`/courses/${course.id}`);
  }

  const header = (
    <ScreenHeader
      title="Outline"
      trailing={<IconButton icon="playlist-play" label="Open course" onPress={openCourse} />}
    />
  );
  const footer = (
    <>
      <MiniPlayer />
      {hasLaterOutlinedLessons(course) ? (
        <Button
          variant="outlined"
          label="Generate rest of course"
          disabled={generation.isDisabled}
          onPress={generation.generateRemainingLessons}
        />
      ) : (
        <Button variant="outlined" label="Go to course" onPress={openCourse} />
      )}
    </>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <FlatList
        data={course.lessons}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={<OutlineHero course={course} />}
        ListFooterComponent={<SkippedPagesCard skippedPages={course.skippedPages} />}
        renderItem={({ item: lesson }) => (
          <OutlineLessonCard
            lesson={lesson}
            action={
              lesson.index === 0 ? <FirstLessonAction lesson={lesson} generation={generation} /> : undefined
            }
          />
        )}
      />
      {generation.estimateSheetProps && (
        <EstimateSheet {...generation.estimateSheetProps} onStarted={openCourse} />
      )}
    </Screen>
  );
}
