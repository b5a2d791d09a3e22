import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { CourseSummary } from '@/data/types';
import type { CourseProgress, WeakLesson } from '@/domain/courseProgress';
import { QUIZ_QUESTION_COUNT } from '@/domain/quiz';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { ThemeScope } from '@/theme/ThemeScope';
import { formatCount, joinDetails } from '@/utils/format';
import { toPercent } from '@/utils/toPercent';

interface CourseProgressCardProps {
  course: CourseSummary;
  progress: CourseProgress;
}

export function CourseProgressCard({ course, progress }: CourseProgressCardProps): ReactElement {
  const { completedLessonCount, quizAccuracy, weakestLessons } = progress;
  const lessonCount = course.lessons.length;

  return (
    <ThemeScope paletteIndex={course.paletteIndex}>
      <Card>
        <Text role="heading" variant="row" numberOfLines={2}>
          {course.title}
        </Text>
        <ProgressBar label="Lessons finished" progress={completedLessonCount / lessonCount} />
        <Row wrap spaceBetween>
          <Text variant="caption" color="textSecondary">
            {completedLessonCount} of {formatCount(lessonCount, 'lesson')} finished
          </Text>
          <Text variant="caption" color="textSecondary">
            {quizAccuracy === null ? 'No quiz yet' : `Quiz accuracy ${toPercent(quizAccuracy)}%`}
          </Text>
        </Row>
        {weakestLessons.length > 0 && (
          <>
            <Divider />
            <View>
              <SectionHeading title="Weakest lessons" />
              {weakestLessons.map((weakLesson) => (
                <WeakLessonRow key={weakLesson.lesson.id} {...weakLesson} />
              ))}
            </View>
          </>
        )}
      </Card>
    </ThemeScope>
  );
}

function WeakLessonRow({ lesson, quizScore, missCount }: WeakLesson): ReactElement {
  const playLesson = usePlayLesson();

  return (
    <ListRow
      title={lesson.title}
      subtitle={joinDetails([
        quizScore !== undefined && `Quiz ${quizScore}/${QUIZ_QUESTION_COUNT}`,
        missCount > 0 && `${formatCount(missCount, 'miss', 'misses')} so far`,
      ])}
      trailing={
        <IconButton
          icon="play-circle"
          iconSize={36}
          color="primary"
          label={`Replay ${lesson.title}`}
          onPress={() => playLesson(lesson.id, 0)}
        />
      }
    />
  );
}
