import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SourcePassageButton } from '@/components/source/SourcePassageButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LessonDetail, Segment } from '@/data/types';
import { isSegmentCurrent } from '@/domain/transcript';
import { usePosition } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';

const HOST_NAMES: Record<Segment['speaker'], string> = { hostA: 'Maya', hostB: 'Theo' };

interface TranscriptLineProps {
  lesson: LessonDetail;
  segment: Segment;
  index: number;
  /** Receives the line's vertical offset when it becomes current. */
  onCurrentLayout: (offset: number) => void;
}

export const TranscriptLine = memo(function TranscriptLine({
  lesson,
  segment,
  index,
  onCurrentLayout,
}: TranscriptLineProps): ReactElement {
  const { player } = useServices().playback;
  const isCurrent = usePosition((positionSec) => isSegmentCurrent(lesson.transcript, index, positionSec));
  const [isPassageOpen, setIsPassageOpen] = useState(false);
  const passage = lesson.passages.find(({ blockIndex }) => blockIndex === segment.blockIndex);

  /** The current line has more padding, so becoming current always causes a layout event. */
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (isCurrent) {
      onCurrentLayout(nativeEvent.layout.y);
    }
  }

  return (
    <ThemeScope filled={!isCurrent}>
      <Card color={isCurrent ? 'surface' : 'background'} onLayout={handleLayout} style={styles.line}>
        <Touchable
          aria-label={`${isCurrent ? 'Now playing. ' : ''}${HOST_NAMES[segment.speaker]}: ${segment.text}`}
          accessibilityHint="Jumps to this line"
          onPress={() => player.seekTo(segment.startSec)}
          style={[styles.content, isCurrent && styles.currentContent]}
        >
          <Text variant="overline" color={isCurrent ? 'onPrimaryContainer' : 'textSecondary'}>
            {HOST_NAMES[segment.speaker]}
          </Text>
          <Text variant={isCurrent ? 'bodyLargeStrong' : 'bodyLarge'}>{segment.text}</Text>
        </Touchable>
        {passage && (isCurrent || isPassageOpen) && (
          <View style={styles.source}>
            <SourcePassageButton
              documentId={lesson.documentId}
              passage={passage}
              onSheetVisibleChange={setIsPassageOpen}
            />
          </View>
        )}
      </Card>
    </ThemeScope>
  );
});

const styles = StyleSheet.create({
  line: { gap: 0, padding: 0 },
  content: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  currentContent: { paddingVertical: 14 },
  source: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
