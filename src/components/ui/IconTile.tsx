import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
