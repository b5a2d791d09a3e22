import type { TextStyle } from 'react-native';

/** Android selects a weight of a bundled font by family name, not by fontWeight. */
export const fontFamilies = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: extraBold, fontSize: 32, lineHeight: 38 },
  subtitle: { fontFamily: extraBold, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  bodyLarge: { fontFamily: regular, fontSize: 19, lineHeight: 27 },
  bodyLargeStrong: { fontFamily: bold, fontSize: 19, lineHeight: 27 },
  row: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text in a pinned bar grows no further, so that the content keeps most of the screen. */
export const MAX_BAR_FONT_SCALE = 1.4;
