import type { ReactElement } from 'react';

import type { Generation } from '@/components/generation/useGeneration';
import { Button } from '@/components/ui/Button';
import type { Lesson } from '@/data/types';
import { formatMinutes } from '@/utils/format';

import { LessonBadge } from './LessonBadge';
import { LessonListItem } from './LessonListItem';

interface PendingLessonListItemProps {
  lesson: Lesson;
  generation: Generation;
}

/** A lesson that has no audio yet. */
export function PendingLessonListItem({ lesson, generation }: PendingLessonListItemProps): ReactElement {
  return (
    <LessonListItem
      lesson={lesson}
      detail={lesson.state === 'failed' ? 'No credits used' : `about ${formatMinutes(lesson.estMinutes)}`}
      badge={lesson.state !== 'outlined' && <LessonBadge status={lesson.state} />}
      trailing={<GenerationButton lesson={lesson} generation={generation} />}
    />
  );
}

function GenerationButton({ lesson, generation }: PendingLessonListItemProps): ReactElement | null {
  const buttonProps = { pill: true, variant: 'text', disabled: generation.isDisabled } as const;

  if (lesson.state === 'failed') {
    return (
      <Button
        {...buttonProps}
        label="Retry"
        aria-label={`Retry ${lesson.title}`}
        onPress={() => generation.retryLesson(lesson)}
      />
    );
  }
  if (lesson.state === 'outlined') {
    return (
      <Button
        {...buttonProps}
        label="Generate"
        aria-label={`Generate ${lesson.title}`}
        onPress={() => generation.generateLesson(lesson)}
      />
    );
  }
  return null;
}
