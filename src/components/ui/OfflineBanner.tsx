import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/tokens';
import { fontFamilies, MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner(): ReactElement {
  const { colors } = useTheme();

  return (
    <Row accessible role="status" style={[styles.banner, { backgroundColor: colors.border }]}>
      <Icon name="cloud-off-outline" size={18} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.message}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.status}>
          Offline
        </Text>
        {' · downloads and reviews still work'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  message: { flexShrink: 1 },
  status: { fontFamily: fontFamilies.bold },
});
