import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLessonProgress } from '@/hooks/useLessonProgress';
import { usePlayLesson } from '@/hooks/usePlayLesson';

export function ResumeButton({ lessonId }: { lessonId: string }): ReactElement {
  const { positionSec } = useLessonProgress(lessonId);
  const playLesson = usePlayLesson();

  return (
    <Button
      pill
      icon="play"
      label={positionSec > 0 ? 'Resume' : 'Listen'}
      onPress={() => playLesson(lessonId)}
    />
  );
}
