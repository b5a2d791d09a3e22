import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SourcePassageButton } from '@/components/source/SourcePassageButton';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { Citation, LessonSummary } from '@/data/types';
import { usePlayLesson } from '@/hooks/usePlayLesson';

import { mergeCitationsByPage } from './mergeCitationsByPage';

interface CitationListProps {
  documentId: string;
  citations: Citation[];
  lessons: LessonSummary[];
}

/** Plays a ready lesson. One that has no audio yet opens in the outline. */
function LessonChip({ lesson }: { lesson: LessonSummary }): ReactElement {
  const playLesson = usePlayLesson();
  const label = `Lesson ${lesson.index + 1}`;

  if (lesson.state === 'ready') {
    return (
      <Chip
        icon="headphones"
        label={label}
        aria-label={`Play ${label}`}
        onPress={() => playLesson(lesson.id)}
      />
    );
  }
  return (
    <Chip
      icon="format-list-numbered"
      label={label}
      aria-label={`${label} in the outline`}
      onPress={() => router.push(`/courses/${lesson.courseId}/outline`)}
    />
  );
}

export function CitationList({ documentId, citations, lessons }: CitationListProps): ReactElement {
  const citedLessons = lessons.filter(({ id }) => citations.some(({ lessonId }) => lessonId === id));

  return (
    <Row wrap>
      {mergeCitationsByPage(citations).map((passage) => (
        <SourcePassageButton key={passage.blockIndex} documentId={documentId} passage={passage} />
      ))}
      {citedLessons.map((lesson) => (
        <LessonChip key={lesson.id} lesson={lesson} />
      ))}
    </Row>
  );
}
