import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeList } from '@/components/notices/NoticeList';
import { Button } from '@/components/ui/Button';
import { CourseArtwork } from '@/components/ui/CourseArtwork';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/theme/tokens';

import { OnboardingHeading } from './OnboardingHeading';

export function NoticesScreen(): ReactElement {
  return (
    <Screen footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/exam')} />}>
      <View style={styles.artwork}>
        <CourseArtwork width={96} color="primary" />
      </View>
      <OnboardingHeading
        stepNumber={1}
        title="Before you start"
        message="A few things to know about studying with Rehear."
      />
      <NoticeList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { paddingTop: spacing.lg },
});
