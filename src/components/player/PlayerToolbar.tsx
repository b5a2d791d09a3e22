import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDownloadControl } from '@/components/downloads/useDownloadControl';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { LessonSummary } from '@/data/types';
import { useIsLessonDownloaded } from '@/hooks/useDownloads';

import { SleepTimerButton } from './SleepTimerButton';
import { SpeedButton } from './SpeedButton';

interface PlayerToolbarProps {
  lesson: LessonSummary;
  isTranscriptVisible: boolean;
  onToggleTranscript: () => void;
}

export function PlayerToolbar({
  lesson,
  isTranscriptVisible,
  onToggleTranscript,
}: PlayerToolbarProps): ReactElement {
  return (
    <Row wrap style={styles.toolbar}>
      <SpeedButton />
      <CaptionButton
        role="switch"
        aria-checked={isTranscriptVisible}
        icon={<Icon name={isTranscriptVisible ? 'text-box' : 'text-box-outline'} />}
        caption="Transcript"
        onPress={onToggleTranscript}
      />
      <SleepTimerButton />
      <DownloadButton lesson={lesson} />
    </Row>
  );
}

/** Beside the other tools a trash can would read as "delete the lesson", so a download shows as a check mark. */
function DownloadButton({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { icon, caption, actionLabel, disabled, onPress } = useDownloadControl(lesson);
  const isDownloaded = useIsLessonDownloaded(lesson.id);

  return (
    <CaptionButton
      icon={isDownloaded ? <Icon name="check-circle" /> : icon}
      caption={caption}
      aria-label={actionLabel}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-around' },
});
