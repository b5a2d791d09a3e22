import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useWaitingQuizzes } from '@/hooks/useLessonProgress';
import { ThemeScope } from '@/theme/ThemeScope';
import { formatCount } from '@/utils/format';

/** Offers the quiz of the lesson that was completed last without one. */
export function WaitingQuizCard(): ReactElement | null {
  const waitingQuizzes = useWaitingQuizzes();
  const [latestQuiz] = waitingQuizzes;

  if (latestQuiz === undefined) {
    return null;
  }

  const { course, lesson } = latestQuiz;
  const countText = `${formatCount(waitingQuizzes.length, 'quiz', 'quizzes')} waiting`;
  return (
    <ThemeScope paletteIndex={course.paletteIndex}>
      <Card
        aria-label={`${countText}. Take the quiz on ${lesson.title}`}
        onPress={() => router.push(`/lessons/${lesson.id}/quiz`)}
        style={styles.card}
      >
        <IconTile icon="clipboard-check-outline" />
        <View style={styles.texts}>
          <Text variant="overline" color="textSecondary">
            {countText}
          </Text>
          <Text variant="row" numberOfLines={2}>
            {lesson.title}
          </Text>
        </View>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
