import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { CaptionButton } from '@/components/ui/CaptionButton';
import { Icon } from '@/components/ui/Icon';
import type { SleepSetting } from '@/services/playback/SleepTimer';
import { useServices } from '@/services/ServicesContext';
import { formatCount, formatMinutes } from '@/utils/format';

import { OptionSheet } from './OptionSheet';

const SLEEP_SETTINGS: SleepSetting[] = ['off', 5, 15, 30, 45, 'endOfLesson'];
const SETTING_LABELS = { off: 'Off', endOfLesson: 'End of lesson' };
const SETTING_CAPTIONS = { off: 'Sleep', endOfLesson: 'At end' };

function formatSetting(setting: SleepSetting): string {
  return typeof setting === 'number' ? formatCount(setting, 'minute') : SETTING_LABELS[setting];
}

export function SleepTimerButton(): ReactElement {
  const { sleepTimer } = useServices().playback;
  const { setting, remainingMinutes } = useStore(sleepTimer.store);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCountingDown = typeof setting === 'number';

  return (
    <>
      <CaptionButton
        icon={<Icon name={setting === 'off' ? 'weather-night' : 'power-sleep'} />}
        caption={isCountingDown ? formatMinutes(remainingMinutes) : SETTING_CAPTIONS[setting]}
        aria-label={`Sleep timer, ${formatSetting(isCountingDown ? remainingMinutes : setting)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title="Sleep timer"
        options={SLEEP_SETTINGS}
        formatOption={formatSetting}
        value={setting}
        onChange={(value) => sleepTimer.setSetting(value)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
