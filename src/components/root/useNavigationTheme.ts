import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/theme/useTheme';

/** Colours the tab bar and the background that shows during a transition. */
export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();

  return useMemo(() => {
    const { primary, background, surface, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary, background, card: surface, text, border, notification: primary },
    };
  }, [colors, isDark]);
}
