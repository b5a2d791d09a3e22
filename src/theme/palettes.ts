export interface CoursePalette {
  primary: string;
  container: string;
  onContainer: string;
  darkPrimary: string;
  darkContainer: string;
}

/** Indigo, which is also the colour of the app itself. */
export const BRAND_PALETTE_INDEX = 0;
export const GREEN_PALETTE_INDEX = 3;

/** A course stores an index into this list, so the order is fixed: indigo, amber, crimson, green, teal, purple. */
const COURSE_PALETTES: readonly [CoursePalette, ...CoursePalette[]] = [
  {
    primary: '#4A5BC4',
    container: '#DDE1F6',
    onContainer: '#2F3C8F',
    darkPrimary: '#A9B4FF',
    darkContainer: '#252B4D',
  },
  {
    primary: '#A85A0B',
    container: '#F6E4CF',
    onContainer: '#7A4005',
    darkPrimary: '#F0B878',
    darkContainer: '#3D2B17',
  },
  {
    primary: '#A82651',
    container: '#F5DAE2',
    onContainer: '#7A1538',
    darkPrimary: '#F5A3BC',
    darkContainer: '#421F2C',
  },
  {
    primary: '#23753F',
    container: '#D6EADB',
    onContainer: '#15532A',
    darkPrimary: '#8FD9AA',
    darkContainer: '#1B3524',
  },
  {
    primary: '#0C7285',
    container: '#D0EBEF',
    onContainer: '#07505E',
    darkPrimary: '#7FD3E2',
    darkContainer: '#15343B',
  },
  {
    primary: '#7A42B5',
    container: '#E9DDF6',
    onContainer: '#552A84',
    darkPrimary: '#CFAEF5',
    darkContainer: '#332447',
  },
];

export function getCoursePalette(paletteIndex: number): CoursePalette {
  return COURSE_PALETTES[paletteIndex % COURSE_PALETTES.length] ?? COURSE_PALETTES[BRAND_PALETTE_INDEX];
}
