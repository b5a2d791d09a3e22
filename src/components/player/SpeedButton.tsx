import { useState, type ReactElement } from 'react';

import { CaptionButton } from '@/components/ui/CaptionButton';
import { Text } from '@/components/ui/Text';
import { PLAYBACK_SPEEDS } from '@/domain/playbackQueue';
import { useSpeed } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { OptionSheet } from './OptionSheet';

function formatSpeed(speed: number): string {
  return `${speed}×`;
}

export function SpeedButton(): ReactElement {
  const { settings } = useServices().playback;
  const speed = useSpeed();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <CaptionButton
        icon={
          <Text variant="bodyLargeStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatSpeed(speed)}
          </Text>
        }
        caption="Speed"
        aria-label={`Speed, ${formatSpeed(speed)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title="Speed"
        options={PLAYBACK_SPEEDS}
        formatOption={formatSpeed}
        value={speed}
        onChange={(value) => settings.saveChanges({ speed: value })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
