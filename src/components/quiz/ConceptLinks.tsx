import type { ReactElement } from 'react';

import { SourcePassageButton } from '@/components/source/SourcePassageButton';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLessonDetail } from '@/data/lessons';
import { usePlayLesson } from '@/hooks/usePlayLesson';
import { formatDuration } from '@/utils/format';

interface ConceptLinksProps {
  lessonId: string;
  conceptId: string;
}

/** Leads from a question or a card to the moment that taught its concept, and to the source passage. */
export function ConceptLinks({ lessonId, conceptId }: ConceptLinksProps): ReactElement | null {
  const { data: lesson, isError } = useLessonDetail(lessonId);
  const playLesson = usePlayLesson();

  if (lesson === undefined) {
    return isError ? (
      <Text variant="caption" color="textSecondary">
        This lesson’s audio and source can’t be reached right now.
      </Text>
    ) : null;
  }

  const question = lesson.questions.find((candidate) => candidate.conceptId === conceptId);
  const segment = question && lesson.transcript[question.segmentIndex];
  const passage = lesson.passages.find(({ blockIndex }) => blockIndex === question?.blockIndex);
  return (
    <Row wrap>
      {segment && (
        <Chip
          icon="replay"
          label={`Hear it at ${formatDuration(segment.startSec)}`}
          onPress={() => playLesson(lessonId, segment.startSec)}
        />
      )}
      {passage && <SourcePassageButton documentId={lesson.documentId} passage={passage} />}
    </Row>
  );
}
