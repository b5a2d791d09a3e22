import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLessonStudyState } from '@/hooks/useStudyProgress';
import { usePlayLesson } from '@/hooks/usePlayLesson';

export function ResumeButton({ lessonId }: { lessonId: string }): ReactElement {
  const { positionSec } = useLessonStudyState(lessonId);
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
