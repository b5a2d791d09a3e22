import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CourseScreen } from '@/components/course/CourseScreen';

export default function CourseRoute(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();

  return <CourseScreen courseId={courseId} />;
}
