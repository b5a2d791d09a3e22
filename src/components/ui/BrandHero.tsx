import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { CourseArtwork } from './CourseArtwork';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

interface BrandHeroProps {
  title: string;
  subtitle?: string;
}

export function BrandHero({ title, subtitle }: BrandHeroProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.hero}>
      {!isShortWindow && <CourseArtwork width={150} color="primary" />}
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
