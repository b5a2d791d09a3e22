import type { CoursePalette } from './palettes';

export const WHITE = '#FFFFFF';

const LIGHT_BASE_COLORS = {
  background: '#F1F1F4',
  surface: WHITE,
  surfaceMuted: '#F1F1F4',
  text: '#15171F',
  textSecondary: '#5D6270',
  border: '#E1E2E8',
  outline: '#8B8F9C',
  onPrimary: WHITE,
  success: '#1B7340',
  successContainer: '#DDF1E4',
  warning: '#7A4E00',
  warningContainer: '#FCEFCF',
  error: '#B3261E',
  errorContainer: '#FBE4E2',
  scrim: 'rgba(10, 11, 16, 0.5)',
};

const DARK_BASE_COLORS: typeof LIGHT_BASE_COLORS = {
  background: '#111218',
  surface: '#1D1F27',
  surfaceMuted: '#2B2E39',
  text: '#F3F4F8',
  textSecondary: '#A4A9B8',
  border: '#30333F',
  outline: '#6B7080',
  onPrimary: '#111218',
  success: '#8FD9AA',
  successContainer: '#1B3524',
  warning: '#F2C879',
  warningContainer: '#3D2B17',
  error: '#F5A9A2',
  errorContainer: '#43201D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type ColorName =
  keyof typeof LIGHT_BASE_COLORS | 'primary' | 'primaryContainer' | 'onPrimaryContainer';
export type ThemeColors = Record<ColorName, string>;

export function createColors(palette: CoursePalette, isDark: boolean): ThemeColors {
  if (isDark) {
    return {
      ...DARK_BASE_COLORS,
      primary: palette.darkPrimary,
      primaryContainer: palette.darkContainer,
      onPrimaryContainer: palette.container,
    };
  }
  return {
    ...LIGHT_BASE_COLORS,
    primary: palette.primary,
    primaryContainer: palette.container,
    onPrimaryContainer: palette.onContainer,
  };
}

/** Colours for content that is drawn directly on the palette's colour, as in the player. */
export function createFilledColors(palette: CoursePalette, isDark: boolean): ThemeColors {
  return {
    ...createColors(palette, isDark),
    background: isDark ? palette.darkContainer : palette.primary,
    surface: 'rgba(0, 0, 0, 0.18)',
    surfaceMuted: 'rgba(0, 0, 0, 0.18)',
    text: WHITE,
    // The darkest grey that keeps a 4.5:1 contrast on amber, the lightest palette.
    textSecondary: '#F3F3F6',
    border: 'rgba(255, 255, 255, 0.3)',
    outline: WHITE,
    primary: WHITE,
    onPrimary: palette.onContainer,
  };
}

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};
