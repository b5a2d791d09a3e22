import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CourseTitle } from '@/components/course/CourseTitle';
import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Course } from '@/data/types';
import { sumLessonMinutes } from '@/domain/generation';
import { spacing } from '@/theme/tokens';
import { formatCount, formatMinutes, joinDetails } from '@/utils/format';

import { formatPageRange } from './formatPages';

export function OutlineHero({ course }: { course: Course }): ReactElement {
  const { lessons } = course;
  const { isShort } = useWindowLayout();
  const pageRange = formatPageRange(lessons[0]?.firstPageNumber, lessons.at(-1)?.lastPageNumber);

  return (
    <Card color="primaryContainer" style={styles.hero}>
      {!isShort && <CourseArtwork courseId={course.id} width={124} />}
      <CourseTitle title={course.title} centered />
      <Text centered>
        {joinDetails([
          formatCount(lessons.length, 'lesson'),
          `about ${formatMinutes(sumLessonMinutes(lessons))}`,
        ])}
      </Text>
      {pageRange !== null && (
        <Text variant="caption" centered>
          Covers {pageRange}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
});
