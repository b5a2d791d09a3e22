import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 680;

/** True on a short screen, and on any screen with large text. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
