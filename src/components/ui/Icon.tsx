import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  // On a phone only a View honours aria-hidden; the glyph is a Text.
  return (
    <View aria-hidden>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
