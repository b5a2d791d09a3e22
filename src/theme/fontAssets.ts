import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './typography';

export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [fontFamilies.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
  [fontFamilies.extraBold]: require('../../assets/fonts/Figtree-ExtraBold.ttf'),
  ...MaterialCommunityIcons.font,
};
