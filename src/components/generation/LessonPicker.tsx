import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ListRow } from '@/components/ui/ListRow';
import type { LessonSummary } from '@/data/types';
import { formatMinutes } from '@/utils/format';

interface LessonPickerProps {
  lessons: LessonSummary[];
  freeLessonId: string | undefined;
  selectedLessonIds: string[];
  onSelectionChange: (lessonIds: string[]) => void;
}

export function LessonPicker({
  lessons,
  freeLessonId,
  selectedLessonIds,
  onSelectionChange,
}: LessonPickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const areAllSelected = selectedLessonIds.length === lessons.length;

  function setLessonSelected(lessonId: string, isSelected: boolean): void {
    onSelectionChange(
      isSelected ? [...selectedLessonIds, lessonId] : selectedLessonIds.filter((id) => id !== lessonId),
    );
  }

  return (
    <Card list color="surfaceMuted">
      <ListRow
        title="Choose lessons"
        value={`${selectedLessonIds.length} of ${lessons.length}`}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Button
            pill
            variant="surface"
            label={areAllSelected ? 'Clear selection' : 'Select all'}
            onPress={() => onSelectionChange(areAllSelected ? [] : lessons.map(({ id }) => id))}
          />
          {lessons.map((lesson) => (
            <CheckboxRow
              key={lesson.id}
              label={`${lesson.index + 1}. ${lesson.title}`}
              detail={lesson.id === freeLessonId ? 'Free' : formatMinutes(lesson.estMinutes)}
              checked={selectedLessonIds.includes(lesson.id)}
              onChange={(isSelected) => setLessonSelected(lesson.id, isSelected)}
            />
          ))}
        </>
      )}
    </Card>
  );
}
