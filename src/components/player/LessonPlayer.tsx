import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { QueueItem } from '@/domain/playbackQueue';
import { ThemeScope } from '@/theme/ThemeScope';

import { NowPlaying } from './NowPlaying';
import { PlayerMenu } from './PlayerMenu';
import { PlayerToolbar } from './PlayerToolbar';
import { PlayPauseButton } from './PlayPauseButton';
import { SeekBar } from './SeekBar';
import { SkipButton } from './SkipButton';
import { Transcript } from './Transcript';

const SKIP_ICON_SIZE = 46;

export function LessonPlayer({ item }: { item: QueueItem }): ReactElement {
  const { course, lesson, durationSec } = item;
  const [isTranscriptVisible, setIsTranscriptVisible] = useState(false);
  const isCompact = useWindowLayout().isShort || isTranscriptVisible;

  const header = (
    <ScreenHeader
      leading="collapse"
      title={isTranscriptVisible ? lesson.title : undefined}
      trailing={<PlayerMenu lesson={lesson} />}
    />
  );
  const controls = (
    <>
      <SeekBar durationSec={durationSec} />
      <Row style={styles.transport}>
        <SkipButton direction="backward" iconSize={SKIP_ICON_SIZE} />
        <PlayPauseButton iconSize={isCompact ? 68 : 104} />
        <SkipButton direction="forward" iconSize={SKIP_ICON_SIZE} />
      </Row>
      <PlayerToolbar
        lesson={lesson}
        isTranscriptVisible={isTranscriptVisible}
        onToggleTranscript={() => setIsTranscriptVisible(!isTranscriptVisible)}
      />
    </>
  );

  return (
    <ThemeScope filled paletteIndex={course.paletteIndex}>
      <Screen scrollable={false} header={header} footer={controls}>
        {isTranscriptVisible ? <Transcript lessonId={lesson.id} /> : <NowPlaying item={item} />}
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  transport: { justifyContent: 'space-around' },
});
