import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { CourseArtwork } from './CourseArtwork';
import { Text } from './Text';

/** On a shorter phone the artwork would push the screen's content out of view. */
const MIN_WINDOW_HEIGHT_WITH_ARTWORK = 700;

interface BrandHeroProps {
  title: string;
  subtitle?: string;
}

export function BrandHero({ title, subtitle }: BrandHeroProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      {height >= MIN_WINDOW_HEIGHT_WITH_ARTWORK && <CourseArtwork width={150} color="primary" />}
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
