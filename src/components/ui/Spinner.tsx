import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Hidden from screen readers: the adjacent text says what is in progress. */
export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();

  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
