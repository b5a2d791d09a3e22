import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { useCourses } from '@/data/courses';
import { listReadyLessons } from '@/domain/listeningOrder';
import { useContinueLesson } from '@/hooks/usePlayback';
import { ThemeScope } from '@/theme/ThemeScope';

import { ContinueListeningRow } from './ContinueListeningRow';
import { StudySessionRow } from './StudySessionRow';

/** The two ways to listen: the next lesson, and a hands-free session. */
export function ListeningCard(): ReactElement | null {
  const { data: courses = [] } = useCourses();
  const continueLesson = useContinueLesson();

  if (listReadyLessons(courses).length === 0) {
    return null;
  }
  return (
    <Card list>
      {continueLesson && (
        <ThemeScope paletteIndex={continueLesson.course.paletteIndex}>
          <ContinueListeningRow lesson={continueLesson.lesson} />
          <Divider />
        </ThemeScope>
      )}
      <StudySessionRow />
    </Card>
  );
}
