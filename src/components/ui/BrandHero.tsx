import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { CourseArtwork } from './CourseArtwork';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

interface BrandHeroProps {
  title: string;
  subtitle?: string;
}

export function BrandHero({ title, subtitle }: BrandHeroProps): ReactElement {
  const { isShort } = useWindowLayout();

  return (
    <View style={styles.hero}>
      {!isShort && <CourseArtwork width={150} color="primary" />}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text color="textSecondary" centered>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
});
