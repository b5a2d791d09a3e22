import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Generation } from '@/components/generation/useGeneration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Course } from '@/data/types';
import { getOutlinedLessons, hasLaterOutlinedLessons, sumLessonMinutes } from '@/domain/generation';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { formatCount, formatMinutes } from '@/utils/format';

interface GenerationPromptProps {
  course: Course;
  generation: Generation;
}

export function GenerationPrompt({ course, generation }: GenerationPromptProps): ReactElement {
  const { freeLesson, isDisabled } = generation;
  const lessons = getOutlinedLessons(course);

  return (
    <Card color="background" style={styles.prompt}>
      <Text variant="caption" color="textSecondary" centered>
        {formatCount(lessons.length, 'lesson')} to make · about {formatMinutes(sumLessonMinutes(lessons))}
      </Text>
      {freeLesson && (
        <Button
          label="Generate free lesson"
          disabled={isDisabled}
          onPress={() => generation.generateLesson(freeLesson)}
        />
      )}
      {hasLaterOutlinedLessons(course) && (
        <Button
          variant="outlined"
          label="Generate rest of course"
          disabled={isDisabled}
          onPress={generation.generateRemainingLessons}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.lg, marginBottom: spacing.xs },
});
