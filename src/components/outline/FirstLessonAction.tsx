import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Generation } from '@/components/generation/useGeneration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Lesson } from '@/data/types';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { radius, spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/format';

interface FirstLessonActionProps {
  lesson: Lesson;
  generation: Generation;
}

export function FirstLessonAction({ lesson, generation }: FirstLessonActionProps): ReactElement {
  const playLesson = usePlayLesson();
  const requestState = { disabled: generation.isDisabled, loading: generation.isSubmitting };
  useAnnouncement(lesson.state === 'ready' ? 'Your first lesson is ready' : undefined);

  switch (lesson.state) {
    case 'outlined': {
      const price = formatCount(Math.ceil(lesson.estMinutes), 'credit');
      const label = generation.freeLesson ? 'Generate free lesson' : `Generate (≈${price})`;
      return <Button label={label} {...requestState} onPress={() => generation.generateLesson(lesson)} />;
    }
    case 'queued':
    case 'generating':
      return <GenerationProgress />;
    case 'failed':
      return (
        <>
          <InlineError message="We couldn’t make this lesson. Trying again is free." />
          <Button label="Retry" {...requestState} onPress={() => generation.retryLesson(lesson)} />
        </>
      );
    case 'ready':
      return <Button icon="play" label="Play lesson" onPress={() => playLesson(lesson.id)} />;
  }
}

function GenerationProgress(): ReactElement {
  return (
    <Card accessible role="status" color="primaryContainer" style={styles.progress}>
      <Spinner color="onPrimaryContainer" />
      <View style={styles.progressText}>
        <Text variant="bodyStrong" color="onPrimaryContainer">
          Making your lesson…
        </Text>
        <Text variant="caption" color="onPrimaryContainer">
          It carries on if you leave.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  progressText: { flex: 1 },
});
