import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function ChatSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading this chat">
      <View style={styles.question}>
        <Skeleton height={44} width="70%" />
      </View>
      <Skeleton height={150} width="90%" />
      <View style={styles.question}>
        <Skeleton height={44} width="55%" />
      </View>
      <Skeleton height={80} width="90%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end' },
});
