import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Hidden from screen readers: the adjacent text says what is in progress. */
export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} size={size} />
    </View>
  );
}
