import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { isQueueActive } from '@/domain/playbackQueue';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';

interface PlayPauseButtonProps {
  iconSize: number;
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PlayPauseButton(props: PlayPauseButtonProps): ReactElement {
  const { player } = useServices().playback;
  const isActive = useQueue(isQueueActive);

  return (
    <IconButton
      icon={isActive ? 'pause' : 'play'}
      label={isActive ? 'Pause' : 'Play'}
      onPress={() => player.togglePlayback()}
      {...props}
    />
  );
}
