import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useWindowLayout } from '../useWindowLayout';

it.each([
  [390, 844, 1, { isShort: false, isNarrow: false, hasLargeText: false }],
  [375, 667, 1, { isShort: true, isNarrow: false, hasLargeText: false }],
  [320, 568, 1, { isShort: true, isNarrow: true, hasLargeText: false }],
  [390, 844, 2, { isShort: true, isNarrow: false, hasLargeText: true }],
])('classifies a window of %i x %i at font scale %i', (width, height, fontScale, expected) => {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });

  const { result } = renderHook(useWindowLayout);

  expect(result.current).toEqual(expected);
});
