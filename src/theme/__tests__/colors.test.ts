import { createColors, createFilledColors, TONE_COLORS, type ColorName, type ThemeColors } from '../colors';
import { getCoursePalette } from '../palettes';

type ColorPair = { foreground: ColorName; background: ColorName };

const FILLED_PAIRS: ColorPair[] = [
  { foreground: 'text', background: 'background' },
  { foreground: 'textSecondary', background: 'background' },
  { foreground: 'primary', background: 'background' },
  { foreground: 'onPrimary', background: 'primary' },
];

const STANDARD_PAIRS: ColorPair[] = [
  ...FILLED_PAIRS,
  ...Object.values(TONE_COLORS),
  { foreground: 'primary', background: 'surface' },
  { foreground: 'textSecondary', background: 'surface' },
  { foreground: 'text', background: 'primaryContainer' },
];

/** The WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string) {
  function readLinearChannel(offset: number) {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5);
}

function findLowContrastPairs(colors: ThemeColors, pairs: ColorPair[]) {
  return pairs.filter(({ foreground, background }) => {
    const luminances = [colors[foreground], colors[background]].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
  });
}

describe.each(['light', 'dark'])('in %s mode', (mode) => {
  it.each([0, 1, 2, 3, 4, 5])('keeps a text contrast of 4.5:1 with palette %d', (paletteIndex) => {
    const colors = createColors(getCoursePalette(paletteIndex), mode === 'dark');

    expect(findLowContrastPairs(colors, STANDARD_PAIRS)).toEqual([]);
  });

  it.each([0, 1, 2, 3, 4, 5])('keeps a text contrast of 4.5:1 on filled palette %d', (paletteIndex) => {
    const colors = createFilledColors(getCoursePalette(paletteIndex), mode === 'dark');

    expect(findLowContrastPairs(colors, FILLED_PAIRS)).toEqual([]);
  });
});

it('wraps a paletteIndex beyond the last palette', () => {
  expect(getCoursePalette(7).primary).toBe('#A85A0B');
});
