import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { Text } from '@/components/ui/Text';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** A part is left out, rather than clipped, when the hero is lower than this. */
const MIN_HEIGHTS = { name: 56, tagline: 130, artwork: 260 };
const MAX_ARTWORK_WIDTH = 250;
const ARTWORK_WIDTH_PER_HEIGHT = 0.55;

export function SignInHero(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);

  return (
    <View style={[styles.hero, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.content} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {height >= MIN_HEIGHTS.artwork * fontScale && (
          <CourseArtwork
            width={Math.min(MAX_ARTWORK_WIDTH, height * ARTWORK_WIDTH_PER_HEIGHT)}
            color="text"
          />
        )}
        {height >= MIN_HEIGHTS.name && (
          <Text role="heading" variant="display">
            Rehear
          </Text>
        )}
        {height >= MIN_HEIGHTS.tagline * fontScale && (
          <Text variant="bodyLarge" centered>
            {'Your study material,\ntaught out loud by two hosts.'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: radius.sheet },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, overflow: 'hidden' },
});
