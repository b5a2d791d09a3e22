import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OutlineScreen } from '@/components/outline/OutlineScreen';

export default function OutlineRoute(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();

  return <OutlineScreen courseId={courseId} />;
}
