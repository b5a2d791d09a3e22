import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { QueueItem } from '@/domain/playbackQueue';
import { useWaitingQuizzes } from '@/hooks/useStudyProgress';
import { useDueCards } from '@/hooks/useReviewCards';
import { useServices } from '@/services/ServicesContext';
import { GREEN_PALETTE_INDEX } from '@/theme/palettes';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

/** Waiting quizzes are listed newest first, so those of this session lead. */
const MAX_QUIZ_ROW_COUNT = 10;

function describeItems(items: QueueItem[]): string {
  if (items.length === 0) {
    return 'You ended it early. Your place is saved.';
  }
  const questionCount = items.filter(({ question }) => question).length;
  const lessonCount = items.length - questionCount;
  const counts = [
    lessonCount > 0 && formatCount(lessonCount, 'lesson'),
    questionCount > 0 && formatCount(questionCount, 'question'),
  ];
  return `You heard ${counts.filter(Boolean).join(' and ')}.`;
}

export function SessionSummary({ items }: { items: QueueItem[] }): ReactElement {
  const { studySession } = useServices();

  useEffect(() => () => studySession.dismissSummary(), [studySession]);

  return (
    <Screen
      header={<ScreenHeader leading="close" title="Study session" />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <ThemeScope paletteIndex={GREEN_PALETTE_INDEX}>
        <Card color="primaryContainer" style={styles.hero}>
          <CourseArtwork width={164} />
          <Text role="heading" variant="title" centered>
            Session finished
          </Text>
          <Text centered>{describeItems(items)}</Text>
        </Card>
      </ThemeScope>
      <SectionHeading title="When your hands are free" />
      <PendingTasksCard />
    </Screen>
  );
}

function PendingTasksCard(): ReactElement {
  const waitingQuizzes = useWaitingQuizzes().slice(0, MAX_QUIZ_ROW_COUNT);
  const dueCount = useDueCards().length;

  return (
    <Card list>
      {dueCount > 0 && (
        <ListRow
          icon="cards-outline"
          iconColor="primary"
          title={`Grade ${formatCount(dueCount, 'review card')}`}
          subtitle="Say how well you remembered"
          onPress={() => router.dismissTo('/review')}
        />
      )}
      {waitingQuizzes.map(({ course, lesson }) => (
        <ListRow
          key={lesson.id}
          icon="help-circle-outline"
          iconColor="primary"
          title={`Quiz: ${lesson.title}`}
          subtitle={course.title}
          onPress={() => router.push(`/lessons/${lesson.id}/quiz`)}
        />
      ))}
      {dueCount === 0 && waitingQuizzes.length === 0 && (
        <ListRow
          icon="check-circle"
          iconColor="success"
          title="You’re caught up"
          subtitle="No quiz or review is waiting"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
});
