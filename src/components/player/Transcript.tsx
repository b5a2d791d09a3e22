import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/query/QueryErrorState';
import { Button } from '@/components/ui/Button';
import { screenContentStyle } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useLessonDetail } from '@/data/lessons';
import type { LessonDetail } from '@/data/types';
import { spacing } from '@/theme/tokens';

import { TranscriptLine } from './TranscriptLine';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useTranscriptScroll } from './useTranscriptScroll';

/** Leaves the previous line in view above the current one. */
const PREVIOUS_LINE_HEIGHT = 96;

export function Transcript({ lessonId }: { lessonId: string }): ReactElement {
  const { data: lesson, error, refetch } = useLessonDetail(lessonId);

  if (lesson === undefined) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={screenContentStyle}>
        {error ? (
          <QueryErrorState title="Couldn’t load the transcript" error={error} onRetry={refetch} />
        ) : (
          <SkeletonList label="Loading the transcript" rowCount={4} rowHeight={84} />
        )}
      </ScrollView>
    );
  }
  return <TranscriptLines key={lesson.id} lesson={lesson} />;
}

/** Not virtualized: a lesson is at most ten minutes long, and scrolling to any line needs that line's layout. */
function TranscriptLines({ lesson }: { lesson: LessonDetail }): ReactElement {
  const topMargin = useIsCompactLayout() ? 0 : PREVIOUS_LINE_HEIGHT;
  const { scrollViewProps, isFollowing, resumeFollowing, setCurrentLineOffset } =
    useTranscriptScroll(topMargin);

  return (
    <>
      <ScrollView testID="transcript" contentContainerStyle={styles.lines} {...scrollViewProps}>
        {lesson.transcript.map((segment, index) => (
          <TranscriptLine
            key={index}
            lesson={lesson}
            segment={segment}
            index={index}
            onCurrentLayout={setCurrentLineOffset}
          />
        ))}
      </ScrollView>
      {!isFollowing && (
        <Button
          pill
          icon="crosshairs-gps"
          label="Back to current line"
          onPress={resumeFollowing}
          style={styles.resumeButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: 2 * spacing.xxl },
  resumeButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
