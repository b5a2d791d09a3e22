import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/query/QueryErrorState';
import { Button } from '@/components/ui/Button';
import { screenContentStyle } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useLessonDetail } from '@/data/lessons';
import type { LessonDetail } from '@/data/types';
import { spacing } from '@/theme/tokens';

import { PlaybackFailureBanner } from './PlaybackFailureBanner';
import { TranscriptLine } from './TranscriptLine';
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
  const topMargin = useWindowLayout().isShort ? 0 : PREVIOUS_LINE_HEIGHT;
  const { scrollViewProps, isFollowing, resumeFollowing, setCurrentLineOffset } =
    useTranscriptScroll(topMargin);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.failure}>
        <PlaybackFailureBanner lessonId={lesson.id} />
      </ScrollView>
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
  failure: { flexGrow: 0, flexShrink: 0, maxHeight: '60%', marginHorizontal: spacing.md },
  lines: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: 2 * spacing.xxl },
  resumeButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
