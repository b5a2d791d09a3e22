import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.25;

interface WindowLayout {
  /** Full-size artwork would push the main action out of view, because the window is low or the text is large. */
  isShort: boolean;
  isNarrow: boolean;
  /** Texts that normally share a row need a row each. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isNarrow: width < MIN_REGULAR_WIDTH,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
