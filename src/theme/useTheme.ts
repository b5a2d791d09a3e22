import { useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { createColors, createFilledColors, type ThemeColors } from './colors';
import { getCoursePalette, type CoursePalette } from './palettes';
import { ThemeScopeContext } from './ThemeScope';

interface Theme {
  colors: ThemeColors;
  palette: CoursePalette;
  /** True when colors.background is dark: in dark mode, and in any filled ThemeScope. */
  isDark: boolean;
}

export function useTheme(): Theme {
  const isDarkMode = useColorScheme() === 'dark';
  const { paletteIndex, filled } = useContext(ThemeScopeContext);

  return useMemo(() => {
    const palette = getCoursePalette(paletteIndex);
    const colors = filled ? createFilledColors(palette, isDarkMode) : createColors(palette, isDarkMode);
    return { colors, palette, isDark: isDarkMode || filled };
  }, [paletteIndex, filled, isDarkMode]);
}
