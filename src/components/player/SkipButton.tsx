import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SKIP_INTERVAL_SEC } from '@/dependencies/AudioPlayer';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

const DIRECTIONS = {
  backward: { icon: 'rewind-15', label: `Back ${SKIP_INTERVAL_SEC} seconds`, offsetSec: -SKIP_INTERVAL_SEC },
  forward: {
    icon: 'fast-forward-15',
    label: `Forward ${SKIP_INTERVAL_SEC} seconds`,
    offsetSec: SKIP_INTERVAL_SEC,
  },
} as const;

interface SkipButtonProps {
  direction: keyof typeof DIRECTIONS;
  iconSize: number;
}

export function SkipButton({ direction, iconSize }: SkipButtonProps): ReactElement {
  const { player } = useServices().playback;
  const { icon, label, offsetSec } = DIRECTIONS[direction];

  return (
    <IconButton
      icon={icon}
      label={label}
      iconSize={iconSize}
      onPress={() => player.seekBy(offsetSec)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.sm },
});
