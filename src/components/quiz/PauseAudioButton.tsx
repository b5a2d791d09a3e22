import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { isQueueActive } from '@/domain/playbackQueue';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';

/** A quiz has no mini player, and a lesson keeps playing after the learner returns from "Hear it". */
export function PauseAudioButton(): ReactElement | null {
  const { player } = useServices().playback;
  const isPlaying = useQueue(isQueueActive);

  if (!isPlaying) {
    return null;
  }
  return (
    <IconButton
      icon="pause-circle"
      iconSize={32}
      color="primary"
      label="Pause the audio"
      onPress={() => player.pause()}
    />
  );
}
