import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** True on a phone where full-size artwork would push a screen's main action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
